import { LIMITS, shortened } from '@chores/core';
import { renderScreen } from '@test/renderScreen';
import { IDS, NOW, sampleFamily, seenBy } from '@test/renderWithData';
import { testClient } from '@test/testClient';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { PagedList } from '@/components/common/PagedList';
import { DayRing } from '@/components/chores/DayRing';
import { Picker } from '@/components/form/Picker';
import { setActiveClient } from '@/offline/activeClient';
import { newIdeasFor } from '@/utils/taskIdeas';
import { StoreScreen } from './child/StoreScreen';
import { LessonEditorScreen } from './parent/LessonEditorScreen';
import { RewardEditorScreen } from './parent/RewardEditorScreen';
import { InviteScreen } from './settings/InviteScreen';

async function open(component, setup, params?) {
  const app = await testClient(setup);
  const { queries } = setActiveClient(app.client);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queries}>{children}</QueryClientProvider>
  );
  await renderScreen(component, { params, wrapper });
  return app;
}

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const picker = (label) =>
  screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.label === label).props;
const pick = (label, time) => act(async () => picker(label).onChange(time));

const ideaOf = (text, more = {}) => ({
  id: randomUUID(),
  childId: IDS.mia,
  text,
  status: 'new',
  at: NOW,
  decidedBy: null,
  decidedAt: null,
  ...more,
});

test('a lesson keeps its length when it moves, and its overlap goes with the day', async () => {
  const maths = { childId: IDS.mia, weekday: 1, subject: 'Maths', start: '08:00', end: '08:45' };
  const snapshot = { ...sampleFamily(), lessons: [{ ...maths, id: randomUUID() }] };
  const { queued } = await open(LessonEditorScreen, { snapshot }, { childId: IDS.mia });
  await pick('End', '09:45');
  for (const start of [null, '23:30', '08:30']) await pick('Start', start);
  expect(picker('End').value).toBe('09:30');

  await act(async () => fireEvent.changeText(screen.getByLabelText('Subject'), 'Art'));
  await press('Save');
  expect(screen.getByText('This overlaps “Maths”.')).toBeOnTheScreen();
  await press('Tue', 'radio');
  expect(screen.queryByText('This overlaps “Maths”.')).toBeNull();
  await press('Save');
  expect(queued()[0].input.body).toMatchObject({ weekday: 2, start: '08:30', end: '09:30' });
});

test('a long idea opens with a name that can be saved', async () => {
  const idea = ideaOf('A whole day at the water park with Leo and Grandma, and chips');
  const snapshot = { ...sampleFamily(), proposals: [idea] };
  await open(RewardEditorScreen, { snapshot }, { proposalId: idea.id });
  expect(screen.getByDisplayValue('A whole day at the water park with Leo')).toBeOnTheScreen();
  expect(shortened('👨‍👩‍👧'.repeat(41), 40)).toBe('👨‍👩‍👧'.repeat(40));
});

test('words in any script tell a task from an idea, and decoration does not', () => {
  const family = sampleFamily();
  const [child] = family.children;
  const ideasBeside = (title) => {
    const tasks = [{ ...family.tasks[0], title, childIds: [child.id] }];
    return newIdeasFor({ ...family, tasks }, child).map((idea) => idea.title);
  };
  const [idea] = ideasBeside('Nothing');
  for (const word of ['по-русски', '中文', 'हिंदी']) {
    expect(ideasBeside(`${idea} ${word}`)).toContain(idea);
  }
  expect(ideasBeside(`${idea.toUpperCase()}! 🛏️`)).not.toContain(idea);
});

test('a child’s requests go on past those that the device holds', async () => {
  const proposals = Array.from({ length: LIMITS.pageSize + 5 }, (_, n) =>
    ideaOf(`Idea ${n}`, { status: 'declined', decidedBy: IDS.sam, decidedAt: NOW }),
  );
  const [first, rest] = [proposals.slice(0, LIMITS.pageSize), proposals.slice(LIMITS.pageSize)];
  const listProposals = ({ query }) =>
    query?.cursor ? { items: rest, next: null } : { items: first, next: '50' };
  const snapshot = { ...seenBy(sampleFamily(), IDS.mia), redemptions: [], proposals: first };
  await open(StoreScreen, { snapshot, answers: { listProposals } });
  await act(async () => fireEvent.press(screen.getByText('My requests')));
  const list = () => screen.UNSAFE_getByType(PagedList).props;
  await act(async () => list().onEndReached());
  await waitFor(() => expect(list().items).toHaveLength(proposals.length));
});

describe('Invite caregiver', () => {
  const invitationOf = (code) => ({
    id: randomUUID(),
    code,
    createdBy: code ? IDS.sam : IDS.alex,
    expiresAt: '2026-03-03T14:00:00.000Z',
  });
  async function visit(items) {
    const createPairingCode = jest.fn(() => {
      items.unshift(invitationOf('NEW234'));
      return items[0];
    });
    await open(InviteScreen, {
      answers: { createPairingCode, listInvitations: () => ({ items }) },
    });
    await screen.findByText('Share invitation');
    return createPairingCode;
  }

  test('shows one’s own live code again, and makes another only when asked', async () => {
    const made = await visit([invitationOf('K7M2QX')]);
    expect(made).not.toHaveBeenCalled();
    await press('Invite somebody else');
    await screen.findByText('Share invitation');
    expect(made).toHaveBeenCalledTimes(1);
  });

  test('makes a code when the live ones are other people’s', async () => {
    expect(await visit([invitationOf(null)])).toHaveBeenCalledTimes(1);
  });
});

test('large words are scaled to fit inside a ring, and others are left alone', async () => {
  const progress = { done: 1, waiting: 0, due: 3 };
  await renderScreen(() => <DayRing progress={progress} color="#1CB0F6" size={90} />);
  const words = () => screen.getByTestId('ring-words');
  for (const [width, height, scale] of [
    [40, 30, 1],
    [112, 84, 0.5],
  ]) {
    fireEvent(words(), 'layout', { nativeEvent: { layout: { width, height } } });
    expect(words()).toHaveStyle({ transform: [{ scale }] });
  }
});
