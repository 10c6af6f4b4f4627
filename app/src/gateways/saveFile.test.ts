import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteSharedFiles, saveFile } from './saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a shared file stays for the app that takes it, until the next launch', async () => {
  await deleteSharedFiles();
  await saveFile({ name: 'Mia.csv', mimeType: 'text/csv', text: 'Make bed' });
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe('Make bed');
  await deleteSharedFiles();
  expect(new File(uri).exists).toBe(false);
});
