import {
  assertAllowed,
  endpoints,
  type Snapshot,
  subscriptionExpired,
  worksWhenExpired,
} from '@chores/core';
import { parseRequest } from '../api/client';
import { type EditName, ruleFor } from '../api/modules';
import type { EditRow } from './outbox';
import { applyEdit, editMoment } from './view/replay';

/** The outbox row for an edit, or the Refusal that the server would give on seeing `view`. */
export function makeEdit(
  view: Snapshot,
  { name, input: given, key, at }: { name: EditName; input: unknown; key: string; at: string },
): Omit<EditRow, 'order'> {
  const rule = ruleFor(name);
  const moment = editMoment(view, key, at);
  assertAllowed(endpoints[name], moment.actor);
  if (view.family.subStatus === 'expired' && !worksWhenExpired(endpoints[name])) {
    throw subscriptionExpired();
  }
  const parsed = parseRequest(name, given);
  const input = rule.pin?.(parsed, view, moment) ?? parsed;
  applyEdit(view, { key, name, input, at });
  return {
    key,
    name,
    input,
    at: moment.now,
    familyId: view.family.id,
    label: rule.describe(input, view),
    subjects: rule.subjects(input, moment),
    state: 'queued',
  };
}
