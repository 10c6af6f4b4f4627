import { TaskEditorScreen } from '@/screens/parent/TaskEditorScreen';
import { TaskIdeasScreen } from '@/screens/parent/TaskIdeasScreen';
import { TasksScreen } from '@/screens/tabs/TasksScreen';
import type { RouteEntry } from '../types';

export type TasksParams = {
  Tasks: undefined;
  /** With none of these the editor starts blank. `idea` is the title of one of the child's ideas. */
  TaskEditor: { taskId?: string; copyOf?: string; idea?: string; type?: string } | undefined;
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
  { name: 'TaskIdeas', path: 'tasks/ideas', title: 'Task ideas', component: TaskIdeasScreen },
];
