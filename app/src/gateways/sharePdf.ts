import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './saveFileTypes';

export const PDF_ACTION = 'PDF';

/** In points. */
const A4 = { width: 595, height: 842 };

/** Prints a page to a PDF, and hands that to the share sheet. */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  const printed = await printToFileAsync({ html, ...A4 });
  const file = new File(Paths.cache, safeFileName(name));
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}
