import { defineEndpoints } from '../common/endpoint';
import { done, pageOf, pageQuery } from '../common/fields';
import {
  depositInput,
  goalPatch,
  piggyBank,
  proposal,
  proposalInput,
  purchaseInput,
  redemption,
  redemptionInput,
  reward,
  rewardInput,
  rewardPatch,
} from './schemas';

const decision = { method: 'POST', access: 'caregiver' } as const;
const history = { method: 'GET', access: 'member', query: pageQuery } as const;

export const rewardEndpoints = defineEndpoints({
  createReward: {
    method: 'POST',
    path: '/rewards',
    summary: 'Add a reward to the store, and accept the proposal that it came from',
    access: 'caregiver',
    body: rewardInput,
    response: reward,
  },
  updateReward: {
    method: 'PATCH',
    path: '/rewards/:id',
    summary: 'Change a reward',
    access: 'caregiver',
    body: rewardPatch,
    response: reward,
  },
  deleteReward: {
    method: 'DELETE',
    path: '/rewards/:id',
    summary: 'Take a reward out of the store, keeping its redemptions',
    access: 'caregiver',
    response: done,
  },

  redeemReward: {
    method: 'POST',
    path: '/redemptions',
    summary: 'Spend points on a reward, as the child or for one',
    access: 'member',
    body: redemptionInput,
    response: redemption,
  },
  handOverRedemption: {
    ...decision,
    path: '/redemptions/:id/hand-over',
    summary: 'Mark a requested reward as handed over',
    response: redemption,
  },
  declineRedemption: {
    ...decision,
    path: '/redemptions/:id/decline',
    summary: 'Decline a request, which returns its points and its stock',
    response: redemption,
  },
  listRedemptions: {
    ...history,
    path: '/redemptions',
    summary: 'The redemptions of the family, or a child’s own',
    response: pageOf(redemption),
  },

  createProposal: {
    method: 'POST',
    path: '/proposals',
    summary: 'Propose an idea for a reward',
    access: 'child',
    body: proposalInput,
    response: proposal,
  },
  declineProposal: {
    ...decision,
    path: '/proposals/:id/decline',
    summary: 'Decline a proposal',
    response: proposal,
  },
  listProposals: {
    ...history,
    path: '/proposals',
    summary: 'The proposals of the family, or a child’s own',
    response: pageOf(proposal),
  },

  setGoal: {
    method: 'PATCH',
    path: '/children/:id/goal',
    summary: 'Set or change a savings goal. Savings above its target return to the balance',
    access: 'caregiver',
    body: goalPatch,
    response: piggyBank,
  },
  clearGoal: {
    method: 'DELETE',
    path: '/children/:id/goal',
    summary: 'Clear a savings goal, which returns the savings to the balance',
    access: 'caregiver',
    response: piggyBank,
  },
  depositPoints: {
    method: 'POST',
    path: '/children/:id/deposits',
    summary: 'Move points into the piggy bank, up to what the goal still lacks',
    access: 'member',
    body: depositInput,
    response: piggyBank,
  },
  buyGoal: {
    ...decision,
    path: '/children/:id/goal/buy',
    summary: 'Mark a reached goal as bought, which spends the savings',
    body: purchaseInput,
    response: redemption,
  },
});
