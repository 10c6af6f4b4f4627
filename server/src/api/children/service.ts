import { type Child, type ChildInput, type ChildPatch, editedChild, newChild } from '@chores/core';
import { dequal } from 'dequal/lite';
import { children } from '../../db/schema';
import type { Change, Write } from '../../write/change';
import { recordActivity } from '../family/activity';

export function saveChild(change: Change, child: Child, fields: Partial<Child>): Child {
  change.batch.upsert(children, Object.assign(child, fields));
  return child;
}

export function createChild(write: Write, input: ChildInput): Child {
  const child = newChild(input, { id: write.family.id, childCount: write.children.length }, write);
  write.batch.insert(children, child);
  recordActivity(write, 'child', 'added a child', [child.id]);
  return child;
}

export function updateChild(write: Write, id: string, patch: ChildPatch): Child {
  const child = write.child(id);
  const edited = editedChild(child, patch, write);
  if (!dequal(edited, child)) recordActivity(write, 'child', 'edited the profile', [id]);
  return saveChild(write, child, edited);
}
