import { command, type Reads } from '../change/command';
import { done } from '../common/fields';
import { LIMITS } from '../common/limits';
import { applyPatch } from '../common/patch';
import { assertRoom, found } from '../common/refusal';
import { quoted } from '../common/text';
import { record } from '../family/activity';
import type { Snapshot } from '../sync/snapshot';
import { decideProposal } from './requests';
import { reward, rewardInput, rewardPatch } from './schemas';

const reads = (): Reads => ({ lists: ['rewards'] });

const nameOf = (view: Snapshot, id: string) =>
  quoted(view.rewards.find((one) => one.id === id)?.name ?? '');

export const storeCommands = {
  createReward: command(
    {
      method: 'POST',
      path: '/rewards',
      summary: 'Add a reward to the store, and accept the proposal that it came from',
      needs: 'edit',
      body: rewardInput,
      response: reward,
    },
    {
      reads: ({ body }) => ({ ...reads(), proposals: [body.proposalId] }),
      apply(family, { body: { proposalId, ...fields } }, moment) {
        assertRoom(family.rewards.where().length, LIMITS.rewards, 'rewards');
        const id = fields.id ?? moment.id;
        const added = family.rewards.add({
          ...fields,
          id,
          familyId: family.details.id,
          active: true,
        });
        if (proposalId) decideProposal(family, proposalId, added);
        record(family, { kind: 'reward_added', title: added.name });
        return added;
      },
      label: ({ body }) => `Add the reward ${quoted(body.name)}`,
    },
  ),

  updateReward: command(
    {
      method: 'PATCH',
      path: '/rewards/:id',
      summary: 'Change a reward',
      needs: 'edit',
      body: rewardPatch,
      response: reward,
    },
    {
      reads,
      apply(family, { id, body }) {
        const edited = applyPatch(found(family.rewards.get(id), 'reward'), body);
        record(family, { kind: 'reward_edited', title: edited.name });
        return family.rewards.put(edited);
      },
      label: ({ id }, view) => `Edit the reward ${nameOf(view, id)}`,
    },
  ),

  deleteReward: command(
    {
      method: 'DELETE',
      path: '/rewards/:id',
      summary: 'Take a reward out of the store, keeping its redemptions',
      needs: 'edit',
      response: done,
    },
    {
      reads,
      apply(family, { id }) {
        const gone = family.rewards.put({
          ...found(family.rewards.get(id), 'reward'),
          active: false,
        });
        record(family, { kind: 'reward_deleted', title: gone.name });
      },
      label: ({ id }, view) => `Delete the reward ${nameOf(view, id)}`,
    },
  ),
};
