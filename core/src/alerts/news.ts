import { plural, quoted } from '../common/text';
import { TRIAL_WARNING } from '../subscription/rules';
import type { AlertType, Push } from './schemas';

export interface Reader {
  id: string | null;
  /** How they write an `HH:mm`. */
  formatTime(time: string): string;
}

const ANYBODY: Reader = { id: null, formatTime: (time) => time };

/** On the family's clock. `day` is null on the alert's own day. */
export interface When {
  time: string;
  day: string | null;
}

const DAY = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });

/** "at 09:05" or "at 09:05 on 3 January". An alert is kept, so never "yesterday". */
const at = ({ time, day }: When, reader: Reader) =>
  `at ${reader.formatTime(time)}${day ? ` on ${DAY.format(new Date(day))}` : ''}`;

type Words = [title: string, body: string];

const news = <Values = object>(
  type: AlertType,
  words: (values: Values, reader: Reader) => Words,
) => ({ type, words });

type Crossing = { child: string; zone: string; seen: When | null };

const crossing = (type: AlertType, verb: string) =>
  news(type, ({ child, zone, seen }: Crossing, reader) => [
    `${child} ${verb} ${zone}`,
    seen ? `Seen by the care app ${at(seen, reader)}.` : '',
  ]);

type GoalNews = { child: string; by: string; title: string; points: number };

const LOCKED = 'Location and SOS are off, and everything else is read-only';

/** All that caregivers can be told. */
export const NEWS = {
  finished: news(
    'approval',
    ({ child, title, note }: { child: string; title: string; note: string | null }) => [
      `${child} finished ${quoted(title)}`,
      note ?? 'Waiting for your approval.',
    ],
  ),
  noted: news(
    'approval',
    ({ child, title, note }: { child: string; title: string; note: string }) => [
      `${child} left a note on ${quoted(title)}`,
      note,
    ],
  ),
  proposed: news('proposal', ({ child, text }: { child: string; text: string }) => [
    `${child} has an idea for a reward`,
    text,
  ]),
  redeemed: news(
    'redemption',
    (one: { child: string; by: string | null; title: string; points: number }) => [
      one.by
        ? `${one.by} redeemed ${quoted(one.title)} for ${one.child}`
        : `${one.child} chose ${quoted(one.title)}`,
      `Paid ${plural(one.points, 'point')}. Waiting to be handed over.`,
    ],
  ),
  goal_reached: news('redemption', ({ child, title, points }: GoalNews) => [
    `${child} has saved up for ${quoted(title)}`,
    `The piggy bank holds ${plural(points, 'point')}. Mark the goal as bought once you have it.`,
  ]),
  goal_bought: news('redemption', ({ child, by, title, points }: GoalNews) => [
    `${by} bought ${quoted(title)} for ${child}`,
    `Paid with ${plural(points, 'point')} from the piggy bank.`,
  ]),
  goal_cleared: news('redemption', ({ child, by, title, points }: GoalNews) => [
    `${by} cleared ${child}’s savings goal ${quoted(title)}`,
    points > 0 ? `${child} has ${plural(points, 'point')} back to spend.` : '',
  ]),
  report_ready: news(
    'report_ready',
    ({ done, assigned, waiting }: { done: number; assigned: number; waiting: number }) => [
      'Last week’s report is ready',
      `${done} of ${plural(assigned, 'task')} done${waiting ? `, and ${waiting} waiting for approval` : ''}.`,
    ],
  ),
  joined: news('caregiver_joined', ({ name }: { name: string }) => [
    `${name} joined the family`,
    'They can now set and approve tasks.',
  ]),
  left: news('caregiver_joined', ({ name, by }: { name: string; by: string | null }) => [
    by ? `${by} removed ${name} from the family` : `${name} left the family`,
    'They no longer see the children, or hear an SOS.',
  ]),
  made_owner: news(
    'caregiver_joined',
    (one: { ownerId: string; name: string; by: string; byPays: boolean }, reader) => [
      `${one.ownerId === reader.id ? 'You are' : `${one.name} is`} now the owner of the family`,
      one.byPays
        ? `${one.by} handed it over, and still pays. Their subscription ends for the family if they leave.`
        : `${one.by} handed it over. The owner subscribes, and removes caregivers.`,
    ],
  ),
  trial_ending: news('trial_ending', () => ['The free trial ends soon', TRIAL_WARNING]),
  trial_ended: news('trial_ending', () => [
    'The free trial has ended',
    `${LOCKED} until the owner subscribes.`,
  ]),
  lapsed: news('trial_ending', () => [
    'The subscription has ended',
    `${LOCKED} until it is renewed.`,
  ]),
  sos: news('sos', ({ child, pressed }: { child: string; pressed: When | null }, reader) => [
    `SOS from ${child}`,
    pressed
      ? `The SOS button was pressed ${at(pressed, reader)}. It arrived late.`
      : 'The SOS button was pressed.',
  ]),
  zone_enter: crossing('zone_enter', 'arrived at'),
  zone_exit: crossing('zone_exit', 'left'),
  care_link_ended: news('care_link_ended', ({ child, maker }: { child: string; maker: string }) => [
    `Set up ${child}’s care app again`,
    `${maker} set it up and is no longer in the family, so its positions and its SOS button no longer reach you.`,
  ]),
};

export type News = {
  [Kind in keyof typeof NEWS]: { kind: Kind } & Parameters<(typeof NEWS)[Kind]['words']>[0];
}[keyof typeof NEWS];

export function newsInWords(what: News, reader = ANYBODY) {
  const [title, body] = NEWS[what.kind].words(what as never, reader);
  return { title, body };
}

/** An alert or a push as its reader would write it. A kind that is unknown here keeps the server's words. */
export const alertInWords = (
  { what, title, body }: Pick<Push, 'what' | 'title' | 'body'>,
  reader: Reader,
) => (what && what.kind in NEWS ? newsInWords(what as News, reader) : { title, body });
