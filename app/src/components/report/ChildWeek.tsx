import type { Child, WeeklyReport } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Card,
  CategoryIcon,
  IconCircle,
  ListCard,
  ProgressBar,
  Section,
  Text,
  Touchable,
} from '@/components/common';
import { CATEGORY_LOOKS, LOOKS } from '@/constants/looks';
import type { ReportState, Week } from '@/hooks/useReports';
import {
  type Detail,
  doneOf,
  type HeadlineName,
  headlineOf,
  isAssigned,
  isUndecidedWork,
  type PartProps,
  percent,
} from '@/utils/report';
import { formatNumber } from '@/utils/text';
import { Change } from './Change';
import { DayChart, Trend } from './Charts';
import { DetailSheet } from './DetailSheet';
import { Insights } from './Insights';
import { Statement } from './Statement';
import { TaskGrid } from './TaskGrid';
import { WeekHero } from './WeekHero';
import { WeekNotices } from './WeekNotices';

const ICONS = {
  earned: { icon: 'star', tone: 'points' },
  spent: LOOKS.reward,
  streak: { icon: 'flame', tone: 'routine' },
  badges: LOOKS.badge,
} as const;

function Headline({ name, report, show }: PartProps & { name: HeadlineName }) {
  const { label, now, change } = headlineOf(name, report);
  return (
    <Card
      padded={false}
      className="flex-1 p-3"
      testID={`report-${name}`}
      onPress={() => show({ of: name })}
    >
      <View className="flex-row items-center gap-2 pb-1">
        <IconCircle {...ICONS[name]} size={32} />
        <Text variant="number" className="shrink">
          {formatNumber(now)}
        </Text>
      </View>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      <Change of={change} neutral={name === 'spent'} />
    </Card>
  );
}

function Headlines(props: PartProps) {
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Headline name="earned" {...props} />
        <Headline name="spent" {...props} />
      </View>
      <View className="flex-row gap-3">
        <Headline name="streak" {...props} />
        <Headline name="badges" {...props} />
      </View>
    </View>
  );
}

function CategoryRates({ report, show }: PartProps) {
  return (
    <Section title="By category">
      <ListCard>
        {report.categories.map((share) => {
          const { category, done, assigned, rate } = share;
          const { label, tone } = CATEGORY_LOOKS[category];
          return (
            <Touchable
              key={category}
              aria-label={`${label}: ${doneOf(share)} done, ${percent(rate)}`}
              onPress={() =>
                show({
                  of: 'work',
                  title: label,
                  matches: (one) => one.category === category && isAssigned(one, report.today),
                })
              }
              className="flex-row items-center gap-3 px-4 py-3"
            >
              <CategoryIcon category={category} />
              <View className="flex-1 gap-1.5">
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                  <Text variant="strong" className="grow">
                    {label}
                  </Text>
                  <Text variant="caption">{doneOf(share)}</Text>
                  <Text variant="label" weight="heavy">
                    {percent(rate)}
                  </Text>
                </View>
                <ProgressBar value={done} max={assigned} label={label} tone={tone} height={8} />
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </Section>
  );
}

interface ChildWeekProps extends Pick<ReportState, 'incompleteSince'> {
  child: Child;
  report: WeeklyReport;
  week: Week;
}

/** One child's week: how it went first, then what to do about it, then what it is made of. */
export function ChildWeek({ child, report, week, incompleteSince }: ChildWeekProps) {
  const [detail, show] = useState<Detail | null>(null);
  const parts = { report, show };
  const reviewUndecided = () =>
    show({ of: 'work', title: 'Still undecided', matches: isUndecidedWork });

  return (
    <>
      <WeekNotices
        reports={[report]}
        incompleteSince={incompleteSince}
        onReview={reviewUndecided}
      />
      <WeekHero child={child} {...parts} />
      <Headlines {...parts} />
      <Insights child={child} {...parts} />
      {report.assigned > 0 && <DayChart {...parts} />}
      {report.tasks.length > 0 && <TaskGrid {...parts} />}
      {report.assigned > 0 && <CategoryRates {...parts} />}
      <Statement {...parts} />
      <Trend report={report} week={week} color={child.color} />
      {detail && <DetailSheet report={report} detail={detail} onClose={() => show(null)} />}
    </>
  );
}
