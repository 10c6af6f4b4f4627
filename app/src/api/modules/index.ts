import type { EditRule } from '../edits';
import { alertEdits } from './alerts';
import { caregiverEdits } from './caregivers';
import { childEdits } from './children';
import { dayOffEdits } from './daysOff';
import { familyEdits } from './family';
import { instanceEdits } from './instances';
import { lessonEdits } from './lessons';
import { locationEdits } from './location';
import { pointEdits } from './points';
import { rewardEdits } from './rewards';
import { sosEdits } from './sos';
import { taskEdits } from './tasks';

const rules = {
  ...alertEdits,
  ...caregiverEdits,
  ...childEdits,
  ...dayOffEdits,
  ...familyEdits,
  ...instanceEdits,
  ...lessonEdits,
  ...locationEdits,
  ...pointEdits,
  ...rewardEdits,
  ...sosEdits,
  ...taskEdits,
};

/** The endpoints whose writes can be queued. */
export type EditName = keyof typeof rules;

export const EDIT_NAMES: readonly string[] = Object.keys(rules);

export const isEditName = (name: unknown): name is EditName =>
  typeof name === 'string' && EDIT_NAMES.includes(name);

/** The caller vouches that the input was parsed with the same endpoint's schema. */
export const ruleFor = (name: EditName) => rules[name] as EditRule<unknown, unknown>;
