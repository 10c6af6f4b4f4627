import { call, currentTime } from '@/api';

/** Writes the family's data as one JSON document, a part at a time and a row to a line. */
export async function writeExport(append: (text: string) => void, onRows: (total: number) => void) {
  append(`{"exportedAt":"${currentTime()}","tables":{`);
  let table: string | null = null;
  let total = 0;
  let cursor: string | undefined;
  do {
    const part = await call('exportFamily', { query: { cursor } });
    for (const [name, rows] of Object.entries(part.tables)) {
      const lines = rows.map((row) => `\n${JSON.stringify(row)}`);
      // A table is continued only after a part that held rows of it.
      if (name === table) append(['', ...lines].join(','));
      else append(`${table ? '],' : ''}\n${JSON.stringify(name)}:[${lines.join(',')}`);
      table = name;
      total += rows.length;
    }
    onRows(total);
    cursor = part.next ?? undefined;
  } while (cursor);
  append(']}}\n');
}
