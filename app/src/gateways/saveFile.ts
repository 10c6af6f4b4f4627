import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type TextFile } from './saveFileTypes';

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
