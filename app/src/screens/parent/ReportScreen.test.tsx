import { childView, standInSource, weekFigures, withView } from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { renderScreen } from '@test/renderScreen';
import { IDS, renderWithData, sampleFamily } from '@test/renderWithData';
import { OfflineReports } from '@/components/report/OfflineReports';
import { FamilyReportScreen } from './FamilyReportScreen';
import { ReportScreen } from './ReportScreen';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => {
    const { File, Paths } = jest.requireActual('expo-file-system');
    const printed = new File(Paths.cache, '1.pdf');
    printed.create();
    return printed;
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function open(component) {
  const data = await renderWithData(<></>, { offline: true });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={data.client.queries}>{children}</QueryClientProvider>
  );
  await renderScreen(component, { wrapper });
  return data;
}

test('approving from a day of the chart updates the report offline, and it shares as a PDF', async () => {
  const { queued } = await open(ReportScreen);
  expect(screen.getByTestId('report-done')).toHaveTextContent('0 of 2');
  await press('Monday: 1 waiting, 1 open');
  await press('Approve Make bed');
  await press('Close');
  expect(queued().map(({ name }) => name)).toEqual(['approveInstance']);
  expect(screen.getByTestId('report-done')).toHaveTextContent('1 of 2');

  await press('Share');
  await act(async () => fireEvent.press(screen.getByText('PDF')));
  expect(jest.mocked(printToFileAsync).mock.calls[0][0]?.html).toContain('1 of 2');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching('/shared/Mia-week-of-2026-03-02.pdf$'),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('the family’s page adds the children up', async () => {
  await open(FamilyReportScreen);
  expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
});

test('two weeks are stored unopened, fetched again only when needed, and go with their child', async () => {
  const family = sampleFamily();
  const getReport = ({ id, query }) => {
    const view = childView(family, id);
    const source = withView(standInSource(view, query.week, undefined)!, view);
    return { ...weekFigures(source, family.offsets), source };
  };
  const { disk, server, serverHas } = await renderWithData(<OfflineReports />, {
    answers: { getReport },
  });
  const stored = (id) => [...disk.rows.keys()].filter((key) => key.includes(`report/${id}`));
  const fetched = () => server.requests.filter(({ name }) => name === 'getReport').length;
  expect([stored(IDS.mia).length, stored(IDS.leo).length, fetched()]).toEqual([2, 2, 4]);

  const children = family.children.filter(({ id }) => id !== IDS.leo);
  await serverHas({ ...family, version: family.version + 1, children });
  expect([stored(IDS.mia).length, stored(IDS.leo).length]).toEqual([2, 0]);
  const before = fetched();
  await serverHas({ ...family, version: family.version + 2, children });
  expect(fetched()).toBe(before);
});
