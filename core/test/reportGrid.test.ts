import { expect, test } from 'vitest';
import { byTask } from '../src';

const MONDAY = '2027-01-04';

test('tasks are listed as a person would sort them, numbers, case and accents included', () => {
  const work = ['Page 10', 'Zoo', 'page 5', 'Éclairs'].map((title) => ({
    taskId: title,
    title,
    category: 'chore',
    status: 'open',
    date: MONDAY,
  }));
  const titles = byTask(work, [MONDAY], MONDAY).map(({ title }) => title);
  expect(titles).toEqual(['Éclairs', 'page 5', 'Page 10', 'Zoo']);
});
