import type { ComponentType } from 'react';
import type { IconName } from '@/constants/types';

export interface RouteEntry<Stage = string, Name = string> {
  name: Name;
  /** Unique and not empty, such as `approvals/:instanceId`. Other params go in the query. */
  path: string;
  /** For the browser's tab, the tab bar, and the header while the screen loads. */
  title: string;
  component: ComponentType;
  /** Where the screen exists. The default is the stage that has the tabs. */
  stages?: Stage[];
  tab?: {
    /** A filled icon that also has an outline form. */
    icon: FilledIcon;
    order: number;
    /** A hook that gives the number on the tab's badge. */
    useBadge?: () => number;
  };
}

type FilledIcon<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;
