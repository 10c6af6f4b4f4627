import { replaceEqualDeep } from '@tanstack/react-query';

const keepIfEqual = <Value>(old: unknown, next: Value): Value =>
  replaceEqualDeep(old, next) === old ? (old as Value) : next;

const idOf = (item: unknown) => (item as { id?: string } | null)?.id;

/** `old` if it equals `next`. Otherwise `next`, which if it is a list keeps its unchanged items. */
export function share<Value>(old: unknown, next: Value): Value {
  if (old === next || !Array.isArray(old) || !Array.isArray(next)) return keepIfEqual(old, next);
  let byId: Map<unknown, unknown> | undefined;
  const shared = next.map((item, index) => {
    if (idOf(item) === idOf(old[index])) return keepIfEqual(old[index], item);
    byId ??= new Map(old.map((one) => [idOf(one), one]));
    return keepIfEqual(byId.get(idOf(item)), item);
  });
  const same = shared.length === old.length && shared.every((item, index) => item === old[index]);
  return (same ? old : shared) as Value;
}

/** `next`, made of the objects of `old` wherever they are equal, so that rows need not redraw. */
export function shareRecords<State extends object>(old: State | null, next: State): State {
  if (!old || old === next) return next;
  const entries = Object.entries(next).map(
    ([key, value]: [string, unknown]) => [key, share(old[key as keyof State], value)] as const,
  );
  const same = entries.every(([key, value]) => value === old[key as keyof State]);
  return same ? old : (Object.fromEntries(entries) as State);
}
