import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileToShare } from './saveFile';

export const PDF_ACTION = 'PDF';

/** In points. */
const A4 = { width: 595, height: 842 };

/** Prints a page to a PDF, and hands that to the share sheet. */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  const printed = await printToFileAsync({ html, ...A4 });
  const file = fileToShare(name);
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}
