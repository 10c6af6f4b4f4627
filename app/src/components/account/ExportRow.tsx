import { useState } from 'react';
import { IconCircle, ListRow, Spinner } from '@/components/common';
import { showError } from '@/components/sync/showError';
import { saveFileInParts } from '@/gateways/saveFile';
import { useFamily } from '@/hooks/data';
import { formatNumber } from '@/utils/text';
import { writeExport } from './writeExport';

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
