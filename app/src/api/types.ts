import type { Answer, EndpointName, Endpoints, Input, Page, Parsed } from '@chores/core';

export type InputOf<Name extends EndpointName> = Input<Endpoints[Name]>;
export type ParsedOf<Name extends EndpointName> = Parsed<Endpoints[Name]>;
export type AnswerOf<Name extends EndpointName> = Answer<Endpoints[Name]>;

/** The input as an argument list, so that it can be left out where nothing in it is required. */
export type InputArgs<Name extends EndpointName> =
  object extends InputOf<Name> ? [input?: InputOf<Name>] : [input: InputOf<Name>];

export type ReadName = {
  [Name in EndpointName]: Endpoints[Name]['method'] extends 'GET' ? Name : never;
}[EndpointName];

export type PagedName = {
  [Name in ReadName]: AnswerOf<Name> extends Page<unknown> ? Name : never;
}[ReadName];

export type ItemOf<Name extends PagedName> = AnswerOf<Name> extends Page<infer Item> ? Item : never;

/** What any endpoint's input can hold. */
export interface AnyInput {
  id?: string;
  body?: unknown;
  query?: Record<string, unknown>;
}
