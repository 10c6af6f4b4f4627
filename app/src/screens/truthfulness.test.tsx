import { alertId, conflict, LIMITS, refused } from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderScreen } from '@test/renderScreen';
import { after, IDS, NOW, renderWithData, sampleFamily } from '@test/renderWithData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { followData } from '@/providers/DataProvider';
import { confirm } from '@/stores/sheetStore';
import { showError, showNews, toast } from '@/stores/toastStore';
import { CareAppScreen } from './parent/CareAppScreen';
import { GoalEditorScreen } from './parent/GoalEditorScreen';
import { PiggyBankScreen } from './parent/PiggyBankScreen';
import { RewardEditorScreen } from './parent/RewardEditorScreen';
import { TaskEditorScreen } from './parent/TaskEditorScreen';
import { SubscriptionScreen } from './settings/SubscriptionScreen';
import { HomeScreen } from './tabs/HomeScreen';
import { RewardsScreen } from './tabs/RewardsScreen';

const rewardId = '00000000-0000-4000-8000-a00000000000';
/** The last of that name, which is the one in a sheet. */
async function press(name) {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}
async function type(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
const kite = ['setGoal', { id: IDS.mia, body: { goalName: 'Kite', target: 30 } }];

/** Mia has 50 points and a goal of 30. An ice cream costs 20. */
const family = () =>
  [
    ['adjustPoints', { id: IDS.mia, body: { delta: 50, note: 'Gift' } }],
    ['createReward', { body: { id: rewardId, name: 'Ice cream', cost: 20 } }],
    kite,
  ].reduce((view, [name, input]) => after(view, name, input), sampleFamily());

async function open(component, { params = { childId: IDS.mia }, ...setup } = {}) {
  const data = await renderWithData(<></>, { snapshot: family(), ...setup });
  followData(data.client);
  const wrapper = (props) => <QueryClientProvider client={data.client.queries} {...props} />;
  const show = () => renderScreen(component, { params, wrapper });
  await show();
  const alexDoes = (name, input) =>
    data.serverHas(after(data.server.snapshot, name, input, { by: IDS.alex }));
  return { ...data, show, alexDoes };
}

describe('an action is about what was on screen', () => {
  const steps = {
    'clearing it': [PiggyBankScreen, () => press(/^Clear goal/), () => press('Clear goal')],
    'a deposit': [
      PiggyBankScreen,
      () => press('Save points').then(() => type('Points', '5')),
      () => press('Put in piggy bank'),
    ],
    'a new target': [GoalEditorScreen, () => type('Target in points', '10'), () => press('Save')],
    'a new name and target': [
      GoalEditorScreen,
      () => type('Target in points', '10').then(() => type('Saving for', 'Big kite')),
      () => press('Save'),
    ],
  };
  test.each(Object.entries(steps))('a replaced goal is spared %s', async (_, step) => {
    const [component, begin, finish] = step;
    const { alexDoes, queued } = await open(component);
    await begin();
    await alexDoes('setGoal', { id: IDS.mia, body: { goalName: 'Bike', target: 30 } });
    await finish();
    expect(screen.getByText(/^The goal has changed. It is now “Bike”/)).toBeOnTheScreen();
    expect(queued()).toEqual([]);
  });

  test('a reward that is renamed during the confirmation is not bought', async () => {
    const { alexDoes, queued } = await open(RewardsScreen);
    await press('Redeem Ice cream for Mia');
    await alexDoes('updateReward', { id: rewardId, body: { name: 'Socks' } });
    await press('Spend 20 points');
    expect(screen.getByText(/has been changed to “Socks”/)).toBeOnTheScreen();
    expect(queued()).toEqual([]);
  });

  test('a care link is never replaced unasked, and a replaced code leaves the screen', async () => {
    const link = { linkId: 'theirs', state: 'connected', serverUrl: 'https://chores.example.com' };
    const createCareLink = jest.fn(() => {
      Object.assign(link, { linkId: 'mine', state: 'waiting' });
      return { linkId: 'mine', secret: 'abc123', traccarUrl: 'a://b', ownTracksUrl: 'c://d' };
    });
    const answers = { getCareLink: () => ({ ...link }), createCareLink };
    const { server, client } = await open(CareAppScreen, { answers, offline: true });
    server.offline = false;
    await press('Make set-up code');
    expect(createCareLink).not.toHaveBeenCalled();
    await press('Make new code');
    expect(createCareLink.mock.calls).toMatchObject([[{ query: { shownAs: 'theirs' } }]]);
    expect(screen.queryByRole('button', { name: 'Make set-up code' })).toBeNull();

    link.linkId = 'another';
    await act(() => client.queries.invalidateQueries());
    expect(screen.getByText(/^The code that you made no longer works/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make set-up code' })).toBeOnTheScreen();
  });

  test('a purchase that failed is not made when the screen opens again', async () => {
    const verifySubscription = jest.fn();
    const setup = { offline: true, answers: { verifySubscription } };
    const { server, show } = await open(SubscriptionScreen, setup);
    await press('Subscribe');
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    screen.unmount();
    server.offline = false;
    await show();
    expect(verifySubscription).not.toHaveBeenCalled();
  });

  test('a question and a toast go when their reader is signed out', async () => {
    const { client } = await open(() => null);
    let answer;
    await act(async () => {
      toast({ message: 'Approved for Mia' });
      answer = confirm({ title: 'Pay Mia?', confirmLabel: 'Pay' });
    });
    await act(() => client.signOut());
    expect(await answer).toBe(false);
    expect(screen.queryByText(/Mia/)).toBeNull();
  });

  test('a task form lets go of a child who is deleted', async () => {
    const { view, serverHas, queued } = await open(TaskEditorScreen, { params: { type: 'once' } });
    await type('Title', 'Sweep');
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Everyone' })));
    const children = view().children.filter(({ id }) => id !== IDS.leo);
    await serverHas({ ...view(), children, version: 99 });
    await press('Save');
    expect(queued()).toMatchObject([{ input: { body: { childIds: [IDS.mia] } } }]);
  });
});

describe('a message says what happened', () => {
  test('keeping the other’s name is not called saving one’s own', async () => {
    const { alexDoes, queued } = await open(RewardEditorScreen, { params: { rewardId } });
    await type('Name', 'Sorbet');
    await type('Cost in points', '25');
    await alexDoes('updateReward', { id: rewardId, body: { name: 'Gelato' } });
    await press('Save');
    await press(/Gelato/);
    expect(screen.getByTestId('toast')).toHaveTextContent(
      /Their version stays. Your other changes are saved.$/,
    );
    expect(queued()).toMatchObject([{ input: { body: { cost: 25 } } }]);
  });

  test('a reward that was deleted meanwhile says so, and Save adds it again', async () => {
    const { alexDoes, view } = await open(RewardEditorScreen, { params: { rewardId } });
    await alexDoes('deleteReward', { id: rewardId });
    expect(screen.getByText('This reward was deleted. Save adds it again.')).toBeOnTheScreen();
    await press('Save');
    expect(screen.getByText('“Ice cream” is in the store')).toBeOnTheScreen();
    expect(view().rewards).toMatchObject([{ name: 'Ice cream' }]);
  });

  test('a refusal takes back only its own toast, and news and an Undo show side by side', async () => {
    const no = () => Promise.reject(conflict('goal_changed', 'No.'));
    const setup = { offline: true, answers: { clearGoal: no } };
    const { client, server, refused: refusals } = await open(PiggyBankScreen, setup);
    const refuse = async (count) => {
      server.offline = false;
      await act(async () => client.wake());
      await act(() => client.refresh());
      expect(refusals()).toHaveLength(count);
      server.offline = true;
    };
    const clear = () => press(/^Clear goal/).then(() => press('Clear goal'));
    await clear();
    expect(screen.getByText('Goal cleared')).toBeOnTheScreen();
    await refuse(1);
    expect(screen.queryByText('Goal cleared')).toBeNull();

    await clear();
    await act(async () => {
      toast({ message: 'Approved', action: { label: 'Undo', onPress() {} } });
      showNews({ message: 'Mia left School' });
      showError(refused('no', 'Not enough points'));
    });
    await refuse(2);
    expect(screen.getByTestId('toast')).toHaveTextContent(
      /Mia left School.*ApprovedUndo.*Not enough points/,
    );
  });

  test('a full page of unread alerts may not be all of them', async () => {
    const alerts = Array.from({ length: LIMITS.pageSize }, (_, seq) => ({
      id: alertId('zone_exit', String(seq)),
      seq,
      familyId: IDS.family,
      type: 'zone_exit',
      title: 'Mia left School',
      body: '',
      childId: IDS.mia,
      refId: rewardId,
      at: NOW,
      undecided: false,
      read: false,
    }));
    await open(HomeScreen, { snapshot: { ...family(), alerts } });
    expect(screen.getByRole('button', { name: 'Alerts, 50 or more new' })).toBeOnTheScreen();
    expect(screen.getByText('50+', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
