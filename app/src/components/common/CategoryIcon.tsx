import type { Category } from '@chores/core';
import { IconCircle } from './IconCircle';

/** How each category looks. Ready to be a ChoiceField's options through `Object.values`. */
export const CATEGORY_LOOKS = {
  chore: { value: 'chore', label: 'Chore', icon: 'home', tone: 'chore' },
  learning: { value: 'learning', label: 'Learning', icon: 'book', tone: 'learning' },
  routine: { value: 'routine', label: 'Routine', icon: 'sunny', tone: 'routine' },
} as const;

interface CategoryIconProps {
  category: Category;
  size?: number;
}

export function CategoryIcon({ category, size }: CategoryIconProps) {
  const { icon, tone } = CATEGORY_LOOKS[category];
  return <IconCircle icon={icon} tone={tone} size={size} />;
}
