import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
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
import type { Database, Db } from '../db/database';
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

/** A family under its lock, with its version raised. */
interface Locked {
  db: Db;
  row: FamilyRow;
  members: Members;
}

interface Outcome<Result> {
  row: FamilyRow;
  batch: Batch;
  change?: Change;
  changes?: Changes;
  result?: Result;
}

const datedOf = (details: FamilyRow): Dated => ({ details, offsets: familyOffsets(details) });

/** `clock` is null for a step of time, after which devices need a whole snapshot. */
async function take<Result>(
  { db, row: before, members }: Locked,
  step: Step<Result>,
  clock: string | null,
): Promise<Outcome<Result>> {
  const dated = datedOf(before);
  const { children, caregivers } = members;
  const loaded = await readFamily(db, dated, members, step.reads ?? {}, step.moment);
  const lookUpZone = (typed: string) => {
    const name = realTimeZone(typed);
    return { name, offsets: familyOffsets({ ...before, timeZone: name }) };
  };
  const data = { ...loaded, ...dated, children, caregivers, formerCaregivers: [], lookUpZone };
  const [family, batch] = [openDraft(data, step.moment), new Batch()];
  const change: Change = { db, family, batch, resyncs: clock === null };
  const result = await step.apply(change);
  if (change.erased) return { row: before, batch: new Batch(), change, result };

  settle(family);
  const row = { ...before, ...family.details };
  if (clock === null || family.details !== before) Object.assign(row, spanOf(datedOf(row), clock));
  const changes = await store(change, row);
  if (!dequal(row, before)) batch.upsert(families, row);
  return { row, batch, change, changes, result };
}

/** The only way in which a family changes: locked, with its devices told after the commit. */
async function underLock<Result>(
  { database, bus, wakePushes }: Services,
  familyId: string,
  { sessionId, changeId, reads }: Partial<Job<Result>>,
  work: (locked: Locked) => Promise<Outcome<Result>>,
) {
  const asked = { sessionId: sessionId ?? null, changeId: changeId ?? null };
  const outcome = await database.transaction(
    async (db) => {
      const [[locked], [members]] = await Promise.all([
        lockFamily(db, { familyId }),
        loadMembers(db, { familyId, ...asked, instanceIds: reads?.instances ?? [] }),
      ]);
      if (!locked?.family || !members) throw noFamily();
      return { db, ...(await work({ db, row: locked.family, members })) };
    },
    ({ db, batch }) => batch.flush(db),
  );
  const { row, change, changes } = outcome;
  if (change?.revokes) bus.publish({ type: 'revoked', familyId });
  if (change) bus.publish({ type: 'changed', familyId, version: row.version, changes });
  if (change?.family.deliveries.length) wakePushes();
  return outcome;
}

/**
 * Each step of time is a transaction of its own, and is followed by a pause as long as itself, so
 * that a long catch-up holds up no other family.
 */
async function catchUp(services: Services, familyId: string): Promise<FamilyRow> {
  const { clock, log } = services;
  for (;;) {
    let began = 0;
    const { row } = await underLock(services, familyId, {}, async (locked) => {
      began = performance.now();
      const [dated, now] = [datedOf(locked.row), clock.now()];
      const step = await nextStepOfTime(locked.db, dated, now, log);
      if (step) return take(locked, step, null);
      const row = { ...locked.row, ...spanOf(dated, now), version: locked.row.version - 1 };
      const batch = new Batch();
      batch.upsert(families, row);
      return { row, batch };
    });
    if (isUpToDate(row, clock.now())) return row;
    await sleep(performance.now() - began);
  }
}

const catchingUp = new WeakMap<Database, Map<string, Promise<FamilyRow>>>();

/** Brings a family up to date and returns its row. All who ask meanwhile share the one run. */
export function updatedFamily(services: Services, familyId: string): Promise<FamilyRow> {
  const runs = catchingUp.get(services.database) ?? new Map<string, Promise<FamilyRow>>();
  const run =
    runs.get(familyId) ?? catchUp(services, familyId).finally(() => runs.delete(familyId));
  catchingUp.set(services.database, runs.set(familyId, run));
  return run;
}

/** Thrown to leave the transaction when time has something to do first. */
class OutOfDate extends Error {}

export async function changeFamily<Result>(
  services: Services,
  familyId: string,
  job: Job<Result>,
): Promise<Result> {
  try {
    const { result } = await underLock(services, familyId, job, (locked) => {
      const { row, members } = locked;
      job.admit?.(members);
      const [dated, clock] = [datedOf(row), services.clock.now()];
      if (!isUpToDate(row, clock)) throw new OutOfDate();
      const moment =
        job.moment?.(dated, members, clock) ??
        momentOf(row, dated.offsets, { id: randomUUID(), actor: null, clock });
      return take(locked, { ...job, moment }, clock);
    });
    return result as Result;
  } catch (error) {
    if (!(error instanceof OutOfDate)) throw error;
    await updatedFamily(services, familyId);
    return changeFamily(services, familyId, job);
  }
}
