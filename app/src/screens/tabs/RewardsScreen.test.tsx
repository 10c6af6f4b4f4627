import { act, fireEvent, screen } from '@testing-library/react-native';
import { LIMITS } from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderScreen } from '@test/renderScreen';
import { after, IDS, NOW, renderWithData, sampleFamily, seenBy } from '@test/renderWithData';
import { StoreScreen } from '../child/StoreScreen';
import { LessonEditorScreen } from '../parent/LessonEditorScreen';
import { LessonPlanScreen } from '../parent/LessonPlanScreen';
import { PiggyBankScreen } from '../parent/PiggyBankScreen';
import { RewardHistoryScreen } from '../parent/RewardHistoryScreen';
import { RewardsScreen } from './RewardsScreen';

const idOf = (n) => `00000000-0000-4000-8000-a${String(n).padStart(11, '0')}`;
const rewardId = idOf(0);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Mia has 50 points, a goal of 30 and Maths on Monday. Two ice creams cost 20 each. */
const family = () =>
  [
    ['adjustPoints', { id: IDS.mia, body: { delta: 50, note: 'Gift' } }],
    ['createReward', { body: { id: rewardId, name: 'Ice cream', cost: 20, stock: 2 } }],
    ['setGoal', { id: IDS.mia, body: { goalName: 'Kite', target: 30 } }],
    [
      'createLesson',
      { body: { childId: IDS.mia, weekday: 1, subject: 'Maths', start: '08:00', end: '08:45' } },
    ],
  ].reduce((view, [name, input]) => after(view, name, input), sampleFamily());

async function open(component, { snapshot = family(), answers, ...options } = {}) {
  const data = await renderWithData(<></>, { snapshot, answers, offline: !answers });
  const wrapper = (props) => <QueryClientProvider client={data.client.queries} {...props} />;
  await renderScreen(component, { params: { childId: IDS.mia }, wrapper, ...options });
  return data;
}

test('a child’s offline request takes points and stock, and names the cost it saw', async () => {
  const { queued } = await open(StoreScreen, { snapshot: seenBy(family(), IDS.mia) });
  await press('Get Ice cream');
  await press('Spend 20 points');

  expect(screen.getByTestId('to-spend')).toHaveTextContent('30');
  expect(screen.getByText('1 left')).toBeOnTheScreen();
  expect(queued()).toMatchObject([{ input: { body: { rewardId, maxCost: 20 } } }]);
});

test('declining offline gives back the points and the item', async () => {
  const snapshot = after(family(), 'redeemReward', { body: { rewardId, childId: IDS.mia } });
  await open(RewardsScreen, { snapshot });
  await press('Decline: Ice cream for Mia');
  await press('Decline and refund');

  expect(screen.getByTestId('to-spend')).toHaveTextContent('50');
  expect(screen.getByText('2 left')).toBeOnTheScreen();
  expect(screen.queryByText('Requests')).toBeNull();
});

test('a deposit is queued as what the goal lacked, and earns the badge at once', async () => {
  const { queued } = await open(PiggyBankScreen);
  await press('Save points');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Points'), '45'));
  await press('Put in piggy bank');

  expect(queued()).toMatchObject([{ input: { body: { points: 30 } } }]);
  expect(screen.getByText('Earned')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as bought' })).toBeOnTheScreen();
});

test('a new lesson follows the last one of its day', async () => {
  const routes = [
    { name: 'LessonEditor', path: 'lesson', title: 'Lesson', component: LessonEditorScreen },
  ];
  const { queued } = await open(LessonPlanScreen, { routes });
  await press('Add a lesson on Monday');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Subject'), 'Art'));
  await press('Save');

  expect(queued()).toMatchObject([
    { input: { body: { weekday: 1, subject: 'Art', start: '08:45', end: '09:30' } } },
  ]);
});

test('with a full page in the view the history asks for more, and lists nothing twice', async () => {
  const given = (n) => ({
    id: idOf(n),
    childId: IDS.mia,
    rewardId,
    name: `Treat ${n}`,
    cost: 1,
    tookStock: false,
    status: 'handed_over',
    at: NOW,
    decidedBy: IDS.alex,
    decidedAt: NOW,
  });
  const redemptions = Array.from({ length: LIMITS.pageSize }, (_, n) => given(n));
  const listRedemptions = jest.fn(() => ({ items: redemptions, next: null }));
  await open(RewardHistoryScreen, {
    snapshot: { ...family(), redemptions },
    answers: { listRedemptions },
  });

  expect(await screen.findAllByText('Treat 0')).toHaveLength(1);
  expect(listRedemptions).toHaveBeenCalled();
});
