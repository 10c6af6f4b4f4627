import { category, comparable, plusDays, taskInput } from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderScreen } from '@test/renderScreen';
import { IDS, renderWithData } from '@test/renderWithData';
import { after, sampleFamily } from '@test/sampleFamily';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activeClient } from '@/offline/activeClient';
import { TasksScreen } from '@/screens/tabs/TasksScreen';
import { ageBandOf, ideasByAge } from '@/utils/taskIdeas';
import { TaskEditorScreen } from './TaskEditorScreen';
import { TaskIdeasScreen } from './TaskIdeasScreen';

const wrapper = ({ children }) => (
  <QueryClientProvider client={activeClient().queries}>{children}</QueryClientProvider>
);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('an edit sends only the changed field, with the value it had', async () => {
  const { queued } = await renderWithData(<></>, { offline: true });
  await renderScreen(TaskEditorScreen, { params: { taskId: IDS.makeBed }, wrapper });

  await act(async () => fireEvent.changeText(screen.getByDisplayValue('Make bed'), 'Make the bed'));
  await press('Save');

  expect(queued().map(({ name, input }) => [name, input])).toEqual([
    [
      'updateTask',
      { id: IDS.makeBed, body: { title: 'Make the bed', was: { title: 'Make bed' } } },
    ],
  ]);
});

test('what was typed can still be saved after somebody deletes the task', async () => {
  const { queued, view, serverHas } = await renderWithData(<></>);
  await renderScreen(TaskEditorScreen, { params: { taskId: IDS.makeBed }, wrapper });
  await act(async () => fireEvent.changeText(screen.getByDisplayValue('Make bed'), 'Air the bed'));
  await serverHas(after(view(), 'deleteTask', { id: IDS.makeBed }, { by: IDS.alex }));

  await screen.findByText('This task was deleted. Save adds it again.');
  await press('Save');
  expect(queued()).toMatchObject([
    { name: 'createTask', input: { body: { title: 'Air the bed' } } },
  ]);
});

test('a missed one-time task moves to tomorrow in two taps, offline', async () => {
  const body = { title: 'Pack', category: 'chore', points: 5, type: 'once', childIds: [IDS.mia] };
  const { today } = sampleFamily();
  const family = after(sampleFamily(), 'createTask', { body: { ...body, dueDate: today } });
  const yesterday = plusDays(today, -1);
  const missed = { date: yesterday, openUntil: yesterday, status: 'missed' };
  const snapshot = {
    ...family,
    tasks: family.tasks.map((one) => (one.dueDate ? { ...one, dueDate: yesterday } : one)),
    instances: family.instances.map((one) => (one.oneTime ? { ...one, ...missed } : one)),
  };
  const { queued } = await renderWithData(<></>, { snapshot, offline: true });
  await renderScreen(TasksScreen, { wrapper });

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'One-time' })));
  await press('Reschedule Pack');
  await press(/^Tomorrow/);
  expect(queued()).toMatchObject([{ input: { body: { dueDate: plusDays(today, 1) } } }]);
  expect(screen.getByText('Coming up')).toBeTruthy();
});

const BED_TITLES = [' MAKE  yóur bed', 'Make the bed!', 'Make bed 🛏️'];

test.each(BED_TITLES)('ideas leave out what this child has as "%s"', async (title) => {
  const family = sampleFamily();
  const [task] = family.tasks;
  const snapshot = {
    ...family,
    children: family.children.map((child) => ({ ...child, birthYear: 2019 })),
    tasks: [
      { ...task, title, childIds: [IDS.mia] },
      { ...task, id: IDS.read, title: 'Set the table', childIds: [IDS.leo] },
    ],
  };
  await renderWithData(<></>, { snapshot, offline: true });
  await renderScreen(TaskIdeasScreen, { params: { childId: IDS.mia } });
  expect(screen.queryByText('Make your bed')).toBeNull();
  expect(screen.getByText('Set the table')).toBeTruthy();
});

test.each([
  [0, 5, '3–5'],
  [6, 8, '6–8'],
  [9, 12, '9–12'],
  [13, 19, '13+'],
])('ages %i to %i have 12 valid, different ideas in each category', (from, to, label) => {
  const { today, children } = sampleFamily();
  const aged = (age) => ({ ...children[0], birthYear: Number(today.slice(0, 4)) - age });
  expect([from, to].map((age) => ageBandOf(aged(age), today).label)).toEqual([label, label]);
  const ideas = ideasByAge(aged(from), today);
  expect(new Set(ideas.map(({ title }) => comparable(title))).size).toBe(ideas.length);
  for (const idea of ideas) taskInput.parse({ ...idea, type: 'recurring', childIds: [IDS.mia] });
  for (const kind of category.options) {
    expect(ideas.filter((idea) => idea.category === kind).length).toBeGreaterThanOrEqual(12);
  }
});
