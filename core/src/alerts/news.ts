import { plural, quoted } from '../common/text';
import { TRIAL_WARNING } from '../subscription/rules';
import type { Alert, AlertType } from './schemas';

/** How the reader writes an `HH:mm`. */
export type TimeFormat = (time: string) => string;

/** On the family's clock. `day` is null on the alert's own day. */
export interface When {
  time: string;
  day: string | null;
}

const DAY = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });

/** "at 09:05" or "at 09:05 on 3 January". An alert is kept, so never "yesterday". */
const at = ({ time, day }: When, format: TimeFormat) =>
  `at ${format(time)}${day ? ` on ${DAY.format(new Date(day))}` : ''}`;

type Words = [title: string, body: string];

const news = <Values = object>(
  type: AlertType,
  words: (values: Values, format: TimeFormat) => Words,
) => ({ type, words });

type Crossing = { child: string; zone: string; seen: When | null };

const crossing = (type: AlertType, verb: string) =>
  news(type, ({ child, zone, seen }: Crossing, format) => [
    `${child} ${verb} ${zone}`,
    seen ? `Seen by the care app ${at(seen, format)}.` : '',
  ]);

/** All that caregivers can be told. */
export const NEWS = {
  finished: news(
    'approval',
    ({ child, title, note }: { child: string; title: string; note: string | null }) => [
      `${child} finished ${quoted(title)}`,
      note ?? 'Waiting for your approval.',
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
  trial_ending: news('trial_ending', () => ['The free trial ends soon', TRIAL_WARNING]),
  lapsed: news('trial_ending', () => [
    'The subscription has ended',
    'Location and SOS are off, and everything else is read-only until it is renewed.',
  ]),
  sos: news('sos', ({ child, pressed }: { child: string; pressed: When | null }, format) => [
    `SOS from ${child}`,
    pressed
      ? `The SOS button was pressed ${at(pressed, format)}. It arrived late.`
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

export function newsInWords(what: News, format: TimeFormat = (time) => time) {
  const [title, body] = NEWS[what.kind].words(what as never, format);
  return { title, body };
}

/** An alert as its reader would write it. A kind that is unknown here keeps the server's words. */
export const alertInWords = (alert: Alert, format: TimeFormat): Pick<Alert, 'title' | 'body'> =>
  alert.what && alert.what.kind in NEWS ? newsInWords(alert.what as News, format) : alert;
