import { type ActorMoment, changeId, earlierOf, type Snapshot } from '@chores/core';
import { produce } from 'immer';
import { type EditName, ruleFor } from '../../api/modules';
import { momentIn, passTime } from './passTime';

export interface Replayable {
  key: string;
  name: EditName;
  input: unknown;
  at: string;
}

export const editMoment = (view: Snapshot, key: string, at: string): ActorMoment => ({
  ...momentIn(view, changeId(view.me.id, key), at),
  actor: { id: view.me.id, role: view.me.role },
});

/** Throws the Refusal of the edit's rule. */
export const applyEdit = (view: Snapshot, { key, name, input, at }: Replayable): Snapshot =>
  produce(view, (draft) => {
    ruleFor(name).replay(draft, input, editMoment(view, key, at));
  });

function replay(earlier: Snapshot, edit: Replayable): Snapshot {
  const view = passTime(earlier, edit.at);
  try {
    return applyEdit(view, edit);
  } catch {
    // The family has changed under this edit. It is still sent, and the server decides.
    return view;
  }
}

/**
 * Makes the function that gives the view: the snapshot, each edit at its own time, then the time
 * since. It remembers each step, so one more tap costs one replay however long the queue is.
 */
export function createReplayer() {
  const steps = new WeakMap<Snapshot, { key: string; at: string; after: Snapshot }>();

  return (snapshot: Snapshot, edits: readonly Replayable[], now: string): Snapshot => {
    let view = snapshot;
    for (const edit of edits) {
      const at = earlierOf(edit.at, now);
      const known = steps.get(view);
      const reusable = known?.key === edit.key && known.at === at;
      // A copy, so that an edit that changes nothing still gets a step of its own.
      const after = reusable ? known.after : { ...replay(view, { ...edit, at }) };
      steps.set(view, { key: edit.key, at, after });
      view = after;
    }
    return passTime(view, now);
  };
}
