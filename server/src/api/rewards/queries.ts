import { found, type PiggyBank, piggyBankOf, type Reward, reward } from '@chores/core';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { beforeCursor, columnsOf, PAGE_FETCH, toPage } from '../../db/records';
import { piggyBanks, proposals, redemptions, rewards } from '../../db/schema';
import type { Read } from '../../middleware/read';
import type { Change } from '../../write/change';

type Requests = typeof redemptions | typeof proposals;

const inStore = ({ family }: Change) => and(eq(rewards.familyId, family.id), rewards.active);

export const countRewards = (change: Change): Promise<number> =>
  change.db.$count(rewards, inStore(change));

export async function findReward(change: Change, id: string): Promise<Reward | undefined> {
  const [row] = await change.db
    .select(columnsOf(rewards, reward))
    .from(rewards)
    .where(and(inStore(change), eq(rewards.id, id)));
  return row;
}

export const loadReward = async (change: Change, id: string): Promise<Reward> =>
  found(await findReward(change, id), 'reward');

const inFamily = (table: Requests, { family }: Change | Read) => eq(table.familyId, family.id);

export async function loadRedemption(change: Change, id: string) {
  const mine = and(inFamily(redemptions, change), eq(redemptions.id, id));
  const [row] = await change.db.select().from(redemptions).where(mine);
  return found(row, 'request');
}

export async function loadProposal(change: Change, id: string) {
  const mine = and(inFamily(proposals, change), eq(proposals.id, id));
  const [row] = await change.db.select().from(proposals).where(mine);
  return found(row, 'idea');
}

/** The status is a literal, so that the index of undecided rows serves it. */
export function countWaiting(change: Change, table: Requests, childId: string): Promise<number> {
  const undecided = table === proposals ? sql`status = 'new'` : sql`status = 'requested'`;
  return change.db.$count(
    table,
    and(inFamily(table, change), eq(table.childId, childId), undecided),
  );
}

/** The rewards of which a child's waiting requests took items, and how many of each. */
export const stockHeldFor = (change: Change, childId: string) =>
  change.db
    .select({ reward: columnsOf(rewards, reward), held: count() })
    .from(redemptions)
    .innerJoin(rewards, eq(rewards.id, redemptions.rewardId))
    .where(
      and(
        eq(redemptions.childId, childId),
        eq(redemptions.status, 'requested'),
        redemptions.tookStock,
      ),
    )
    .groupBy(rewards.id);

const pageFor = (table: Requests, read: Read, cursor: string | undefined) =>
  and(
    inFamily(table, read),
    read.actor.role === 'child' ? eq(table.childId, read.actor.id) : undefined,
    beforeCursor(table.seq, cursor),
  );

export const redemptionHistory = async (read: Read, cursor: string | undefined) =>
  toPage(
    await read.db
      .select()
      .from(redemptions)
      .where(pageFor(redemptions, read, cursor))
      .orderBy(desc(redemptions.seq))
      .limit(PAGE_FETCH),
  );

export const proposalHistory = async (read: Read, cursor: string | undefined) =>
  toPage(
    await read.db
      .select()
      .from(proposals)
      .where(pageFor(proposals, read, cursor))
      .orderBy(desc(proposals.seq))
      .limit(PAGE_FETCH),
  );

export async function loadPiggyBank(change: Change, childId: string): Promise<PiggyBank> {
  const { id } = change.child(childId);
  return piggyBankOf(
    await change.db.select().from(piggyBanks).where(eq(piggyBanks.childId, id)),
    id,
  );
}
