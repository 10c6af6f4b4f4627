import {
  ageOf,
  category,
  type Child,
  comparable,
  isPast,
  type Snapshot,
  type TaskFields,
} from '@chores/core';
import { AGES_13_UP, AGES_3_TO_5, AGES_6_TO_8, AGES_9_TO_12 } from '@/constants/taskIdeas';

export type Idea = Pick<TaskFields, 'title' | 'category' | 'points' | 'weekdays'>;

const OLDEST = { upTo: Infinity, label: '13+', suggestions: AGES_13_UP };
const AGE_BANDS = [
  { upTo: 5, label: '3–5', suggestions: AGES_3_TO_5 },
  { upTo: 8, label: '6–8', suggestions: AGES_6_TO_8 },
  { upTo: 12, label: '9–12', suggestions: AGES_9_TO_12 },
];

/** A child under three gets the youngest band. */
export const ageBandOf = (child: Child, today: string) =>
  AGE_BANDS.find(({ upTo }) => ageOf(child, today) <= upTo) ?? OLDEST;

export function ideasByAge(child: Child, today: string): Idea[] {
  const { suggestions } = ageBandOf(child, today);
  return category.options.flatMap((kind) =>
    suggestions[kind].map(([title, points, weekdays]) => ({
      title,
      category: kind,
      points,
      weekdays,
    })),
  );
}

/** A one-time task whose date has passed is no longer one of them. */
export const currentTasksOf = ({ tasks, today }: Snapshot, childId: string) =>
  tasks.filter((task) => task.childIds.includes(childId) && !isPast(task, today));

const FILLERS = new Set(['', 'a', 'an', 'the', 'my', 'your', 'his', 'her', 'their', 'our']);

/** The same for "Make your bed", "make the bed!" and "Make bed 🛏️". */
const gistOf = (title: string): string =>
  comparable(title)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => !FILLERS.has(word))
    .join(' ');

export function newIdeasFor(family: Snapshot, child: Child): Idea[] {
  const taken = new Set(currentTasksOf(family, child.id).map(({ title }) => gistOf(title)));
  return ideasByAge(child, family.today).filter(({ title }) => !taken.has(gistOf(title)));
}
