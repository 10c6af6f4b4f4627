import type { Router } from '../../middleware/router';
import { buyGoal, clearGoal, depositPoints, setGoal } from './piggyBank';
import { createProposal, declineProposal } from './proposals';
import { proposalHistory, redemptionHistory } from './queries';
import { declineRedemption, handOverRedemption, redeemReward } from './redemptions';
import { createReward, deleteReward, updateReward } from './store';

export function rewardRoutes(router: Router): void {
  router.write('createReward', (write, { body }) => createReward(write, body));
  router.write('updateReward', (write, { id, body }) => updateReward(write, id, body));
  router.write('deleteReward', (write, { id }) => deleteReward(write, id));

  router.write('redeemReward', (write, { body }) => redeemReward(write, body));
  router.write('handOverRedemption', (write, { id }) => handOverRedemption(write, id));
  router.write('declineRedemption', (write, { id }) => declineRedemption(write, id));
  router.read('listRedemptions', (read, { query }) => redemptionHistory(read, query.cursor));

  router.write('createProposal', (write, { body }) => createProposal(write, body));
  router.write('declineProposal', (write, { id }) => declineProposal(write, id));
  router.read('listProposals', (read, { query }) => proposalHistory(read, query.cursor));

  router.write('setGoal', (write, { id, body }) => setGoal(write, id, body));
  router.write('clearGoal', (write, { id }) => clearGoal(write, id));
  router.write('depositPoints', (write, { id, body }) => depositPoints(write, id, body));
  router.write('buyGoal', (write, { id, body }) => buyGoal(write, id, body));
}
