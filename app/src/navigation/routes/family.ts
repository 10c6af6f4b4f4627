import type { RouteEntry } from '../types';

export type FamilyParams = {
  ChildEditor: { childId?: string } | undefined;
  PairChild: { childId: string };
  Settings: undefined;
};

export const familyRoutes: RouteEntry<FamilyParams>[] = [];
