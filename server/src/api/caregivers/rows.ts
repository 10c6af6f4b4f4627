import { found } from '@chores/core';
import { type CaregiverRow, caregivers } from '../../db/schema';
import type { Change } from '../../write/change';

export const caregiverIn = (change: Change, id: string): CaregiverRow =>
  found(
    change.caregivers.find((one) => one.id === id),
    'caregiver',
  );

export function saveCaregiver(change: Change, row: CaregiverRow, fields: Partial<CaregiverRow>) {
  change.batch.upsert(caregivers, Object.assign(row, fields));
}
