import {
  type ActorMoment,
  applyPatch,
  type ChildRequest,
  decided,
  isUndecided,
  memberName,
  newProposal,
  newReward,
  payerOf,
  quoted,
  redeem,
  type Redemption,
  refund,
  type Snapshot,
  type Trade,
} from '@chores/core';
import { movePoints } from '../../offline/view/points';
import { plain, put, recordIn, removeWhere } from '../../offline/view/records';
import { defineEdits } from '../edits';
import { piggyBankEdits } from './piggyBank';

const rewardIn = (view: Snapshot, id: string) => recordIn(view.rewards, id, 'reward');
const redemptionIn = (view: Snapshot, id: string) => recordIn(view.redemptions, id, 'request');
const proposalIn = (view: Snapshot, id: string) => recordIn(view.proposals, id, 'idea');

const countWaiting = (requests: ChildRequest[], childId: string) =>
  plain(requests).filter((one) => one.childId === childId && isUndecided(one)).length;

function putDecided<Request extends ChildRequest>(draft: Snapshot, list: Request[], one: Request) {
  put(list, one);
  removeWhere(draft.alerts, ({ refId }) => refId === one.id);
}

function exchange(draft: Snapshot, { redemption, move, reward }: Trade, moment: ActorMoment) {
  movePoints(draft, move, moment);
  if (reward) put(draft.rewards, reward);
  return redemption;
}

const nameFor = (view: Snapshot, { name, childId }: Pick<Redemption, 'name' | 'childId'>) =>
  view.me.role === 'child' ? quoted(name) : `${quoted(name)} for ${memberName(view, childId)}`;

const itself = ({ id }: { id: string }) => [id];
const created = ({ body }: { body: { id?: string } }, moment: ActorMoment) => [
  body.id ?? moment.id,
];

const storeEdits = defineEdits({
  createReward: {
    replay(draft, { body }, moment) {
      const family = { id: draft.family.id, rewardCount: draft.rewards.length };
      put(draft.rewards, newReward(body, family, moment));
      if (!body.proposalId) return;
      const accepted = decided(proposalIn(draft, body.proposalId), 'accepted', moment);
      putDecided(draft, draft.proposals, accepted);
    },
    describe: ({ body }) => `Add the reward ${quoted(body.name)}`,
    subjects: created,
  },
  updateReward: {
    replay: (draft, { id, body }) => put(draft.rewards, applyPatch(rewardIn(draft, id), body)),
    describe: ({ id }, view) => `Edit the reward ${quoted(rewardIn(view, id).name)}`,
    subjects: itself,
  },
  deleteReward: {
    replay(draft, { id }) {
      rewardIn(draft, id);
      removeWhere(draft.rewards, (one) => one.id === id);
    },
    describe: ({ id }, view) => `Delete the reward ${quoted(rewardIn(view, id).name)}`,
    subjects: itself,
  },
});

const requestEdits = defineEdits({
  redeemReward: {
    replay(draft, { body }, moment) {
      const waiting = countWaiting(draft.redemptions, payerOf(body, moment));
      const trade = redeem(rewardIn(draft, body.rewardId), body, waiting, moment);
      put(draft.redemptions, exchange(draft, trade, moment));
    },
    pin: ({ body }, view) => ({
      body: { ...body, maxCost: body.maxCost ?? rewardIn(view, body.rewardId).cost },
    }),
    describe({ body: { rewardId, childId } }, view) {
      const { name } = rewardIn(view, rewardId);
      return `Redeem ${nameFor(view, { name, childId: childId ?? view.me.id })}`;
    },
    subjects: created,
  },
  handOverRedemption: {
    replay(draft, { id }, moment) {
      putDecided(draft, draft.redemptions, decided(redemptionIn(draft, id), 'handed_over', moment));
    },
    describe: ({ id }, view) => `Hand over ${nameFor(view, redemptionIn(view, id))}`,
    subjects: itself,
  },
  declineRedemption: {
    replay(draft, { id }, moment) {
      const request = redemptionIn(draft, id);
      const reward = plain(draft.rewards).find((one) => one.id === request.rewardId);
      const trade = refund(request, reward, moment);
      putDecided(draft, draft.redemptions, exchange(draft, trade, moment));
    },
    describe: ({ id }, view) => `Decline ${nameFor(view, redemptionIn(view, id))}`,
    subjects: itself,
  },
  createProposal: {
    replay(draft, { body }, moment) {
      const waiting = countWaiting(draft.proposals, moment.actor.id);
      put(draft.proposals, newProposal(body, waiting, moment));
    },
    describe: ({ body }) => `Send the idea ${quoted(body.text)}`,
    subjects: created,
  },
  declineProposal: {
    replay(draft, { id }, moment) {
      putDecided(draft, draft.proposals, decided(proposalIn(draft, id), 'declined', moment));
    },
    describe: ({ id }, view) => `Decline the idea ${quoted(proposalIn(view, id).text)}`,
    subjects: itself,
  },
});

export const rewardEdits = { ...storeEdits, ...requestEdits, ...piggyBankEdits };
