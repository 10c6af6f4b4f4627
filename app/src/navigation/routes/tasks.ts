import { TaskEditorScreen } from '@/screens/parent/TaskEditorScreen';
import { TasksScreen } from '@/screens/tabs/TasksScreen';
import type { RouteEntry } from '../types';

export type TasksParams = {
  Tasks: undefined;
  TaskEditor: { taskId?: string } | undefined;
  TaskIdeas: { childId?: string } | undefined;
};

export const tasksRoutes: RouteEntry<TasksParams>[] = [
  {
    name: 'Tasks',
    path: 'tasks',
    title: 'Tasks',
    component: TasksScreen,
    tab: { icon: 'checkbox', order: 2 },
  },
  { name: 'TaskEditor', path: 'tasks/edit', title: 'Task', component: TaskEditorScreen },
];
