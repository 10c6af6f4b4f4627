import { useState } from 'react';
import { IconCircle, ListRow, Spinner } from '@/components/common';
import { saveFileInParts } from '@/gateways/saveFile';
import { useFamily } from '@/hooks/useFamily';
import { call, currentTime } from '@/stores/family';
import { showError } from '@/stores/toastStore';
import { formatNumber } from '@/utils/text';

/** Writes the family's data as one JSON document, a part at a time and a row to a line. */
async function writeExport(append: (text: string) => void, onRows: (total: number) => void) {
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

export function ExportRow() {
  const name = useFamily(({ family, today }) => `${family.name} ${today}.json`);
  const [rows, setRows] = useState<number | null>(null);
  const idle = rows === null;

  async function save() {
    setRows(0);
    const file = { name, mimeType: 'application/json' };
    await saveFileInParts(file, (append) => writeExport(append, setRows)).catch(showError);
    setRows(null);
  }

  return (
    <ListRow
      title="Export family data"
      subtitle={
        idle
          ? 'A JSON file of everything, locations included'
          : `${formatNumber(rows)} records so far…`
      }
      leading={<IconCircle icon="download" tone="brand" />}
      trailing={idle ? undefined : <Spinner label="Exporting" />}
      onPress={idle ? save : undefined}
    />
  );
}
