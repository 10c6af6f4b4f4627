import {
  type Endpoint,
  type EndpointName,
  endpoints,
  errorBody,
  parseInput,
  Refusal,
} from '@chores/core';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { NeedsUpdate, NoConnection, ServerDown } from './errors';
import { readLeniently } from './lenient';
import type { AnswerOf, AnyInput, InputOf, ParsedOf } from './types';

export const TIMEOUT_MS = 15_000;

export const createHttp = (): AxiosInstance => axios.create({ timeout: TIMEOUT_MS });

/** Validates an input as the server will, and refuses it in the same words. */
export function parseRequest<Name extends EndpointName>(name: Name, input: unknown) {
  const endpoint: Endpoint = endpoints[name];
  const { id, body, query } = (input ?? {}) as AnyInput;
  return {
    ...(endpoint.path.includes(':id') && { id }),
    ...(endpoint.body && { body: parseInput(endpoint.body, body ?? {}) }),
    ...(endpoint.query && { query: parseInput(endpoint.query, query ?? {}) }),
  } as ParsedOf<Name>;
}

/** Only our server's own error body is a refusal. A proxy's 403 says nothing about an edit. */
function answerOf<Name extends EndpointName>(name: Name, { status, data }: AxiosResponse) {
  if (status === 200 && typeof data === 'object') {
    const answer = readLeniently(endpoints[name].response, data);
    if (!answer) throw new NeedsUpdate();
    return answer as { value: AnswerOf<Name>; hasGaps: boolean };
  }
  const refusal = readLeniently(errorBody, data);
  if (status >= 400 && refusal) throw new Refusal(status, refusal.value.error);
  if (status >= 500) throw new ServerDown();
  throw new NoConnection(
    'The server did not answer as expected. Check your network, or try again in a moment.',
  );
}

export interface ApiSettings {
  http: AxiosInstance;
  address(): string;
  token?: string;
}

export type Api = ReturnType<typeof createApi>;

export function createApi({ http, address, token }: ApiSettings) {
  function exchange(name: EndpointName, input: unknown, headers: Record<string, string>) {
    const { method, path } = endpoints[name];
    const { id = '', body, query } = parseRequest(name, input) as AnyInput;
    return http
      .request<unknown>({
        method,
        baseURL: address(),
        url: path.replace(':id', encodeURIComponent(id)),
        params: query,
        data: body ?? (method === 'POST' ? {} : undefined),
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        validateStatus: null,
      })
      .catch(() => Promise.reject(new NoConnection()));
  }

  return {
    async call<Name extends EndpointName>(
      name: Name,
      input: InputOf<Name>,
      key?: string,
      at?: string,
    ) {
      const headers = { ...(key && { 'Idempotency-Key': key }), ...(at && { 'Made-At': at }) };
      return answerOf(name, await exchange(name, input, headers)).value;
    },

    /** `answer` is null when the one with that ETag is still current. */
    async snapshot(keys: string[], etag: string | null) {
      const query = keys.length > 0 ? { keys: keys.join(',') } : {};
      const headers: Record<string, string> = etag && !query.keys ? { 'If-None-Match': etag } : {};
      const response = await exchange('getSnapshot', { query }, headers);
      return {
        answer: response.status === 304 ? null : answerOf('getSnapshot', response),
        etag: (response.headers.etag ?? null) as string | null,
        date: String(response.headers.date),
      };
    },
  };
}
