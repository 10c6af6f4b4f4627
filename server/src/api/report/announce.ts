import type { Duty } from '../../write/duty';

export const announceReport: Duty = { dueAt: () => null, run() {} };
