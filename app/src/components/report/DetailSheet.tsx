import type { ReportWork, WeeklyReport } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { Button, Sheet, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { formatDate } from '@/utils/dates';
import { plural } from '@/utils/text';
import { headlineOf } from './comparison';
import { BadgeList, EntryList, StreakList } from './DetailLists';
import type { Detail } from './details';
import { changeBy, countsInWords, sumLabel } from './wording';
import { WorkBehind, workOf } from './WorkBehind';

interface DetailSheetProps {
  report: WeeklyReport;
  detail: Detail;
  onClose: () => void;
}

function EditTaskButton({ taskId }: { taskId?: string }) {
  const navigation = useNavigation();
  const exists = useFamily(({ tasks }) => tasks.some(({ id }) => id === taskId));
  if (!exists) return null;
  const edit = () => navigation.navigate('TaskEditor', { taskId });
  return <Button label="Edit the task" variant="secondary" onPress={edit} />;
}

function daySummary({ days, daysOff, today }: WeeklyReport, date: string): string {
  const day = days.find((one) => one.date === date);
  const off = daysOff.includes(date) ? 'A day off' : 'This day';
  if (!day || date > today) return `${off} is still to come.`;
  return `${off}: ${countsInWords(day)}. ${plural(day.earned, 'point')} earned.`;
}

/** Shows what a figure is made of. */
export function DetailSheet({ report, detail, onClose }: DetailSheetProps) {
  const workThat = (matches: (work: ReportWork) => boolean) => workOf([report]).filter(matches);

  switch (detail.of) {
    case 'day': {
      const work = workThat(({ date }) => date === detail.date);
      return (
        <Sheet title={formatDate(detail.date, 'EEEE d MMMM')} onClose={onClose}>
          <Text tone="muted">{daySummary(report, detail.date)}</Text>
          <WorkBehind work={work} groupBy={null} onLeave={onClose} />
        </Sheet>
      );
    }
    case 'work': {
      const work = workThat(detail.matches);
      return (
        <Sheet title={detail.title} onClose={onClose}>
          {work.length === 0 && <Text tone="muted">None in this week.</Text>}
          <WorkBehind work={work} onLeave={onClose} />
          <EditTaskButton taskId={detail.taskId} />
        </Sheet>
      );
    }
    case 'earned': {
      const work = workThat(({ status }) => status === 'approved');
      return (
        <Sheet title={sumLabel('earned', report.points.earned)} onClose={onClose}>
          <Text tone="muted">
            {plural(report.points.earned, 'point')} from {plural(work.length, 'approved task')}.
          </Text>
          <WorkBehind work={work} onLeave={onClose} />
        </Sheet>
      );
    }
    case 'streak':
    case 'badges':
      return (
        <Sheet title={headlineOf(detail.of, report).label} onClose={onClose}>
          {detail.of === 'streak' ? <StreakList report={report} /> : <BadgeList report={report} />}
        </Sheet>
      );
    default:
      return (
        <Sheet title={sumLabel(detail.of, changeBy(detail.of, report.points))} onClose={onClose}>
          <EntryList report={report} sum={detail.of} />
        </Sheet>
      );
  }
}
