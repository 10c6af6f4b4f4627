import type { RouteEntry } from '../types';

export type TasksParams = { Tasks: undefined; TaskEditor: { taskId?: string } | undefined };

export const tasksRoutes: RouteEntry<TasksParams>[] = [];
