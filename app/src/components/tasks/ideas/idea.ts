import type { Category } from '@chores/core';

export type Suggestion = readonly [title: string, points: number, weekdays: number[]];
export type Suggestions = Record<Category, Suggestion[]>;

export const DAILY = [1, 2, 3, 4, 5, 6, 7];
export const SCHOOL_DAYS = [1, 2, 3, 4, 5];
export const SCHOOL_NIGHTS = [1, 2, 3, 4, 7];
export const WEEKENDS = [6, 7];
export const MON_WED_FRI = [1, 3, 5];
export const TUE_THU = [2, 4];
export const WEDNESDAY = [3];
export const FRIDAY = [5];
export const SATURDAY = [6];
export const SUNDAY = [7];
