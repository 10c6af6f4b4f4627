import { useNavigation } from '@react-navigation/native';
import { refresh } from '@/api';
import { Screen } from '@/components/common';
import { NoChildren } from '@/components/family/NoChildren';
import { Approvers } from '@/components/report/Approvers';
import { ChildSummary, FamilyTotal } from '@/components/report/FamilyCards';
import { ReportPending } from '@/components/report/ReportPending';
import { useReports } from '@/components/report/useReports';
import { useWeek } from '@/components/report/useWeek';
import { WeekSwitcher } from '@/components/report/WeekSwitcher';
import { selectChild, useFamily } from '@/hooks/data';

/** Children stay in the order they were added, so that the page never ranks them. */
export default function FamilyReportScreen() {
  const navigation = useNavigation();
  const week = useWeek();
  const children = useFamily((family) => family.children);
  const states = useReports(
    children.map(({ id }) => id),
    week.start,
  );
  const reports = states.flatMap(({ report }) => report ?? []);
  const missing = states.find(({ report }) => !report);

  function open(childId: string) {
    selectChild(childId);
    navigation.navigate('Report', { week: week.start }, { pop: true });
  }

  return (
    <Screen title="The family’s week" top={<WeekSwitcher week={week} />} onRefresh={refresh}>
      {children.length === 0 && <NoChildren />}
      {!missing && children.length > 1 && <FamilyTotal reports={reports} />}
      {children.map((child) => {
        const report = reports.find(({ childId }) => childId === child.id);
        return (
          report && (
            <ChildSummary
              key={child.id}
              child={child}
              report={report}
              onPress={() => open(child.id)}
            />
          )
        );
      })}
      {missing ? <ReportPending {...missing} /> : <Approvers reports={reports} />}
    </Screen>
  );
}
