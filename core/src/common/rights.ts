import { z } from 'zod';
import { forbidden } from './refusal';

export const role = z.enum(['owner', 'caregiver', 'child']);
export type Role = z.infer<typeof role>;

export interface Actor {
  id: string;
  role: Role;
}

const MEMBER = ['look', 'tick', 'spend'] as const;
const CAREGIVER = [
  ...MEMBER,
  'decide',
  'edit',
  'movePoints',
  'readReports',
  'readActivity',
  'haveAlerts',
  'seeLocation',
  'editLocation',
  'invite',
  'export',
  'manageSelf',
] as const;

/** All that each role may do. What is not listed is denied. */
const RIGHTS = {
  child: [...MEMBER, 'propose', 'callForHelp'],
  caregiver: CAREGIVER,
  owner: [...CAREGIVER, 'own'],
} as const satisfies Record<Role, readonly string[]>;

export type Right = (typeof RIGHTS)[Role][number];

export const may = (who: Role, right: Right): boolean =>
  (RIGHTS[who] as readonly Right[]).includes(right);

export const holdersOf = (right: Right): Role[] => role.options.filter((who) => may(who, right));

export function assertMay({ role }: Actor, right: Right, what = 'do this'): void {
  if (may(role, right)) return;
  const adult = may('caregiver', right) ? 'a caregiver' : 'the owner of the family';
  throw forbidden(`Only ${may('owner', right) ? adult : 'the child app'} can ${what}.`);
}
