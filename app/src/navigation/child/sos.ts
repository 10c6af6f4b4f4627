import type { ChildStage, RouteEntry } from '../types';

export type ChildSosParams = Record<never, never>;

export const childSosRoutes: RouteEntry<ChildSosParams, ChildStage>[] = [];
