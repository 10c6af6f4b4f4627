import type { List } from '../change/draft';
import type { Role } from '../common/rights';
import { NO_POSITION } from '../sos/schemas';

/** A role sees a list whole, or only its `own` records, and `masked` in place of some fields. */
export interface Sight {
  of: 'all' | 'own';
  masked?: Record<string, null>;
}

const ALL: Sight = { of: 'all' };
const OWN: Sight = { of: 'own' };

const CAREGIVER: Record<List, Sight> = {
  caregivers: ALL,
  children: ALL,
  tasks: ALL,
  instances: ALL,
  daysOff: ALL,
  days: ALL,
  entries: ALL,
  badges: ALL,
  rewards: ALL,
  redemptions: ALL,
  proposals: ALL,
  piggyBanks: ALL,
  lessons: ALL,
  zones: ALL,
  sosEvents: ALL,
  alerts: ALL,
};

/** All that each role may see, in a snapshot or a difference. What is not listed is hidden. */
const SIGHT: Record<Role, Partial<Record<List, Sight>>> = {
  owner: CAREGIVER,
  caregiver: CAREGIVER,
  child: {
    caregivers: { ...ALL, masked: { receiptStatus: null } },
    children: OWN,
    tasks: OWN,
    instances: OWN,
    daysOff: OWN,
    days: OWN,
    entries: OWN,
    badges: OWN,
    rewards: ALL,
    redemptions: OWN,
    proposals: OWN,
    piggyBanks: OWN,
    lessons: OWN,
    sosEvents: { ...OWN, masked: NO_POSITION },
  },
};

export const sightOf = (role: Role, list: List): Sight | undefined => SIGHT[role][list];

/** The children whose own a record is. */
export function ownersOf(list: List, record: object): string[] {
  const { id, childId, childIds } = record as { id: string; childId?: string; childIds?: string[] };
  return list === 'children' ? [id] : (childIds ?? (childId ? [childId] : []));
}
