import {
  type Answer,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  endpoints,
  type ErrorDetails,
  type Input,
  Refusal,
} from '@chores/core';

type Args<Name extends EndpointName> =
  object extends Input<Endpoints[Name]>
    ? [input?: Input<Endpoints[Name]>, headers?: Record<string, string>]
    : [input: Input<Endpoints[Name]>, headers?: Record<string, string>];

export interface AnyInput {
  id?: string;
  body?: unknown;
  query?: Record<string, string>;
}

/** Calls the API over HTTP as one device. The demo, the benchmarks and the tests use it. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Sends anything, valid or not, and returns whatever comes back. */
  async send(
    name: EndpointName,
    { id = '', body, query }: AnyInput = {},
    headers: Record<string, string> = {},
  ) {
    const { method, path }: Endpoint = endpoints[name];
    const search = query ? `?${new URLSearchParams(query).toString()}` : '';
    const response = await fetch(this.url + path.replace(':id', encodeURIComponent(id)) + search, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const answer = (text ? JSON.parse(text) : {}) as { error?: ErrorDetails };
    return {
      status: response.status,
      headers: response.headers,
      body: answer,
      error: answer.error,
    };
  }

  /** Returns the answer, checked against its schema, or throws the refusal. */
  async call<Name extends EndpointName>(name: Name, ...[input, headers]: Args<Name>) {
    const { status, body, error } = await this.send(name, input as AnyInput, headers);
    if (error) throw new Refusal(status, error);
    return endpoints[name].response.parse(body) as Answer<Endpoints[Name]>;
  }
}
