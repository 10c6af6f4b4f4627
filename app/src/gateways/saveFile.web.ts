import { type FileLabel, safeFileName, type TextFile, type WriteParts } from './saveFileTypes';

/** A browser may still be reading the file after the click. */
const KEEP_MS = 60_000;

/** A download is the person's own, and the app keeps no copy. */
export const deleteSharedFiles = async (): Promise<void> => {};

/** Downloads a file. Its parts are blobs, which the browser may keep on disk. */
export async function saveFileInParts({ name, mimeType }: FileLabel, write: WriteParts) {
  const parts: Blob[] = [];
  await write((text) => parts.push(new Blob([text])));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}

export const saveFile = (file: TextFile) => saveFileInParts(file, (append) => append(file.text));
