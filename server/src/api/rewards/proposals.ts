import {
  decided,
  newProposal,
  plural,
  type Proposal,
  type ProposalInput,
  quoted,
  type Reward,
} from '@chores/core';
import { proposals } from '../../db/schema';
import type { Write } from '../../write/change';
import { pushToChild, raiseAlert, withdrawAlert } from '../alerts/raise';
import { recordActivity } from '../family/activity';
import { countWaiting, loadProposal } from './queries';

export async function createProposal(write: Write, input: ProposalInput): Promise<Proposal> {
  const proposal = newProposal(input, await countWaiting(write, proposals, write.actor.id), write);
  const { id, childId, text } = proposal;
  write.batch.insert(proposals, { ...proposal, familyId: write.family.id });
  raiseAlert(write, {
    type: 'proposal',
    refId: id,
    childId,
    undecided: true,
    title: `${write.nameOf(childId)} has an idea for a reward`,
    body: text,
  });
  recordActivity(write, 'reward', `proposed ${quoted(text)}`, [childId]);
  return proposal;
}

async function decide(write: Write, id: string, status: 'accepted' | 'declined', news: string) {
  const proposal = decided(await loadProposal(write, id), status, write);
  const { childId } = proposal;
  const summary = `${status} the idea ${quoted(proposal.text)}`;
  write.batch.upsert(proposals, proposal);
  withdrawAlert(write, 'proposal', id);
  recordActivity(write, 'reward', summary, [childId]);
  const title = `${write.nameOf(write.actor.id)} ${summary}`;
  pushToChild(write, { kind: 'decision', childId, refId: id, title, body: news });
  return proposal;
}

export const acceptProposal = (write: Write, id: string, { cost }: Reward): Promise<Proposal> =>
  decide(write, id, 'accepted', `It is in the store for ${plural(cost, 'point')}.`);

export const declineProposal = (write: Write, id: string): Promise<Proposal> =>
  decide(write, id, 'declined', 'Not this time. You can send another idea.');
