import { found } from '@chores/core';
import { current, type Draft, isDraft } from 'immer';

/** A draft's present value. Read lists through this: searching a draft wraps every item in it. */
export const plain = <Value>(value: Value): Value =>
  isDraft(value) ? current(value as Draft<Value>) : value;

/** A record to read, or the server's 404. `what` completes "That … is no longer there". */
export const recordIn = <Item extends { id: string }>(list: Item[], id: string, what: string) =>
  found(
    plain(list).find((one) => one.id === id),
    what,
  );

/** Replaces the record with the same id, or adds it at the end. */
export function put<Item extends { id: string }>(list: Item[], record: Item): void {
  const index = plain(list).findIndex(({ id }) => id === record.id);
  list[index < 0 ? list.length : index] = record;
}

export function removeWhere<Item>(list: Item[], matches: (item: Item) => boolean): void {
  const indexes = plain(list).flatMap((item, index) => (matches(item) ? [index] : []));
  for (const index of indexes.reverse()) list.splice(index, 1);
}
