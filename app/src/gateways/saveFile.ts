import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { type FileLabel, safeFileName, type TextFile, type WriteParts } from './saveFileTypes';

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFileInParts({ name, mimeType }: FileLabel, write: WriteParts) {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  await write((text) => file.write(text, { append: true }));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const saveFile = (file: TextFile) => saveFileInParts(file, (append) => append(file.text));
