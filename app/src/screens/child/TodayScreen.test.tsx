import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithData } from '@test/renderWithData';
import { IDS, sampleFamily, seenBy } from '@test/sampleFamily';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { UiProvider } from '@/providers/UiProvider';
import { TodayScreen } from './TodayScreen';

// Notifications need native code as soon as they are imported.
jest.mock('@/hooks/usePushes', () => ({
  useNotificationPermission: () => ({ permission: 'granted' }),
}));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a tick made offline keeps its note, and shows as pending', async () => {
  const { queued } = await renderWithData(
    <UiProvider>
      <SyncBanner />
      <TodayScreen />
    </UiProvider>,
    { snapshot: seenBy(sampleFamily(), IDS.mia), offline: true },
  );
  await screen.findByText('1 task to go.');

  await press('Tick off Read for 20 minutes');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Two chapters');
  await press('I did it');

  expect(await screen.findByText('All done for today!')).toBeTruthy();
  expect(screen.getByText('Pending')).toBeTruthy();
  expect(screen.getByText('Offline – will send when connected')).toBeTruthy();
  expect(queued()).toMatchObject([
    { name: 'tickInstance', input: { body: { note: 'Two chapters' } } },
  ]);
});
