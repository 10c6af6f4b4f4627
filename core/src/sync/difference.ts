import { dequal } from 'dequal/lite';
import { UNNUMBERED } from '../alerts/raise';
import { type Draft, KEYS, type List, LISTS, type Rows } from '../change/draft';
import type { RowChange } from '../change/table';
import { currentUntil, isPast } from '../chores/work';
import { LIMITS } from '../common/limits';
import type { Actor } from '../common/rights';
import { calendar, family as familyRecord } from '../family/schemas';
import { SUMMED_AS } from '../points/tally';
import { isUndecided } from '../rewards/schemas';
import { isUnanswered } from '../sos/schemas';
import { ownersOf, sightOf } from './sight';
import { type Difference, type Snapshot, snapshot } from './snapshot';

/** A record that has come or changed, or the key of one that has gone. */
type Item = { list: List; key: string } & ({ record: object } | { owners: string[] });

/** What a change did to snapshots, before it is cut to a viewer. */
export interface Changes {
  id: string;
  details?: Difference['details'];
  items: Item[];
  /** Whose task or turn is whose has changed, which a child's part of the items cannot convey. */
  reassigns?: true;
}

/** Kept until the cut, where each becomes the viewer's own `read` or `me.notifications`. */
const PER_VIEWER: Partial<Record<List, string>> = { alerts: 'readBy', caregivers: 'notifications' };

const picker = (fields: string[]) => (row: object) =>
  Object.fromEntries(fields.map((field) => [field, (row as Record<string, unknown>)[field]]));

const RECORD_OF = Object.fromEntries(
  LISTS.map((list) => {
    const fields = Object.keys(snapshot.shape[list].element.shape).filter((one) => one !== 'read');
    return [list, picker([...fields, ...(PER_VIEWER[list] ? [PER_VIEWER[list]] : [])])];
  }),
) as Record<List, ReturnType<typeof picker>>;

/** Whether a snapshot that reaches back to `workFrom` holds a row. By default it does. */
const isListed = (
  family: Draft,
  workFrom: string,
): { [L in List]?: (row: Rows[L]) => boolean } => ({
  tasks: ({ archived }) => !archived,
  instances: (one) => currentUntil(one, family.offsets) >= workFrom,
  daysOff: ({ date }) => date >= workFrom,
  entries: ({ reason }) => SUMMED_AS[reason] !== 'earned',
  rewards: ({ active }) => active,
});

/** What was over before a caregiver joined is no news to them. */
function withReaders(family: Draft, alert: Rows['alerts']): Rows['alerts'] {
  const late = family.members().filter(({ joinedAt }) => !alert.undecided && alert.at < joinedAt);
  return { ...alert, readBy: [...alert.readBy, ...late.map(({ id }) => id)] };
}

export function changesOf(family: Draft, workFrom: string): Changes {
  const { details, tasks, daysOff } = family;
  const listed = isListed(family, workFrom);
  const items = LISTS.flatMap((list) => {
    const shows = (listed[list] ?? (() => true)) as (row: object) => boolean;
    const changes = family[list].changes as Map<string, RowChange<object>>;
    return [...changes].flatMap(([key, { before, after }]): Item[] => {
      if (!after || !shows(after)) {
        // Alerts are withdrawn without being read.
        const wasShown = before ? shows(before) : list === 'alerts';
        return wasShown ? [{ list, key, owners: before ? ownersOf(list, before) : [] }] : [];
      }
      const recordOf = RECORD_OF[list];
      if (before && dequal(recordOf(before), recordOf(after))) return [];
      const whole = list === 'alerts' ? withReaders(family, after as Rows['alerts']) : after;
      return [{ list, key, record: recordOf(whole) }];
    });
  });

  const rota = (task?: Rows['tasks']) => (task?.takeTurns ? task.active && task.type : false);
  const reassigned = ({ before, after }: RowChange<Rows['tasks']>) =>
    rota(before) !== rota(after) || (before && !dequal(before.childIds, after?.childIds));
  const reassigns = daysOff.changes.size > 0 || [...tasks.changes.values()].some(reassigned);
  return {
    id: family.moment.id,
    items,
    ...(reassigns && { reassigns }),
    ...(details !== family.data.details && {
      details: {
        today: details.today,
        family: familyRecord.parse(details),
        calendar: calendar.parse(details),
      },
    }),
  };
}

/**
 * Whether a change alters which old records a snapshot holds, so that only a whole one can show it.
 */
export function reachesPastSnapshot(family: Draft, workFrom: string): boolean {
  const { today, offsets } = family;
  const work = [...family.instances.changes.values()];
  if (work.some(({ before }) => before && currentUntil(before, offsets) < workFrom)) return true;

  const isCovered = ({ childId, date }: Rows['days']) =>
    date >= workFrom ||
    work.some(({ before }) => before?.childId === childId && before.date <= date);
  const days = [...family.days.changes.values()].filter(
    ({ before, after }) =>
      !before || !after || !dequal(RECORD_OF.days(before), RECORD_OF.days(after)),
  );
  if (!days.flatMap(({ before, after }) => after ?? before ?? []).every(isCovered)) return true;

  const pastOn = (task?: Rows['tasks']) =>
    task && !task.archived && isPast(task, today) ? task.dueDate : null;
  const movesPast = ({ before, after }: RowChange<Rows['tasks']>) =>
    pastOn(before) !== pastOn(after);
  return offsets !== family.data.offsets || [...family.tasks.changes.values()].some(movesPast);
}

/** The part of some consecutive changes that a member may see. */
export function seenBy(viewer: Actor, changes: readonly Changes[], from: number): Difference {
  const latest = new Map<string, Item>();
  for (const { items } of changes) for (const item of items) latest.set(item.list + item.key, item);

  const put: Partial<Record<List, object[]>> = {};
  const remove: Difference['remove'] = {};
  let me: Difference['me'];
  for (const item of latest.values()) {
    const { list, key } = item;
    const sight = sightOf(viewer.role, list);
    const owners = 'record' in item ? ownersOf(list, item.record) : item.owners;
    if (!sight || (sight.of === 'own' && !owners.includes(viewer.id))) continue;
    if (!('record' in item)) {
      (remove[list] ??= []).push(key);
      continue;
    }
    type Whole = Pick<Rows['alerts'], 'readBy'> & Rows['caregivers'] & Rows['children'];
    const { readBy, notifications = null, ...record } = item.record as Partial<Whole>;
    const read = readBy && { read: readBy.includes(viewer.id) };
    (put[list] ??= []).push({ ...record, ...read, ...sight.masked });
    if (key === viewer.id && (list === 'caregivers' || list === 'children')) {
      const displayName = record.displayName ?? record.name ?? '';
      me = { id: key, role: record.role ?? 'child', displayName, notifications };
    }
  }
  const details = changes.flatMap((one) => one.details ?? []).at(-1);
  return {
    from,
    version: from + changes.length,
    changeIds: changes.map(({ id }) => id),
    ...(details && { details }),
    ...(me && { me }),
    put: put as Difference['put'],
    remove,
  };
}

/** The same, or null where the viewer needs a whole snapshot. */
export const differenceFor = (viewer: Actor, changes: readonly Changes[], from: number) =>
  viewer.role === 'child' && changes.some(({ reassigns }) => reassigns)
    ? null
    : seenBy(viewer, changes, from);

const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

const sortedBy =
  <Row>(text: (row: Row) => string) =>
  (kept: Row[], added: Row[]) =>
    [...kept, ...added].sort((a, b) => compare(text(a), text(b)));

/** All that are undecided and a page of the others. */
function onePage<Row>(rows: Row[], undecided: (row: Row) => boolean): Row[] {
  let decided = 0;
  return rows.filter((row) => undecided(row) || ++decided <= LIMITS.pageSize);
}

const newestFirst =
  <Row>(undecided: (row: Row) => boolean) =>
  (kept: Row[], added: Row[]) =>
    onePage([...added.reverse(), ...kept], undecided);

const byDay = sortedBy<{ date: string; childId: string }>(({ date, childId }) => date + childId);

type Arrange<Row> = (kept: Row[], added: Row[], today: string) => Row[];

/** Each list in the order and at the length that a snapshot has it. By default, new records last. */
const ARRANGED: { [L in List]?: Arrange<Snapshot[L][number]> } = {
  tasks(kept, added, today) {
    const pastOn = (task: Rows['tasks']) => (isPast(task, today) && task.dueDate) || '~';
    const tasks = [...kept, ...added].sort((a, b) => compare(pastOn(b), pastOn(a)));
    return onePage(tasks, (task) => !isPast(task, today));
  },
  instances: (kept, added) =>
    added.length === 0
      ? kept
      : [...kept, ...added].sort((a, b) => compare(a.date, b.date) || compare(a.id, b.id)),
  daysOff: (kept, added) => byDay(kept, added),
  days: (kept, added) => byDay(kept, added) as typeof kept,
  badges: sortedBy<Rows['badges']>(KEYS.badges),
  piggyBanks: sortedBy(KEYS.piggyBanks),
  lessons: sortedBy(({ weekday, start, id }) => weekday + start + id),
  redemptions: newestFirst<Rows['redemptions']>(isUndecided),
  proposals: newestFirst<Rows['proposals']>(isUndecided),
  sosEvents: newestFirst(isUnanswered),
  alerts(kept, added) {
    const rank = ({ seq }: { seq: number }) => (seq === UNNUMBERED ? Number.MAX_SAFE_INTEGER : seq);
    const alerts = [...added.reverse(), ...kept].sort((a, b) => rank(b) - rank(a));
    return onePage(alerts, ({ undecided }) => undecided);
  },
};

/** The snapshot at the difference's version. Records that did not change keep their identity. */
export function applyDifference(view: Snapshot, difference: Difference): Snapshot {
  const { version, details, put, remove } = difference;
  const me = { ...view.me, ...difference.me };
  const next = { ...view, ...details, version, me: dequal(me, view.me) ? view.me : me };
  for (const list of LISTS) {
    if (!put[list] && !remove[list]) continue;
    const keyOf = KEYS[list] as (row: object) => string;
    const gone = new Set(remove[list]);
    const fresh = new Map((put[list] ?? []).map((row: object) => [keyOf(row), row]));
    const kept: object[] = [];
    for (const row of view[list]) {
      const key = keyOf(row);
      if (!gone.has(key)) kept.push(fresh.get(key) ?? row);
      fresh.delete(key);
    }
    const added = [...fresh.values()];
    const arrange = ARRANGED[list] as Arrange<object> | undefined;
    Object.assign(next, { [list]: arrange?.(kept, added, next.today) ?? [...kept, ...added] });
  }
  return next;
}
