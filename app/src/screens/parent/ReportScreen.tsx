import type { Child } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { refresh } from '@/api';
import { IconButton, Screen } from '@/components/common';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { NoChildren } from '@/components/family/NoChildren';
import { ChildWeek } from '@/components/report/ChildWeek';
import { ReportPending } from '@/components/report/ReportPending';
import { offerToShare } from '@/components/report/share/offerToShare';
import { useReports } from '@/components/report/useReports';
import { useWeek } from '@/components/report/useWeek';
import { WeekSwitcher } from '@/components/report/WeekSwitcher';
import { useSelectedChild } from '@/hooks/data';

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
            onPress={() => report && void offerToShare(report, child)}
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

export default function ReportScreen() {
  const child = useSelectedChild();
  if (child) return <ChildReport child={child} />;
  return (
    <Screen title={TITLE}>
      <NoChildren />
    </Screen>
  );
}
