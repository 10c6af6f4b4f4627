import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { sampleFamily } from '@test/sampleFamily';
import { testClient } from '@test/testClient';
import { Share } from 'react-native';
import { setActiveClient } from '@/offline/activeClient';
import { JoinScreen } from '@/screens/auth/JoinScreen';
import { InvitationCard } from './InvitationCard';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test.each([
  [undefined, ': http://chores.test/app/join?code=K7M2QX\nOr enter the code K7M2QX'],
  ['https://home.test', ': https://home.test/app/join?code=K7M2QX\nOr enter the code K7M2QX'],
  ['http://localhost:3000', ': enter the code K7M2QX'],
])(
  'with PUBLIC_URL %s, a phone shares only a link that others can open',
  async (publicUrl, way) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const family = sampleFamily();
    const snapshot = { ...family, capabilities: { ...family.capabilities, publicUrl } };
    setActiveClient((await testClient({ snapshot })).client);
    await renderScreen(() => <InvitationCard code="K7M2QX" expiresAt="2026-03-03T14:00:00.000Z" />);
    expect(screen.getByText('Expires in 23 h 0 min')).toBeTruthy();
    await press('Share invitation');
    expect(share.mock.lastCall[0].message).toMatch(/^Join The Parkers/);
    expect(share.mock.lastCall[0].message).toContain(way);
  },
);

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
