import { replaceEqualDeep } from '@tanstack/react-query';

export const keepIfEqual = <Value>(old: unknown, next: Value): Value =>
  replaceEqualDeep(old, next) === old ? (old as Value) : next;

const idOf = (item: unknown) => (item as { id?: string } | null)?.id;

function shareList(old: unknown[], next: unknown[]): unknown[] {
  const byId = new Map(old.map((item, index) => [idOf(item) ?? index, item]));
  const shared = next.map((item, index) => keepIfEqual(byId.get(idOf(item) ?? index), item));
  const same = shared.length === old.length && shared.every((item, index) => item === old[index]);
  return same ? old : shared;
}

/** `next`, made of the objects of `old` wherever they are equal, so that rows need not redraw. */
export function shareRecords<State extends object>(old: State | null, next: State): State {
  if (!old || old === next) return next;
  const entries = Object.entries(next).map(([key, value]: [string, unknown]) => {
    const before: unknown = old[key as keyof State];
    if (before === value) return [key, value] as const;
    const lists = Array.isArray(before) && Array.isArray(value);
    return [key, lists ? shareList(before, value) : keepIfEqual(before, value)] as const;
  });
  const same = entries.every(([key, value]) => value === old[key as keyof State]);
  return same ? old : (Object.fromEntries(entries) as State);
}
