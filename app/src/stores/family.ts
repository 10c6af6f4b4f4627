import { type CommandName, type EndpointName } from '@chores/core';
import type { InputArgs, InputOf } from '@/api/types';
import { activeClient } from '@/offline/activeClient';
import type { RefusedEdit } from '@/offline/outbox';
import { saveSettling } from './clashes';

/**
 * Saves a change on this device, shows it, and sends it when it can. Rejects, with nothing queued,
 * when a rule refuses it or it cannot be stored. Resolves to the change's id, which is also the id
 * of a record that it creates and the `decisionId` of an approval or excuse. Where somebody else has
 * changed the same field, the person is first asked which value stays.
 */
export const edit = async <Name extends CommandName>(name: Name, ...[input]: InputArgs<Name>) =>
  (await saveSettling(name, input as InputOf<CommandName>)) ?? activeClient().newId();

/** The same for a change to a record's fields. Null when somebody else's value was kept. */
export const amend = <Name extends CommandName>(name: Name, ...[input]: InputArgs<Name>) =>
  saveSettling(name, input as InputOf<CommandName>);

/** One request, now. It needs a connection. */
export const call = <Name extends EndpointName>(name: Name, ...[input]: InputArgs<Name>) =>
  activeClient().call(name, input as InputOf<Name>);

/** Fetches the snapshot and the queries on screen. Resolves to whether the snapshot came. */
export async function refresh(): Promise<boolean> {
  const client = activeClient();
  const [fetched] = await Promise.all([client.refresh(), client.queries.invalidateQueries()]);
  return fetched;
}

export const dismissRefused = (key: string) => activeClient().dismiss(key);

/** Queues a refused edit again, as a new one, and dismisses the old in the same step. */
export async function resendRefused({ key, name }: RefusedEdit, input: InputOf<CommandName>) {
  if (name !== null) await saveSettling(name, input, key);
  await dismissRefused(key);
}

/** The view at this instant, for event handlers. Components use `useFamily`. */
export const currentFamily = () => activeClient().family.getState().view;

export const currentTime = () => activeClient().now();
