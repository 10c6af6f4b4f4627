import {
  changesSince,
  difference,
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
    async call<Name extends EndpointName>(name: Name, input: InputOf<Name>, key?: string) {
      const headers: Record<string, string> = key ? { 'Idempotency-Key': key } : {};
      return answerOf(name, await exchange(name, input, headers)).value;
    },

    /** What has changed since a version, or else everything, with which of `keys` it includes. */
    async snapshot(keys: string[], since?: number) {
      const query = { keys: keys.join(',') || undefined, since: since?.toString() };
      const response = await exchange('getSnapshot', { query }, {});
      const date = String(response.headers.date);
      const { difference: given } = Object(response.data) as { difference?: unknown };
      if (response.status !== 200 || given === undefined) {
        const { value, hasGaps } = answerOf('getSnapshot', response);
        return { kind: 'whole', snapshot: value, hasGaps, date } as const;
      }
      const read = readLeniently(changesSince, response.data);
      // Leaving a record out of a difference would keep its outdated copy.
      if (!read || (read.hasGaps && !difference.safeParse(given).success)) {
        return { kind: 'unreadable' } as const;
      }
      return { kind: 'changes', ...read.value, date } as const;
    },
  };
}
