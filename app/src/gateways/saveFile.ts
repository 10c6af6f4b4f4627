import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { type FileLabel, safeFileName, type TextFile, type WriteParts } from './saveFileTypes';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** A place for a file that is about to be shared. */
export function fileToShare(name: string): File {
  sharedFolder().create({ idempotent: true });
  return new File(sharedFolder(), safeFileName(name));
}

/** For the next launch, since another app may read a file after the share sheet has closed. */
export async function deleteSharedFiles(): Promise<void> {
  if (sharedFolder().exists) sharedFolder().delete();
}

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFileInParts({ name, mimeType }: FileLabel, write: WriteParts) {
  const file = fileToShare(name);
  file.create({ overwrite: true });
  await write((text) => file.write(text, { append: true }));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const saveFile = (file: TextFile) => saveFileInParts(file, (append) => append(file.text));
