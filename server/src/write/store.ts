import { randomUUID } from 'node:crypto';
import {
  type Changes,
  changesOf,
  currentUntil,
  DAY_MS,
  type Delivery,
  type Draft,
  earliestChangeableDay,
  type List,
  LISTS,
  plusMs,
  reachesPastSnapshot,
  reminderAt,
  reminderFor,
  type RowChange,
  type Rows,
  UNNUMBERED,
} from '@chores/core';
import { eq, inArray } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Batch } from '../db/batch';
import type { Db } from '../db/database';
import * as tables from '../db/schema';

/** A device that has missed more changes than this, or a larger one, fetches a whole snapshot. */
const CHANGES_KEPT = 128;
const MOST_ITEMS = 400;

/** A push must fit in a NOTIFY, and in what phones' push services take. */
const PUSH_TEXT_LENGTH = 300;
const clipped = (text: string) => [...text].slice(0, PUSH_TEXT_LENGTH).join('');
const ifShort = <Value>(value: Value) =>
  JSON.stringify(value ?? null).length <= PUSH_TEXT_LENGTH ? value : null;

export const pushRow = (
  familyId: string,
  now: string,
  { push, sendAt = now, ...delivery }: Delivery,
): Omit<tables.PushRow, 'seq'> => ({
  id: randomUUID(),
  familyId,
  childId: push.childId,
  alertId: null,
  actorId: null,
  push: { ...push, title: clipped(push.title), body: clipped(push.body), what: ifShort(push.what) },
  alarm: false,
  sendAt,
  expiresAt: plusMs(sendAt, DAY_MS),
  tries: 0,
  ...delivery,
});

/** A change to one family, inside the transaction that holds its lock. */
export interface Change {
  db: Db;
  family: Draft;
  /** For rows that are no part of the draft. */
  batch: Batch;
  /** Set when the database was changed past the draft, so that devices need a whole snapshot. */
  resyncs?: boolean;
  /** Set when somebody lost access, so that their live connections are closed. */
  revokes?: boolean;
  /** Set when the family has gone, so that nothing more is stored. */
  erased?: boolean;
}

const TABLES: Record<List, PgTable> = {
  ...tables,
  days: tables.childDays,
  entries: tables.pointEntries,
};

/** What time does is sent as of then, so that a push which has gone stale meanwhile is dropped. */
const sendingTime = ({ moment }: Draft) => (moment.actor ? moment.arrivedAt : moment.now);

/** The columns that a record lacks, beside `familyId`. */
const COLUMNS: { [L in List]?: (row: Rows[L], family: Draft) => object } = {
  tasks: ({ archived = false, earlier = [] }) => ({ archived, earlier }),
  instances(one, family) {
    const due = reminderAt(one, family.offsets);
    const remindAt = due !== null && due >= sendingTime(family) ? due : null;
    return { currentUntil: currentUntil(one, family.offsets), remindAt };
  },
};

function storeRows({ family, batch }: Change): void {
  for (const list of LISTS) {
    const columns = COLUMNS[list] as ((row: object, family: Draft) => object) | undefined;
    for (const [key, change] of family[list].changes as Map<string, RowChange<object>>) {
      const { before, after, isNew } = change;
      if (after) {
        const row = { ...after, ...columns?.(after, family), familyId: family.details.id };
        batch[isNew ? 'insert' : 'upsert'](TABLES[list], row);
      } else if (before || list === 'alerts') batch.delete(TABLES[list], before ?? { id: key });
    }
  }
}

async function storePushes({ db, family, batch }: Change): Promise<void> {
  const { offsets, details } = family;
  for (const delivery of family.deliveries) {
    batch.insert(tables.pushes, pushRow(details.id, sendingTime(family), delivery));
  }
  // A reminder whose send failed is still stored, and must not be retried once it is out of date.
  for (const { before, after } of family.instances.changes.values()) {
    const due = before && reminderAt(before, offsets);
    if (due && due !== (after && reminderAt(after, offsets))) {
      batch.delete(tables.pushes, { id: reminderFor(before).id });
    }
  }
  // An alarm's repeats end with its answer.
  const answered = [...family.alerts.changes]
    .filter(([, { before, after }]) => before?.undecided && after?.undecided === false)
    .map(([id]) => id);
  if (answered.length > 0)
    await db.delete(tables.pushes).where(inArray(tables.pushes.alertId, answered));
}

/**
 * Adds a settled draft to the batch, and counts its alerts in `row`. Returns what devices are sent,
 * or nothing where they need a whole snapshot.
 */
export async function store(change: Change, row: tables.FamilyRow): Promise<Changes | undefined> {
  const { db, family, batch } = change;
  const { id: familyId, version } = row;
  for (const { after } of family.alerts.changes.values()) {
    if (after?.seq === UNNUMBERED) family.alerts.put({ ...after, seq: ++row.lastAlertSeq });
  }
  storeRows(change);
  await storePushes(change);
  const { now: at, arrivedAt } = family.moment;
  const times = { at, arrivedAt: arrivedAt === at ? null : arrivedAt };
  for (const line of family.activity) {
    batch.insert(tables.activities, { ...line, ...times, id: randomUUID(), familyId });
  }

  const workFrom = earliestChangeableDay(family.today);
  const resyncs = change.resyncs || reachesPastSnapshot(family, workFrom);
  const changes = resyncs ? undefined : changesOf(family, workFrom);
  if (changes && changes.items.length <= MOST_ITEMS) {
    batch.upsert(tables.differences, { familyId, slot: version % CHANGES_KEPT, version, changes });
    return changes;
  }
  // They lead nowhere now, and may hold what has just been deleted.
  await db.delete(tables.differences).where(eq(tables.differences.familyId, familyId));
  return undefined;
}
