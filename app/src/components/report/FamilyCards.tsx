import { type Child, rateOf, type WeeklyReport } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  Icon,
  Pill,
  PointsPill,
  ProgressBar,
  Sheet,
  Text,
} from '@/components/common';
import { LOOKS } from '@/constants/looks';
import { plural } from '@/utils/text';
import { Change } from './Change';
import { comparedWith, rateChange } from './comparison';
import { doneOf, percent } from './wording';
import { WorkBehind, workOf } from './WorkBehind';

/** What the children did together. */
export function FamilyTotal({ reports }: { reports: WeeklyReport[] }) {
  const [opened, setOpened] = useState(false);
  const close = () => setOpened(false);
  const sum = (of: (report: WeeklyReport) => number) =>
    reports.reduce((total, report) => total + of(report), 0);
  const total = { done: sum(({ done }) => done), assigned: sum(({ assigned }) => assigned) };
  if (total.assigned === 0) return null;
  return (
    <>
      <Card tone="brand" className="gap-1.5" onPress={() => setOpened(true)}>
        <Text variant="label" tone="brand">
          All together
        </Text>
        <Text variant="number">{doneOf(total)} done</Text>
        <ProgressBar
          value={total.done}
          max={total.assigned}
          label="Tasks done by all the children"
        />
        <Text variant="caption" tone="neutral">
          {percent(rateOf(total))} of tasks, and{' '}
          {plural(
            sum(({ points }) => points.earned),
            'point',
          )}{' '}
          earned.
        </Text>
      </Card>
      {opened && (
        <Sheet title="All together" onClose={close}>
          <WorkBehind work={workOf(reports)} groupBy="childId" onLeave={close} />
        </Sheet>
      )}
    </>
  );
}

interface ChildSummaryProps {
  child: Child;
  report: WeeklyReport;
  onPress: () => void;
}

export function ChildSummary({ child: { name, color }, report, onPress }: ChildSummaryProps) {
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
