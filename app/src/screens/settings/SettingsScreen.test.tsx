import { QueryClientProvider } from '@tanstack/react-query';
import { renderScreen } from '@test/renderScreen';
import { IDS } from '@test/sampleFamily';
import { testClient } from '@test/testClient';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setActiveClient } from '@/offline/activeClient';
import { edit } from '@/stores/family';
import { SettingsScreen } from './SettingsScreen';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('signing out with an unsent edit asks first', async () => {
  const { client } = await testClient({ offline: true });
  setActiveClient(client);
  await edit('updateChild', { id: IDS.mia, body: { name: 'Mila' } });
  await renderScreen(SettingsScreen, {
    wrapper: (props) => <QueryClientProvider client={client.queries} {...props} />,
  });
  expect(screen.getByText('Mila')).toBeTruthy();

  await press('Sign out');
  expect(screen.getByText('Sign out with 1 unsent change?')).toBeTruthy();
  await press('Stay signed in');
  expect(client.session.getState().stage).toBe('family');
});

test.each([
  [{ failure: 'disk_full', lastOn: '2027-01-02' }, /Its disk is full.*from 2 Jan 2027/],
  [{ failure: 'other', lastOn: null }, /look at its log. It has no earlier one/],
])('the owner is told of a failed backup: %j', async (status, text) => {
  const { client } = await testClient({
    answers: { getBackupStatus: () => ({ automatic: true, ...status }) },
  });
  setActiveClient(client);
  await renderScreen(SettingsScreen, {
    wrapper: (props) => <QueryClientProvider client={client.queries} {...props} />,
  });
  expect(await screen.findByText(text)).toBeTruthy();
});
