import {
  childView,
  passTime,
  plusDays,
  standInSource,
  weekFigures,
  weeklyReport,
  withView,
} from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderScreen } from '@test/renderScreen';
import { after, IDS, instanceOf, renderWithData, sampleFamily } from '@test/renderWithData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { saveFile } from '@/gateways/saveFile';
import { sharePdf } from '@/gateways/sharePdf';
import { changeInWords, headlineOf } from '@/utils/report';
import { reportCsv } from '@/utils/reportCsv';
import { FamilyReportScreen } from './FamilyReportScreen';
import { ReportScreen } from './ReportScreen';

jest.mock('@/gateways/saveFile', () => ({ saveFile: jest.fn() }));
jest.mock('@/gateways/sharePdf', () => ({ PDF_ACTION: 'PDF', sharePdf: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const MONDAY = '2026-03-02';
const dayAt = (count) => `${plusDays(MONDAY, count)}T15:00:00.000Z`;
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const rowsOf = (csv) => parse(csv, { header: true, dynamicTyping: true }).data;

function sourceOf(view, week, childId = IDS.mia) {
  const child = { ...childView(view, childId), partialUntil: null };
  return withView(standInSource(child, week, undefined), child);
}
const reportOf = (view, week) => weeklyReport(sourceOf(view, week), view.offsets);

function subscribed() {
  const view = sampleFamily();
  return { ...view, family: { ...view.family, subStatus: 'active' } };
}

async function open(component, snapshot, { week = MONDAY, now = dayAt(0) } = {}) {
  const getReport = ({ id, query }) => {
    const source = sourceOf(snapshot, query.week, id);
    return { ...weekFigures(source, snapshot.offsets), source };
  };
  const data = await renderWithData(<></>, { snapshot, now, answers: { getReport } });
  const wrapper = (props) => <QueryClientProvider client={data.client.queries} {...props} />;
  await renderScreen(component, { wrapper, params: { week } });
  return data;
}

async function sharedFiles() {
  for (const format of [/^Spreadsheet/, /^PDF/]) {
    await press('Share');
    await press(format);
  }
  return {
    rows: rowsOf(jest.mocked(saveFile).mock.lastCall[0].text),
    html: jest.mocked(sharePdf).mock.lastCall[0].html,
  };
}

/** "Pack", worth 7 points, is approved on the first Monday. */
function withEarlyWork(view, dueDate) {
  const task = { id: IDS.family, title: 'Pack', category: 'chore', points: 7, type: 'once' };
  const added = after(view, 'createTask', { body: { ...task, dueDate, childIds: [IDS.mia] } });
  const { id } = instanceOf(added, task.id, IDS.mia, dueDate);
  return after(added, 'tickInstance', { id, body: {} });
}

test('an unsent bonus, and a goal bought since the report was stored, are on screen and in both files', async () => {
  const id = IDS.mia;
  let view = after(subscribed(), 'adjustPoints', { id, body: { delta: 59, note: 'Birthday' } });
  const { server, serverHas, client } = await open(ReportScreen, view);
  delete server.answers.getReport;
  view = after(view, 'setGoal', { id, body: { goalName: 'Kite', target: 30 } });
  view = after(view, 'depositPoints', { id, body: { points: 30 } });
  await serverHas(after(view, 'buyGoal', { id, body: {} }));
  server.offline = true;
  await act(() => client.edit('adjustPoints', { id, body: { delta: 50, note: 'Bonus' } }));

  expect(screen.getByTestId('report-closing')).toHaveTextContent(/79$/);
  expect(screen.getByText('Kite')).toBeTruthy();
  const { rows, html } = await sharedFiles();
  expect(rows).toContainEqual(expect.objectContaining({ Name: 'Kite', Points: -30 }));
  expect(rows.slice(-2)).toMatchObject([{ Name: 'Bonus', Balance: 79 }, { Balance: 79 }]);
  expect(html).toContain('<span>Closing balance</span><span>79</span>');
  expect(html).toContain('Kite');
});

test('work approved early has one name, and a count opens as many rows as it says', async () => {
  let view = withEarlyWork(subscribed(), '2026-03-06');
  view = after(view, 'excuseInstance', { id: instanceOf(view, IDS.read, IDS.mia).id });
  await open(ReportScreen, view);
  const { rows } = await sharedFiles();

  expect(rows).toContainEqual(expect.objectContaining({ Name: 'Pack', Status: 'Approved early' }));
  await press('Pack: Approved early. Friday Approved early');
  expect(screen.getByTestId('instance-row')).toHaveTextContent(/Approved early/);
  await press('Close');
  expect(screen.getByTestId('report-done')).toHaveTextContent('0 of 1');
  for (const figure of [/Tasks done so far/, /^Chore: 0 of 1/]) {
    await press(figure);
    expect(screen.getAllByTestId('instance-row')).toHaveLength(1);
    await press('Close');
  }
});

test.each([
  ['2026-03-06', 0],
  ['2026-03-06', 5],
  ['2026-03-11', 0],
  ['2026-03-11', 10],
])('with work for %s approved early, the spreadsheet adds up %i days later', (dueDate, days) => {
  const view = passTime(withEarlyWork(subscribed(), dueDate), dayAt(days));
  for (const week of days < 7 ? [MONDAY] : [MONDAY, plusDays(MONDAY, 7)]) {
    const rows = rowsOf(reportCsv(reportOf(view, week), String));
    expect(rows.slice(-2).map(({ Balance }) => Balance)).toEqual([7, 7]);
  }
});

test('neither streak nor badges are called down while waiting work can still keep them up', () => {
  let view = after(subscribed(), 'approveInstance', {
    id: instanceOf(subscribed(), IDS.makeBed, IDS.mia).id,
    body: {},
  });
  view = after(view, 'deleteTask', { id: IDS.read });
  const bed = () => ({ id: instanceOf(view, IDS.makeBed, IDS.mia).id, body: {} });
  const changeOf = (name) => headlineOf(name, reportOf(view, plusDays(MONDAY, 7))).change;
  const streak = () => changeInWords(changeOf('streak'));

  const at = dayAt(7);

  view = passTime(view, at);
  view = after(view, 'tickInstance', bed(), { by: IDS.mia, at });
  expect(streak()).toBe('Can still match 1');
  expect(changeOf('badges')).toBeNull();
  view = after(view, 'rejectInstance', { ...bed(), body: { reason: 'No' } }, { at });
  view = after(view, 'excuseInstance', { id: bed().id }, { at });
  expect(streak()).toBe('Down from 1');
  expect(changeInWords(changeOf('badges'))).toBe('Down from 1');
});

test('work approved after months of waiting is in this week’s opening balance', () => {
  const view = passTime(subscribed(), dayAt(70));
  const stored = {
    ...sourceOf(view, view.today),
    history: {},
    before: { streakDays: 0, closing: 0 },
  };
  const { id } = instanceOf(view, IDS.makeBed, IDS.mia, MONDAY);
  const approved = after(view, 'approveInstance', { id, body: {} }, { at: dayAt(70) });
  const { points } = weeklyReport(withView(stored, childView(approved, IDS.mia)), view.offsets);
  expect(points).toMatchObject({ opening: 10, earned: 0, closing: 10 });
});

test('the family’s week says that it is not final, and its lists name each day', async () => {
  let view = passTime(subscribed(), dayAt(7));
  const sunday = instanceOf(view, IDS.makeBed, IDS.leo, '2026-03-08');
  view = after(view, 'excuseInstance', { id: sunday.id }, { at: dayAt(7) });
  await open(FamilyReportScreen, view, { now: dayAt(7) });

  await press(/0 of 20 done/);
  expect(screen.getAllByTestId('instance-row')).toHaveLength(20);
  expect(screen.getAllByText('Tue 3 Mar')).toHaveLength(3);
  await press('Close');
  expect(screen.getByText('Not final')).toBeTruthy();
  await press('Review');
  expect(screen.getByTestId('instance-row')).toHaveTextContent(/Mon 2 Mar/);
  await press('Approve Make bed');
  await press('Close');
  expect(screen.queryByText('Not final')).toBeNull();
});
