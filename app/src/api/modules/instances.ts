import {
  type ActorMoment,
  approve,
  approveMany,
  excuse,
  memberName,
  plural,
  quoted,
  Refusal,
  reject,
  type Snapshot,
  type TaskInstance,
  tick,
  undo,
} from '@chores/core';
import { changeStatuses } from '../../offline/view/instances';
import { plain, recordIn } from '../../offline/view/records';
import { defineEdits } from '../edits';
import type { ParsedOf } from '../types';

const instanceIn = (view: Snapshot, id: string) => recordIn(view.instances, id, 'task');

function nameOf(view: Snapshot, id: string): string {
  const instance = view.instances.find((one) => one.id === id);
  if (!instance) return 'a task';
  const title = quoted(instance.title);
  return view.me.role === 'child' ? title : `${title} for ${memberName(view, instance.childId)}`;
}

/** The parts that every decision about one instance shares. */
function decision<Input extends { id: string }>(
  verb: string,
  decide: (
    instance: TaskInstance,
    input: Input,
    moment: ActorMoment,
    view: Snapshot,
  ) => TaskInstance,
) {
  return {
    replay(draft: Snapshot, input: Input, moment: ActorMoment) {
      const before = instanceIn(draft, input.id);
      changeStatuses(draft, [{ before, after: decide(before, input, moment, draft) }], moment);
    },
    describe: ({ id }: Input, view: Snapshot) => `${verb} ${nameOf(view, id)}`,
    subjects: ({ id }: Input) => [id],
  };
}

/** Names the attempt on screen, so that a decision sent later never hits a redo. */
function withAttempt<Body extends { attempt?: number }>(view: Snapshot, id: string, body: Body) {
  const latest = view.instances.find((one) => one.id === id)?.attempts.length;
  return { ...body, attempt: body.attempt ?? (latest || undefined) };
}

export const instanceEdits = defineEdits({
  tickInstance: {
    ...decision<ParsedOf<'tickInstance'>>('Tick off', (instance, { body }, moment, view) =>
      tick(instance, body, plain(view.instances), moment),
    ),
    pin: ({ id, body }, _view, { actor, now }) => ({
      id,
      body: actor.role === 'child' ? { ...body, doneAt: body.doneAt ?? now } : body,
    }),
  },
  approveInstance: {
    ...decision<ParsedOf<'approveInstance'>>('Approve', (instance, { body }, moment) =>
      approve(instance, body, moment),
    ),
    pin: ({ id, body }, view) => ({ id, body: withAttempt(view, id, body) }),
  },
  rejectInstance: {
    ...decision<ParsedOf<'rejectInstance'>>('Send back', (instance, { body }, moment) =>
      reject(instance, body, moment),
    ),
    pin: ({ id, body }, view) => ({ id, body: withAttempt(view, id, body) }),
  },
  undoInstance: {
    ...decision<ParsedOf<'undoInstance'>>('Undo', (instance, { body }, moment) =>
      undo(instance, body, moment),
    ),
    pin: ({ id, body }, view) => ({
      id,
      body: { decisionId: body.decisionId ?? instanceIn(view, id).decisionId ?? undefined },
    }),
  },
  excuseInstance: decision('Excuse', (instance, _input, moment) => excuse(instance, moment)),
  approveInstances: {
    replay(draft, { body }, moment) {
      const { approved, lost } = approveMany(plain(draft.instances), body, moment);
      if (approved.length === 0 && lost[0]) throw new Refusal(409, lost[0].error);
      const changes = approved.map((after) => ({ before: instanceIn(draft, after.id), after }));
      changeStatuses(draft, changes, moment);
    },
    describe: ({ body }) => `Approve ${plural(body.items.length, 'task')}`,
    subjects: ({ body }) => body.items.map(({ id }) => id),
    pin: ({ body }, view) => ({
      body: { items: body.items.map((item) => withAttempt(view, item.id, item)) },
    }),
    lostParts: ({ lost }, view) =>
      lost.map(({ id, error }) => ({
        label: `Approve ${nameOf(view, id)}`,
        subjects: [id],
        error,
      })),
  },
});
