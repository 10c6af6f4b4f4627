import { randomUUID } from 'node:crypto';
import {
  type Changes,
  type Dated,
  type Moment,
  momentOf,
  noFamily,
  openDraft,
  type Reads,
  settle,
} from '@chores/core';
import { dequal } from 'dequal/lite';
import { Batch } from '../db/batch';
import type { Db } from '../db/database';
import { families, type FamilyRow } from '../db/schema';
import type { Services } from '../services';
import { familyOffsets, realTimeZone } from '../timeZones';
import { loadMembers, lockFamily, type Members, readFamily } from './read';
import { type Change, store } from './store';
import { isUpToDate, nextStepOfTime, spanOf, type Step } from './time';

export interface Job<Result> {
  reads?: Reads;
  sessionId?: string;
  changeId?: string;
  /** Runs under the lock, before anything else. It throws to stop the change. */
  admit?(members: Members): void;
  /** By default now, and nobody's. */
  moment?(family: Dated, members: Members, clock: string): Moment;
  apply(change: Change): Promise<Result> | Result;
}

/** What a transaction has done: a step of time, the job, or only a look at the clock. */
interface Outcome<Result> {
  row: FamilyRow;
  batch: Batch;
  change?: Change;
  changes?: Changes;
  finished?: { result: Result | undefined };
}

const datedOf = (details: FamilyRow): Dated => ({ details, offsets: familyOffsets(details) });

async function run<Result>(db: Db, row: FamilyRow, members: Members, step: Step<Result>) {
  const dated = datedOf(row);
  const { children, caregivers } = members;
  const loaded = await readFamily(db, dated, members, step.reads ?? {}, step.moment);
  const lookUpZone = (typed: string) => {
    const name = realTimeZone(typed);
    return { name, offsets: familyOffsets({ ...row, timeZone: name }) };
  };
  const data = { ...loaded, ...dated, children, caregivers, formerCaregivers: [], lookUpZone };
  const change: Change = { db, family: openDraft(data, step.moment), batch: new Batch() };
  const result = await step.apply(change);
  if (!change.erased) settle(change.family);
  return { change, result };
}

async function transact<Result>(
  db: Db,
  { clock, log }: Services,
  familyId: string,
  job: Job<Result> | null,
): Promise<Outcome<Result>> {
  const { sessionId = null, changeId = null, reads } = job ?? {};
  const [[locked], [members]] = await Promise.all([
    lockFamily(db, { familyId }),
    loadMembers(db, { familyId, sessionId, changeId, instanceIds: reads?.instances ?? [] }),
  ]);
  if (!locked?.family || !members) throw noFamily();
  job?.admit?.(members);

  const before = locked.family;
  const dated = datedOf(before);
  const now = clock.now();
  const ofTime = isUpToDate(before, now) ? null : await nextStepOfTime(db, dated, now, log);
  const withSpan = (row: FamilyRow) => ({ ...row, ...spanOf(datedOf(row), ofTime ? null : now) });

  const step: Step | null =
    ofTime ??
    (job && {
      ...job,
      moment:
        job.moment?.(dated, members, now) ??
        momentOf(before, dated.offsets, { id: randomUUID(), actor: null, clock: now }),
    });
  if (!step) {
    const [row, batch] = [withSpan({ ...before, version: before.version - 1 }), new Batch()];
    batch.upsert(families, row);
    return { row, batch, finished: { result: undefined } };
  }

  const { change, result } = await run(db, before, members, step);
  const finished = ofTime ? undefined : { result: result as Result };
  if (change.erased) return { row: before, batch: new Batch(), change, finished };
  const stands = change.family.details === before && isUpToDate(before, now);
  const row = stands ? { ...before } : withSpan({ ...before, ...change.family.details });
  if (ofTime) change.resyncs = true;
  const changes = await store(change, row);
  if (!dequal(row, before)) change.batch.upsert(families, row);
  return { row, batch: change.batch, change, changes, finished };
}

/**
 * The only way in which a family changes: locked, with its devices told after the commit. Whatever
 * time has to do comes first, each step in a transaction of its own, so that a long catch-up holds
 * up no other family.
 */
async function advance<Result>(services: Services, familyId: string, job: Job<Result> | null) {
  const { database, bus, clock } = services;
  for (;;) {
    let connection: Db;
    const { row, change, changes, finished } = await database.transaction(
      (db) => transact((connection = db), services, familyId, job),
      ({ batch }) => batch.flush(connection),
    );
    if (change?.revokes) bus.publish({ type: 'revoked', familyId });
    if (change) bus.publish({ type: 'changed', familyId, version: row.version, changes });
    if (change?.family.deliveries.length) services.wakePushes();
    if (finished || (!job && isUpToDate(row, clock.now()))) return { row, ...finished };
  }
}

export const changeFamily = async <Result>(
  services: Services,
  familyId: string,
  job: Job<Result>,
) => (await advance(services, familyId, job)).result as Result;

/** Brings a family up to date and returns its row. */
export const updatedFamily = async (services: Services, familyId: string): Promise<FamilyRow> =>
  (await advance(services, familyId, null)).row;
