import type { Child } from '@chores/core';
import { useFamily } from '@/hooks/data';

export const useChild = (childId: string | undefined): Child | undefined =>
  useFamily(({ children }) => children.find(({ id }) => id === childId));
