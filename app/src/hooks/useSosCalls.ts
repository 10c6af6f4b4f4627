import {
  isUnanswered,
  memberName,
  MINUTE_MS,
  plusMs,
  type Snapshot,
  type SosEvent,
} from '@chores/core';
import { edit } from '@/stores/family';
import { navigationRef } from '@/stores/navigation';
import { dismissQuestion } from '@/stores/sheetStore';
import { showError } from '@/stores/toastStore';
import { useFamily } from './useFamily';
import { useNow } from './useTime';

/** How long an answered SOS stays in sight, with who responded. */
const ANSWER_SHOWN_MS = 30 * MINUTE_MS;

/** One child's call for help, however often they pressed the button. */
export interface SosCall {
  childName: string;
  /** The latest SOS that is unanswered, or else the one answered last. */
  sos: SosEvent;
  unansweredIds: string[];
  /** Null until somebody has acknowledged. */
  answer: string | null;
}

const lastTouched = ({ ackAt, at }: SosEvent) => ackAt ?? at;
const newestFirst = (a: SosEvent, b: SosEvent) =>
  lastTouched(b).localeCompare(lastTouched(a)) || b.at.localeCompare(a.at);

const answerOf = (view: Snapshot, { ackBy }: SosEvent) =>
  ackBy &&
  (ackBy === view.me.id ? 'You are responding' : `${memberName(view, ackBy)} is responding`);

function callsIn(view: Snapshot, now: string): SosCall[] {
  const events = view.sosEvents
    .filter(({ ackAt }) => ackAt === null || plusMs(ackAt, ANSWER_SHOWN_MS) > now)
    .sort(newestFirst);
  return view.children.flatMap((child) => {
    const own = events.filter(({ childId }) => childId === child.id);
    const unanswered = own.filter(isUnanswered);
    const sos = unanswered[0] ?? own[0];
    if (!sos) return [];
    const unansweredIds = unanswered.map(({ id }) => id);
    return { childName: child.name, sos, unansweredIds, answer: answerOf(view, sos) };
  });
}

/** The calls that are unanswered, or were answered a short while ago. */
export function useSosCalls(): SosCall[] {
  const now = useNow('minute');
  return useFamily((view) => callsIn(view, now));
}

export function acknowledge({ unansweredIds }: SosCall): void {
  Promise.all(unansweredIds.map((id) => edit('acknowledgeSos', { id }))).catch(showError);
}

/** Without a position there is nothing to show, though one may arrive later. */
export const mapLabel = ({ sos }: SosCall) => (sos.positionAt ? 'Show on map' : 'Open the map');

export function showOnMap({ sos }: SosCall): void {
  // A question belongs to no screen, so it would stay on top of the map.
  dismissQuestion();
  navigationRef.navigate('Map', { childId: sos.childId, sosId: sos.id });
}
