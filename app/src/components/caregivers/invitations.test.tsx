import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { testClient } from '@test/testClient';
import { Share } from 'react-native';
import { setActiveClient } from '@/offline/activeClient';
import { JoinScreen } from '@/screens/auth/JoinScreen';
import { InvitationCard } from './InvitationCard';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a phone shares the link and the code through its share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  setActiveClient((await testClient()).client);
  await renderScreen(() => <InvitationCard code="K7M2QX" expiresAt="2026-03-03T14:00:00.000Z" />);
  expect(screen.getByText('Expires in 23 h 0 min')).toBeTruthy();
  await press('Share invitation');
  expect(share.mock.calls[0][0].message).toMatch(
    /The Parkers.*http:\/\/chores\.test\/app\/join\?code=K7M2QX\sOr enter the code K7M2QX/,
  );
});

test('a phone switches to the server of a link only when asked to', async () => {
  const { client } = await testClient({ snapshot: null });
  setActiveClient(client);
  await renderScreen(JoinScreen, { params: { code: 'K7M2QX', server: 'https://home.test' } });
  expect(screen.getByText('This invitation is from https://home.test')).toBeTruthy();
  expect(client.session.getState().serverAddress).toBe('http://chores.test');

  await press('Use that server');
  expect(client.session.getState().serverAddress).toBe('https://home.test');
  expect(screen.queryByText(/This invitation is from/)).toBeNull();
});
