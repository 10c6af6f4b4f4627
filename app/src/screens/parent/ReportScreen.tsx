import { type Child, insightsOf, memberName, type WeeklyReport } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { IconButton, Screen } from '@/components/common';
import { ChildSwitcher, NoChildren } from '@/components/family/ChildSwitcher';
import { ChildWeek } from '@/components/report/ChildWeek';
import { ReportPending } from '@/components/report/ReportPending';
import { WeekSwitcher } from '@/components/report/WeekSwitcher';
import { saveFile } from '@/gateways/saveFile';
import { PDF_ACTION, sharePdf } from '@/gateways/sharePdf';
import { useSelectedChild } from '@/hooks/useFamily';
import { useReports, useWeek } from '@/hooks/useReports';
import { currentFamily, refresh } from '@/stores/family';
import { choose } from '@/stores/sheetStore';
import { toast } from '@/stores/toastStore';
import { reportCsv } from '@/utils/reportCsv';
import { reportPage } from '@/utils/reportPage';

/** Both files are made on the device, so sharing works offline. */
async function offerToShare(report: WeeklyReport, child: Child, isWhole: boolean): Promise<void> {
  const format = await choose({
    title: `Share ${child.name}’s week`,
    message: isWhole
      ? undefined
      : 'Part of this week needs a connection, and will be missing from the file.',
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

const TITLE = 'Weekly report';

function ChildReport({ child }: { child: Child }) {
  const navigation = useNavigation();
  const week = useWeek();
  const [{ report, ...state }] = useReports([child.id], week.start);
  return (
    <Screen
      title={TITLE}
      actions={
        <>
          <IconButton
            icon="people-outline"
            label="The whole family"
            onPress={() => navigation.navigate('FamilyReport', { week: week.start })}
          />
          <IconButton
            icon="share-outline"
            label="Share"
            disabled={!report}
            onPress={() =>
              report && void offerToShare(report, child, state.incompleteSince === null)
            }
          />
        </>
      }
      top={<WeekSwitcher week={week} />}
      onRefresh={refresh}
    >
      <ChildSwitcher />
      {report ? (
        <ChildWeek child={child} report={report} week={week} {...state} />
      ) : (
        <ReportPending {...state} />
      )}
    </Screen>
  );
}

export function ReportScreen() {
  const child = useSelectedChild();
  if (child) return <ChildReport child={child} />;
  return (
    <Screen title={TITLE}>
      <NoChildren />
    </Screen>
  );
}
