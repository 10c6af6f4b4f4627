import { safeFileName, type TextFile } from './saveFileTypes';

/** A browser may still be reading the file after the click. */
const KEEP_MS = 60_000;

/** Downloads a file. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
