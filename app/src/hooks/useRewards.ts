import {
  alphabetically,
  type Child,
  type ChildRequest,
  type Goal,
  isUndecided,
  type PiggyBank,
  piggyBankOf,
  plural,
  type Proposal,
  quoted,
  type Redemption,
  type Reward,
} from '@chores/core';
import { edit } from '@/stores/family';
import { confirmed } from '@/stores/sheetStore';
import { announced, celebrate, toast } from '@/stores/toastStore';
import { formatNumber } from '@/utils/text';
import { useFamily } from './useFamily';

export const isRedemption = (request: ChildRequest): request is Redemption => 'cost' in request;

export const titleOf = (request: ChildRequest): string =>
  isRedemption(request) ? request.name : request.text;

export const newestFirst = <Request extends ChildRequest>(requests: readonly Request[]) =>
  [...requests].sort((a, b) => b.at.localeCompare(a.at));

export const useWaitingRequestCount = (): number =>
  useFamily(
    ({ redemptions, proposals }) => [...redemptions, ...proposals].filter(isUndecided).length,
  );

/** The store, cheapest first. */
export const useRewards = () =>
  useFamily(({ rewards }) =>
    [...rewards].sort((a, b) => a.cost - b.cost || alphabetically(a.name, b.name)),
  );

export const usePiggyBank = (childId: string): PiggyBank =>
  useFamily(({ piggyBanks }) => piggyBankOf(piggyBanks, childId));

const points = (count: number) => plural(count, 'point');

/** Never costs more than `reward` shows, however late it reaches the server. */
export async function redeemFor(child: Child, { id, name, cost }: Reward, byChild: boolean) {
  const left = child.points - cost;
  if (left < 0) {
    const who = byChild ? 'You need' : `${child.name} needs`;
    return toast({
      message: `${who} ${plural(-left, 'more point')} for ${quoted(name)}.`,
      tone: 'danger',
    });
  }
  const redeemed = await confirmed(
    {
      title: byChild ? `Get ${quoted(name)}?` : `Redeem ${quoted(name)} for ${child.name}?`,
      message: `It costs ${points(cost)}, which leaves ${formatNumber(left)}.`,
      confirmLabel: `Spend ${points(cost)}`,
    },
    () =>
      edit('redeemReward', {
        body: { rewardId: id, childId: child.id, maxCost: cost, shownAs: name },
      }),
    byChild ? `Now ask a parent for ${quoted(name)}` : `${quoted(name)} redeemed for ${child.name}`,
  );
  if (redeemed && byChild) celebrate();
}

export const deleteReward = ({ id, name }: Reward) =>
  confirmed(
    {
      title: `Delete ${quoted(name)}?`,
      message: 'What has been redeemed already is kept.',
      confirmLabel: 'Delete',
      danger: true,
    },
    () => edit('deleteReward', { id }),
    `${quoted(name)} deleted`,
  );

export const handOver = ({ id, name }: Redemption) =>
  announced(() => edit('handOverRedemption', { id }), `${quoted(name)} handed over`);

export const declineRedemption = ({ id, name, cost }: Redemption, childName: string) =>
  confirmed(
    {
      title: `Decline ${quoted(name)}?`,
      message: `${childName} gets ${points(cost)} back.`,
      confirmLabel: 'Decline and refund',
      danger: true,
    },
    () => edit('declineRedemption', { id }),
    `${points(cost)} returned to ${childName}`,
  );

export const declineProposal = ({ id, text }: Proposal, childName: string) =>
  confirmed(
    {
      title: `Decline ${childName}’s idea?`,
      message: quoted(text),
      confirmLabel: 'Decline',
      danger: true,
    },
    () => edit('declineProposal', { id }),
    'Idea declined',
  );

export const clearGoal = (child: Child, { goalName }: Goal, saved: number) =>
  confirmed(
    {
      title: `Clear the goal ${quoted(goalName)}?`,
      message: saved > 0 ? `${child.name} gets ${points(saved)} back to spend.` : undefined,
      confirmLabel: 'Clear goal',
      danger: true,
    },
    () => edit('clearGoal', { id: child.id, query: { shownAs: goalName } }),
    'Goal cleared',
  );

export const buyGoal = (child: Child, goal: Goal) =>
  confirmed(
    {
      title: `Mark ${quoted(goal.goalName)} as bought?`,
      message: `This spends the ${points(goal.target)} that ${child.name} saved.`,
      confirmLabel: 'Mark as bought',
    },
    () => edit('buyGoal', { id: child.id, body: { was: goal } }),
    `${quoted(goal.goalName)} bought`,
  );
