import {
  byApprover,
  type Child,
  memberName,
  rateOf,
  type ReportWork,
  type WeeklyReport,
} from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  Icon,
  IconCircle,
  ListCard,
  ListRow,
  Pill,
  PointsPill,
  ProgressBar,
  Screen,
  Section,
  Sheet,
  Text,
} from '@/components/common';
import { NoChildren } from '@/components/family/ChildSwitcher';
import { Change } from '@/components/report/Change';
import { ReportPending } from '@/components/report/ReportPending';
import { WeekNotices } from '@/components/report/WeekNotices';
import { WeekSwitcher } from '@/components/report/WeekSwitcher';
import { WorkBehind, workOf } from '@/components/report/WorkBehind';
import { LOOKS } from '@/constants/looks';
import { selectChild, useFamily } from '@/hooks/useFamily';
import { useReports, useWeek } from '@/hooks/useReports';
import { refresh } from '@/stores/family';
import {
  comparedWith,
  doneOf,
  isAssigned,
  isUndecidedWork,
  percent,
  rateChange,
  workInWords,
} from '@/utils/report';
import { plural } from '@/utils/text';

/** The work behind a tapped figure. It is a selection, so an open sheet follows each change. */
interface Selection {
  title: string;
  matches: (work: ReportWork, today: string) => boolean;
}

interface PartProps {
  reports: WeeklyReport[];
  show: (selection: Selection) => void;
}

function SelectionSheet({
  reports,
  title,
  matches,
  onClose,
}: Selection & { reports: WeeklyReport[]; onClose: () => void }) {
  const today = useFamily((family) => family.today);
  const work = workOf(reports).filter((one) => matches(one, today));
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{workInWords(work, today) || 'None in this week'}.</Text>
      <WorkBehind work={work} groupBy="childId" onLeave={onClose} />
    </Sheet>
  );
}

/** What the children did together. */
function FamilyTotal({ reports, show }: PartProps) {
  const sum = (of: (report: WeeklyReport) => number) =>
    reports.reduce((total, report) => total + of(report), 0);
  const total = { done: sum(({ done }) => done), assigned: sum(({ assigned }) => assigned) };
  if (total.assigned === 0) return null;
  return (
    <Card
      tone="brand"
      className="gap-1.5"
      onPress={() => show({ title: 'All together', matches: isAssigned })}
    >
      <Text variant="label" tone="brand">
        All together
      </Text>
      <Text variant="number">{doneOf(total)} done</Text>
      <ProgressBar value={total.done} max={total.assigned} label="Tasks done by all the children" />
      <Text variant="caption" tone="neutral">
        {percent(rateOf(total))} of tasks, and{' '}
        {plural(
          sum(({ points }) => points.earned),
          'point',
        )}{' '}
        earned.
      </Text>
    </Card>
  );
}

interface ChildSummaryProps {
  child: Child;
  report: WeeklyReport;
  onPress: () => void;
}

function ChildSummary({ child: { name, color }, report, onPress }: ChildSummaryProps) {
  const { done, assigned, waiting, excused, rate, streakDays, newBadges } = report;
  const quiet = excused + report.daysOff.length > 0 ? 'Time off' : 'Nothing due';
  return (
    <Card onPress={onPress} className={assigned > 0 ? 'gap-3' : ''}>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} color={color} />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {assigned > 0 ? `${doneOf(report)} done · ${percent(rate)}` : quiet}
          </Text>
          <Change of={rateChange(report)} unit={`% ${comparedWith(report)}`} />
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      {assigned > 0 && <ProgressBar value={done} max={assigned} color={color} label="Tasks done" />}
      <View className="flex-row flex-wrap gap-2">
        {report.points.earned > 0 && <PointsPill points={report.points.earned} signed />}
        {streakDays > 0 && <Pill icon="flame" tone="routine" label={`${streakDays}-day streak`} />}
        {newBadges.length > 0 && (
          <Pill {...LOOKS.badge} label={plural(newBadges.length, 'new badge')} />
        )}
        {waiting > 0 && <Pill icon="time" tone="info" label={`${waiting} waiting`} />}
      </View>
    </Card>
  );
}

/** Who approved the week's work. The lines add up to the tasks done. */
function Approvers({ reports, show }: PartProps) {
  const family = useFamily((view) => view);
  const approved = byApprover(workOf(reports), family.today);
  if (approved.size === 0) return null;

  const ids = new Set([...family.caregivers.map(({ id }) => id), ...approved.keys()]);
  const nameOf = (id: string | null) => (id ? memberName(family, id) : 'Needed no approval');
  const open = (id: string | null) =>
    show({ title: nameOf(id), matches: (one, today) => byApprover([one], today).has(id) });
  return (
    <Section title="Who approved">
      <ListCard>
        {[...ids].map((id) => {
          const count = approved.get(id)?.length ?? 0;
          return (
            <ListRow
              key={id ?? ''}
              title={nameOf(id)}
              subtitle={plural(count, id ? 'approval' : 'task')}
              leading={id ? <Avatar name={nameOf(id)} /> : <IconCircle icon="flash" />}
              onPress={count > 0 ? () => open(id) : undefined}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

/** Children stay in the order they were added, so that the page never ranks them. */
export function FamilyReportScreen() {
  const navigation = useNavigation();
  const week = useWeek();
  const children = useFamily((family) => family.children);
  const states = useReports(
    children.map(({ id }) => id),
    week.start,
  );
  const reports = states.flatMap(({ report }) => report ?? []);
  const missing = states.find(({ report }) => !report);
  const [selection, show] = useState<Selection | null>(null);
  const parts = { reports, show };

  function open(childId: string) {
    selectChild(childId);
    navigation.navigate('Report', { week: week.start }, { pop: true });
  }

  return (
    <Screen title="The family’s week" top={<WeekSwitcher week={week} />} onRefresh={refresh}>
      {children.length === 0 && <NoChildren />}
      <WeekNotices
        reports={reports}
        incompleteSince={states.find((one) => one.incompleteSince)?.incompleteSince ?? null}
        onReview={() => show({ title: 'Still undecided', matches: isUndecidedWork })}
      />
      {!missing && children.length > 1 && <FamilyTotal {...parts} />}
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
      {missing ? <ReportPending {...missing} /> : <Approvers {...parts} />}
      {selection && <SelectionSheet reports={reports} {...selection} onClose={() => show(null)} />}
    </Screen>
  );
}
