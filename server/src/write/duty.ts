import type { FamilyRow } from '../db/schema';
import type { Change } from './change';

/** Something that happens to a family when its time comes, whether or not anybody asks. */
export interface Duty {
  dueAt(family: Omit<FamilyRow, 'nextWorkAt'>): string | null;
  /** Runs as of `dueAt`, and must move `dueAt` on. */
  run(change: Change): Promise<void> | void;
}
