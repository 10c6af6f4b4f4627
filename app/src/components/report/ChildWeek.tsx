import type { Child, WeeklyReport } from '@chores/core';
import { useState } from 'react';
import { Banner } from '@/components/common';
import { formatDay } from '@/utils/dates';
import { plural } from '@/utils/text';
import { CategoryRates } from './CategoryRates';
import { DayChart } from './DayChart';
import type { Detail } from './details';
import { DetailSheet } from './DetailSheet';
import { Headlines } from './Headlines';
import { Insights } from './Insights';
import { Statement } from './Statement';
import { TaskGrid } from './TaskGrid';
import { Trend } from './Trend';
import type { ReportState } from './useReports';
import type { Week } from './useWeek';
import { WeekHero } from './WeekHero';

interface ChildWeekProps extends Pick<ReportState, 'unlisted' | 'incompleteSince'> {
  child: Child;
  report: WeeklyReport;
  week: Week;
}

/** One child's week: how it went first, then what to do about it, then what it is made of. */
export function ChildWeek({ child, report, week, unlisted, incompleteSince }: ChildWeekProps) {
  const [detail, show] = useState<Detail | null>(null);
  const parts = { report, show };
  const undecided = report.waiting + report.open;
  const reviewUndecided = () =>
    show({
      of: 'work',
      title: 'Still undecided',
      matches: ({ status }) => status === 'done_pending' || status === 'open',
    });

  return (
    <>
      {incompleteSince !== null && (
        <Banner
          tone="points"
          text={`Saved on ${formatDay(incompleteSince, report.today)}. The rest of the week needs a connection.`}
        />
      )}
      {!report.inProgress && !report.final && (
        <Banner
          icon="time"
          title="Not final"
          text={`${plural(undecided, 'task')} still undecided.`}
          action={{ label: 'Review', onPress: reviewUndecided }}
        />
      )}
      <WeekHero child={child} {...parts} />
      <Headlines {...parts} />
      <Insights child={child} {...parts} />
      {report.assigned > 0 && <DayChart {...parts} />}
      {report.tasks.length > 0 && <TaskGrid {...parts} />}
      {report.assigned > 0 && <CategoryRates {...parts} />}
      <Statement unlisted={unlisted} {...parts} />
      <Trend report={report} week={week} color={child.color} />
      {detail && <DetailSheet report={report} detail={detail} onClose={() => show(null)} />}
    </>
  );
}
