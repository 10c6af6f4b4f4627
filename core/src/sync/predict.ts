import { EVERY_NOTIFICATION } from '../alerts/rules';
import { type Draft, type FamilyData, openDraft } from '../change/draft';
import { changeId, familyTime, type Moment } from '../change/moment';
import { commandMoment, dutyMoment, nextDuty } from '../change/run';
import { settle } from '../change/settle';
import { commandNamed, type CommandName } from '../commands';
import { assertAllowed, worksWhenExpired } from '../common/endpoint';
import { Refusal } from '../common/refusal';
import { subscriptionExpired } from '../subscription/rules';
import { applyDifference, changesOf, seenBy } from './difference';
import type { Snapshot } from './snapshot';

// A device runs on its snapshot exactly what the server will run when it next hears from the
// device: the duties that have come due, and then each queued edit as of when it was made.

const datedOf = ({ family, calendar, today, offsets }: Snapshot) => ({
  details: { ...family, ...calendar, today },
  offsets,
});

function dataOf(view: Snapshot): FamilyData {
  const { me } = view;
  return {
    ...view,
    ...datedOf(view),
    isSnapshot: true,
    caregivers: view.caregivers.map((one) => ({
      ...one,
      notifications: (one.id === me.id && me.notifications) || EVERY_NOTIFICATION,
    })),
    daysOff: [...view.daysOff, ...view.turnSkips],
    alerts: view.alerts.map((one) => ({ ...one, readBy: one.read ? [me.id] : [] })),
  };
}

function changed(view: Snapshot, moment: Moment, apply: (family: Draft) => unknown): Snapshot {
  const family = openDraft(dataOf(view), moment);
  apply(family);
  settle(family);
  const difference = seenBy(view.me, [changesOf(family, view.workFrom)], view.version);
  return applyDifference(view, { ...difference, version: view.version });
}

/** The device's time, as the family counts it. */
export const timeIn = (view: Snapshot, clock: string): string =>
  familyTime(datedOf(view).details, view.offsets, clock);

export const isOutOfDate = (view: Snapshot, clock: string): boolean =>
  nextDuty(datedOf(view)).at <= clock;

/** What the server will have done by `clock` with nobody's help. */
export function passTime(snapshot: Snapshot, clock: string): Snapshot {
  for (let view = snapshot; ;) {
    const next = nextDuty(datedOf(view));
    if (next.at > clock) return view;
    view = changed(view, dutyMoment(datedOf(view), next, clock), next.duty.apply);
  }
}

export interface Edit {
  /** Its idempotency key. */
  key: string;
  name: CommandName;
  /** As parsed by the command's schemas. */
  input: unknown;
  at: string;
}

function momentOfEdit(view: Snapshot, { key, name, input, at }: Edit, clock: string) {
  const { id, role } = view.me;
  const sent = { id: changeId(id, key), actor: { id, role }, clock, madeAt: at };
  return commandMoment(datedOf(view), commandNamed(name), input, sent);
}

/** The view if an edit arrived at `clock`, to which time must have been passed. Throws its Refusal. */
export function predict(view: Snapshot, edit: Edit, clock: string): Snapshot {
  const command = commandNamed(edit.name);
  if (command.isOutOfView?.(edit.input, view)) return view;
  const moment = momentOfEdit(view, edit, clock);
  return changed(view, moment, (family) => command.apply(family, edit.input, moment));
}

/** An edit made now, ready for the outbox, or the Refusal that the server would give. */
export function prepareEdit(view: Snapshot, tapped: Edit) {
  const { key, name } = tapped;
  const command = commandNamed(name);
  assertAllowed(command, view.me);
  // The device may only expect the trial to have ended, which must not stop a call for help.
  if (view.family.subStatus === 'expired' && !worksWhenExpired(command) && !command.urgent) {
    throw subscriptionExpired();
  }
  const at = timeIn(view, tapped.at);
  const moment = momentOfEdit(view, { ...tapped, at }, at);
  const input = command.pin?.(tapped.input, view, moment) ?? tapped.input;
  const edit = { key, name, input, at };
  const after = predict(view, edit, at);

  const { id, body } = input as { id?: string; body?: { id?: string } };
  const subjects = command.subjects?.(input, moment) ?? [id ?? body?.id ?? moment.id];
  return { edit: { ...edit, label: command.label(input, view), subjects }, after };
}

/**
 * Makes the function that gives the view of a snapshot and its queued edits. It remembers each
 * step, so one more tap costs one run however long the queue is.
 */
export function createReplayer() {
  const passed = new WeakMap<Snapshot, { view: Snapshot; clock: string }>();
  const steps = new WeakMap<Snapshot, { key: string; after: Snapshot }>();

  function step(view: Snapshot, edit: Edit, clock: string): Snapshot {
    try {
      // A copy, so that an edit that changes nothing still gets a step of its own.
      return { ...predict(view, edit, clock) };
    } catch (error) {
      // The family has changed under this edit. It is still sent, and the server decides.
      if (error instanceof Refusal) return { ...view };
      throw error;
    }
  }

  return (snapshot: Snapshot, edits: readonly Edit[], clock: string): Snapshot => {
    const known = passed.get(snapshot);
    const holds = known && known.clock <= clock && !isOutOfDate(known.view, clock);
    let view = holds ? known.view : passTime(snapshot, clock);
    if (!holds) passed.set(snapshot, { view, clock });
    for (const edit of edits) {
      const next = steps.get(view);
      const after = next?.key === edit.key ? next.after : step(view, edit, clock);
      steps.set(view, { key: edit.key, after });
      view = after;
    }
    return view;
  };
}
