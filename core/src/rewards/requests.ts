import { pushToChild, raiseAlert, withdrawAlert } from '../alerts/raise';
import { command } from '../change/command';
import type { Draft } from '../change/draft';
import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/fields';
import { LIMITS } from '../common/limits';
import { conflict, found, invalid, refused } from '../common/refusal';
import { grouped, plural, quoted } from '../common/text';
import { type Deed, deedInWords, record } from '../family/activity';
import { movePoints } from '../points/ledger';
import { memberName, type Snapshot } from '../sync/snapshot';
import { whenInWords } from '../time/wallClock';
import {
  type ChildRequest,
  isUndecided,
  type Proposal,
  proposal,
  proposalInput,
  type Redemption,
  redemption,
  type RedemptionInput,
  redemptionInput,
  type Reward,
} from './schemas';

export const isSoldOut = ({ stock }: Pick<Reward, 'stock'>): boolean => stock === 0;

/** Unlimited stock stays unlimited. */
export function restock(family: Draft, rewardId: string | null, by: number): void {
  const reward = rewardId === null ? undefined : family.rewards.get(rewardId);
  if (reward?.stock != null) family.rewards.put({ ...reward, stock: reward.stock + by });
}

export const newRequest = ({ moment }: Draft, childId: string, id = moment.id) => ({
  id,
  childId,
  at: moment.now,
  decidedBy: null,
  decidedAt: null,
});

function assertRoomToWait(requests: ChildRequest[], childId: string, limit: number, what: string) {
  if (requests.filter((one) => one.childId === childId && isUndecided(one)).length < limit) return;
  throw refused(
    'limit_reached',
    `${limit} ${what} are waiting already. They need an answer first.`,
  );
}

/** The first decision wins. Any other is told who made it. */
export function decided<Request extends ChildRequest>(
  family: Draft,
  request: Request,
  status: Exclude<Request['status'], 'requested' | 'new'>,
): Request {
  const { actor, now } = family.moment;
  if (isUndecided(request)) return { ...request, status, decidedBy: actor?.id, decidedAt: now };
  const { decidedBy, decidedAt } = request;
  const when = whenInWords(family.offsets, decidedAt ?? request.at, family.today);
  throw conflict(
    'already_decided',
    `Already ${request.status.replace('_', ' ')} by ${family.nameOf(decidedBy)} ${when}.`,
    { decidedBy, decidedAt },
  );
}

export function payFor(family: Draft, { id, childId, cost, name }: Redemption, back = false): void {
  const reason = back ? 'refund' : 'redeem';
  movePoints(family, { childId, delta: back ? cost : -cost, reason, refId: id, label: name });
}

function assertAsShown({ name, cost }: Reward, { maxCost, shownAs }: RedemptionInput): void {
  if (shownAs !== undefined && shownAs !== name) {
    const message = `${quoted(shownAs)} has been changed to ${quoted(name)}. No points were taken.`;
    throw conflict('reward_changed', message);
  }
  if (maxCost !== undefined && cost > maxCost) {
    throw refused(
      'price_raised',
      `${quoted(name)} now costs ${plural(cost, 'point')}, not ${grouped(maxCost)}. No points were taken.`,
    );
  }
}

function decideRedemption(family: Draft, id: string, status: 'handed_over' | 'declined') {
  withdrawAlert(family, 'redemption', id);
  return family.redemptions.put(
    decided(family, found(family.redemptions.get(id), 'request'), status),
  );
}

export function decideProposal(family: Draft, id: string, accepted: Reward | null): Proposal {
  const idea = found(family.proposals.get(id), 'idea');
  const answered = family.proposals.put(decided(family, idea, accepted ? 'accepted' : 'declined'));
  const deed: Deed = { kind: accepted ? 'idea_accepted' : 'idea_declined', title: idea.text };
  withdrawAlert(family, 'proposal', id);
  record(family, deed, [idea.childId]);
  pushToChild(family, {
    kind: 'decision',
    childId: idea.childId,
    refId: id,
    title: `${family.nameOf(answered.decidedBy)} ${deedInWords(deed)}`,
    body: accepted
      ? `It is in the store for ${plural(accepted.cost, 'point')}.`
      : 'Not this time. You can send another idea.',
  });
  return answered;
}

const nameFor = (view: Snapshot, name = '', childId: string | null = null) =>
  view.me.role === 'child' ? quoted(name) : `${quoted(name)} for ${memberName(view, childId)}`;

const labelled =
  (verb: string) =>
  ({ id }: { id: string }, view: Snapshot) => {
    const request = view.redemptions.find((one) => one.id === id);
    return `${verb} ${nameFor(view, request?.name, request?.childId)}`;
  };

const rewardIn = (view: Snapshot, id: string) => view.rewards.find((one) => one.id === id);

const history = { method: 'GET', needs: 'look', query: pageQuery } as const;

export const requestEndpoints = defineEndpoints({
  listRedemptions: {
    ...history,
    path: '/redemptions',
    summary: 'The redemptions of the family, or a child’s own',
    response: pageOf(redemption),
  },
  listProposals: {
    ...history,
    path: '/proposals',
    summary: 'The proposals of the family, or a child’s own',
    response: pageOf(proposal),
  },
});

export const requestCommands = {
  redeemReward: command(
    {
      method: 'POST',
      path: '/redemptions',
      summary: 'Spend points on a reward, as the child or for one',
      needs: 'spend',
      body: redemptionInput,
      response: redemption,
    },
    {
      reads: () => ({ lists: ['rewards'], redemptions: [], points: true }),
      apply(family, { body }, { actor }) {
        const payerId = body.childId ?? (actor.role === 'child' ? actor.id : null);
        if (!payerId) throw invalid({ childId: 'Choose the child who gets this.' });
        const { id: childId, name: child } = family.child(payerId);
        const reward = found(family.rewards.get(body.rewardId), 'reward');
        const { name, cost } = reward;
        if (isSoldOut(reward)) throw refused('out_of_stock', `${quoted(name)} is sold out.`);
        assertAsShown(reward, body);
        assertRoomToWait(
          family.redemptions.where(),
          childId,
          LIMITS.openRedemptionsPerChild,
          'rewards',
        );

        const request = family.redemptions.add({
          ...newRequest(family, childId, body.id),
          rewardId: reward.id,
          name,
          cost,
          tookStock: reward.stock !== null,
          status: 'requested',
        });
        payFor(family, request);
        restock(family, reward.id, -1);
        const what = { kind: 'redeemed', title: name, points: cost } as const;
        const by = actor.id === childId ? null : family.nameOf(actor.id);
        raiseAlert(family, { ...what, child, by }, { refId: request.id, childId, undecided: true });
        record(family, what, [childId]);
        return request;
      },
      label: ({ body }, view) =>
        `Redeem ${nameFor(view, rewardIn(view, body.rewardId)?.name, body.childId)}`,
      pin({ body }, view) {
        const { cost, name } = rewardIn(view, body.rewardId) ?? {};
        return { body: { ...body, maxCost: body.maxCost ?? cost, shownAs: body.shownAs ?? name } };
      },
    },
  ),

  handOverRedemption: command(
    {
      method: 'POST',
      path: '/redemptions/:id/hand-over',
      summary: 'Mark a requested reward as handed over',
      needs: 'movePoints',
      response: redemption,
    },
    {
      reads: ({ id }) => ({ redemptions: [id] }),
      apply(family, { id }) {
        const request = decideRedemption(family, id, 'handed_over');
        record(family, { kind: 'handed_over', title: request.name }, [request.childId]);
        return request;
      },
      label: labelled('Hand over'),
    },
  ),

  declineRedemption: command(
    {
      method: 'POST',
      path: '/redemptions/:id/decline',
      summary: 'Decline a request, which returns its points and its stock',
      needs: 'movePoints',
      response: redemption,
    },
    {
      reads: ({ id }) => ({ lists: ['rewards'], redemptions: [id], points: true }),
      /** Gives back what was paid, whatever the reward costs now. */
      apply(family, { id }, { actor }) {
        const request = decideRedemption(family, id, 'declined');
        const { childId, name, cost } = request;
        payFor(family, request, true);
        if (request.tookStock) restock(family, request.rewardId, 1);
        record(family, { kind: 'refunded', title: name, points: cost }, [childId]);
        pushToChild(family, {
          kind: 'decision',
          childId,
          refId: id,
          title: `${family.nameOf(actor.id)} declined ${quoted(name)}`,
          body: `You have your ${plural(cost, 'point')} back.`,
        });
        return request;
      },
      label: labelled('Decline'),
    },
  ),

  createProposal: command(
    {
      method: 'POST',
      path: '/proposals',
      summary: 'Propose an idea for a reward',
      needs: 'propose',
      body: proposalInput,
      response: proposal,
    },
    {
      reads: () => ({ proposals: [] }),
      apply(family, { body: { id, text } }, { actor }) {
        const { id: childId, name: child } = family.child(actor.id);
        assertRoomToWait(family.proposals.where(), childId, LIMITS.openProposalsPerChild, 'ideas');
        const idea = family.proposals.add({
          ...newRequest(family, childId, id),
          text,
          status: 'new',
        });
        raiseAlert(
          family,
          { kind: 'proposed', child, text },
          { refId: idea.id, childId, undecided: true },
        );
        record(family, { kind: 'proposed', title: text }, [childId]);
        return idea;
      },
      label: ({ body }) => `Send the idea ${quoted(body.text)}`,
    },
  ),

  declineProposal: command(
    {
      method: 'POST',
      path: '/proposals/:id/decline',
      summary: 'Decline a proposal',
      needs: 'edit',
      response: proposal,
    },
    {
      reads: ({ id }) => ({ proposals: [id] }),
      apply: (family, { id }) => decideProposal(family, id, null),
      label: ({ id }, view) =>
        `Decline the idea ${quoted(view.proposals.find((one) => one.id === id)?.text ?? '')}`,
    },
  ),
};
