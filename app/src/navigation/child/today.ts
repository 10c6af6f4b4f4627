import type { ChildStage, RouteEntry } from '../types';

export type ChildTodayParams = Record<never, never>;

export const childTodayRoutes: RouteEntry<ChildTodayParams, ChildStage>[] = [];
