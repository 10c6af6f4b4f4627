import type { Draft } from '../change/draft';
import { plural, quoted } from '../common/text';
import type { Activity } from './schemas';

type Group = Activity['kind'];
type Titled = { title: string };
type Priced = Titled & { points: number };

const deed = <Values = object>(group: Group, words: (values: Values) => string) => ({
  group,
  words,
});
const plain = (group: Group, words: string) => deed(group, () => words);
const about = (group: Group, verb: string, after = '') =>
  deed(group, ({ title }: Titled) => `${verb} ${quoted(title)}${after}`);

const price = ({ points }: Priced) => plural(points, 'point');

/** All that somebody can be said to have done. The words follow their name, and name no child. */
const DEEDS = {
  ticked: about('ticked', 'finished'),
  marked_done: about('approved', 'marked', ' done'),
  approved: about('approved', 'approved'),
  sent_back: deed(
    'rejected',
    ({ title, reason }: Titled & { reason: string }) => `sent ${quoted(title)} back: ${reason}`,
  ),
  approval_undone: about('undone', 'undid the approval of'),
  excuse_undone: about('undone', 'undid the excuse for'),
  excused: about('excused', 'excused'),
  days_off_given: deed(
    'excused',
    ({ days }: { days: number }) => `gave ${plural(days, 'day')} off`,
  ),
  days_off_cancelled: deed(
    'excused',
    ({ days }: { days: number }) => `took back ${plural(days, 'day')} off`,
  ),
  adjusted: deed(
    'points',
    ({ delta, note }: { delta: number; note: string }) =>
      `${delta > 0 ? 'added' : 'took away'} ${plural(Math.abs(delta), 'point')}: ${quoted(note)}`,
  ),

  task_added: about('task', 'added the task'),
  task_edited: about('task', 'edited the task'),
  task_paused: about('task', 'paused the task'),
  task_resumed: about('task', 'resumed the task'),
  task_deleted: about('task', 'deleted the task'),
  lesson_added: about('lesson', 'added the lesson'),
  lesson_edited: about('lesson', 'edited the lesson'),
  lesson_deleted: about('lesson', 'deleted the lesson'),

  reward_added: about('reward', 'added the reward'),
  reward_edited: about('reward', 'edited the reward'),
  reward_deleted: about('reward', 'deleted the reward'),
  redeemed: deed('reward', (one: Priced) => `redeemed ${quoted(one.title)} for ${price(one)}`),
  handed_over: about('reward', 'handed over'),
  refunded: deed(
    'reward',
    (one: Priced) => `declined ${quoted(one.title)} and refunded ${price(one)}`,
  ),
  proposed: about('reward', 'proposed'),
  idea_accepted: about('reward', 'accepted the idea'),
  idea_declined: about('reward', 'declined the idea'),
  goal_set: deed(
    'piggy_bank',
    (one: Priced) => `set the savings goal ${quoted(one.title)} at ${price(one)}`,
  ),
  goal_cleared: about('piggy_bank', 'cleared the savings goal'),
  saved: deed('piggy_bank', (one: Priced) => `saved ${price(one)} for ${quoted(one.title)}`),
  goal_bought: about('piggy_bank', 'marked the savings goal', ' as bought'),

  child_added: plain('child', 'added a child'),
  child_edited: plain('child', 'edited the profile'),
  child_deleted: plain('child', 'deleted a child and all of their records'),
  pairing_code_made: plain('child', 'made a pairing code'),
  paired: plain('child', 'paired a device'),
  unpaired: plain('child', 'unpaired a device'),

  family_renamed: about('family', 'renamed the family to'),
  zone_changed: deed('family', ({ name }: { name: string }) => `changed the time zone to ${name}`),
  renamed: deed('family', ({ was }: { was: string }) => `changed their name from ${was}`),
  invited: plain('family', 'invited a caregiver'),
  invitation_cancelled: plain('family', 'cancelled an invitation'),
  joined: plain('family', 'joined the family'),
  left: plain('family', 'left the family'),
  removed: deed('family', ({ name }: { name: string }) => `removed ${name} from the family`),
  made_owner: deed('family', ({ name }: { name: string }) => `made ${name} the owner`),
  receipt_active: plain('subscription', 'subscribed'),
  receipt_grace: plain('subscription', 'has a subscription payment to renew'),
  receipt_expired: plain('subscription', 'ended their subscription'),

  zone_added: about('zone', 'added the zone'),
  zone_edited: about('zone', 'edited the zone'),
  zone_deleted: about('zone', 'deleted the zone'),
  care_link_made: plain('zone', 'made a set-up code for the care app'),
  care_link_ended: plain('zone', 'disconnected the care app'),
  locations_cleared: plain('zone', 'cleared the location history'),
  sos_acknowledged: plain('sos', 'acknowledged an SOS'),
};

export type Deed = {
  [Kind in keyof typeof DEEDS]: { kind: Kind } & Parameters<(typeof DEEDS)[Kind]['words']>[0];
}[keyof typeof DEEDS];

export const deedInWords = (what: Deed): string => DEEDS[what.kind].words(what as never);

/** Notes what the actor did, and which children it concerns. */
export function record(family: Draft, what: Deed, childIds: string[] = []): void {
  family.activity.push({
    actorId: family.moment.actor?.id ?? null,
    childIds,
    kind: DEEDS[what.kind].group,
    summary: deedInWords(what),
    what: { ...what },
  });
}
