import { type Child, insightsOf, memberName, type WeeklyReport } from '@chores/core';
import { currentFamily } from '@/api';
import { choose, toast } from '@/components/common';
import { PDF_ACTION, sharePdf } from '@/gateways/sharePdf';
import { saveFile } from '@/gateways/saveFile';
import { reportCsv } from './reportCsv';
import { reportPage } from './reportPage';

/** Both files are made on the device, so sharing works offline. */
export async function offerToShare(report: WeeklyReport, child: Child): Promise<void> {
  const format = await choose({
    title: `Share ${child.name}’s week`,
    options: [
      {
        value: 'pdf',
        label: PDF_ACTION,
        hint: 'One page, for the fridge or a grandparent',
        icon: 'document-text',
      },
      {
        value: 'csv',
        label: 'Spreadsheet (CSV)',
        hint: 'Every task and every point',
        icon: 'grid',
      },
    ],
  });
  const family = currentFamily();
  if (!format || !family) return;
  const name = `${child.name} week of ${report.weekStart}`;
  try {
    if (format === 'csv') {
      const text = reportCsv(report, (id) => memberName(family, id));
      await saveFile({ name: `${name}.csv`, mimeType: 'text/csv', text });
    } else {
      const insights = insightsOf(report, {
        name: child.name,
        taskIds: family.tasks.map(({ id }) => id),
      });
      const html = reportPage({
        report,
        child,
        insights,
        familyName: family.family.name,
        title: name,
      });
      await sharePdf({ name: `${name}.pdf`, html });
    }
  } catch {
    toast({
      message: 'The file could not be made. Free up some space and try again.',
      tone: 'danger',
    });
  }
}
