import {
  BADGES,
  memberName,
  type PointSums,
  type ReportWork,
  SUMMED_AS,
  wallClock,
  type WeeklyReport,
} from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { Medal } from '@/components/badges/Medal';
import { Button, ListCard, ListRow, Pill, PointsPill, Sheet, Text } from '@/components/common';
import { useFamily } from '@/hooks/useFamily';
import { formatDate } from '@/utils/dates';
import {
  changeBy,
  countsInWords,
  type Detail,
  entryTitle,
  headlineOf,
  sumLabel,
  workInWords,
} from '@/utils/report';
import { plural } from '@/utils/text';
import { pointsIn } from '@/utils/work';
import { WorkBehind, workOf } from './WorkBehind';

interface ListProps {
  report: WeeklyReport;
}

function EntryList({ report, sum }: ListProps & { sum: keyof PointSums }) {
  const entries = useFamily((family) =>
    report.entries
      .filter(({ reason }) => SUMMED_AS[reason] === sum)
      .map((entry) => ({ ...entry, author: memberName(family, entry.authorId) })),
  );
  if (entries.length === 0) return <Text tone="muted">Nothing in this week.</Text>;
  return (
    <ListCard>
      {entries.map((entry, index) => (
        <ListRow
          key={index}
          title={entryTitle(entry)}
          subtitle={`${formatDate(entry.date, 'EEEE')} · ${entry.author}`}
          trailing={<PointsPill points={entry.delta} signed />}
        />
      ))}
    </ListCard>
  );
}

function StreakList({ report: { streaks, days } }: ListProps) {
  return (
    <>
      <Text tone="muted">
        A day with everything approved adds one, and a miss starts again from 0. Other days leave
        the streak as it is.
      </Text>
      <ListCard>
        {streaks.map((streak, index) => {
          const day = days[index - 1];
          return (
            <ListRow
              key={index}
              title={day ? formatDate(day.date, 'EEEE') : 'Going into the week'}
              subtitle={day && countsInWords(day)}
              trailing={
                <Pill
                  icon="flame"
                  label={String(streak)}
                  tone={streak > 0 ? 'routine' : 'neutral'}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}

function BadgeList({ report: { newBadges } }: ListProps) {
  const offsets = useFamily((family) => family.offsets);
  if (newBadges.length === 0) return <Text tone="muted">No new badge in this week.</Text>;
  return (
    <ListCard>
      {newBadges.map(({ type, earnedAt }) => (
        <ListRow
          key={type}
          title={BADGES[type].name}
          subtitle={`${BADGES[type].howToEarn} · ${formatDate(wallClock(offsets, earnedAt).day, 'EEEE')}`}
          leading={<Medal type={type} size={48} />}
        />
      ))}
    </ListCard>
  );
}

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

/** Work that is approved ahead of its week is paid in the week of the approval. */
function earnedSummary(earned: number, approved: ReportWork[]): string {
  const own = `${plural(pointsIn(approved), 'point')} from ${plural(approved.length, 'approved task')}`;
  const rest = earned - pointsIn(approved);
  if (rest === 0) return `${own}.`;
  return rest > 0
    ? `${own}, and ${rest} for work of another week.`
    : `${own}, less ${-rest} paid in an earlier week or taken back.`;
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
          <Text tone="muted">{workInWords(work, report.today) || 'None in this week'}.</Text>
          <WorkBehind work={work} onLeave={onClose} />
          <EditTaskButton taskId={detail.taskId} />
        </Sheet>
      );
    }
    case 'earned': {
      const work = workThat(({ status }) => status === 'approved');
      return (
        <Sheet title={sumLabel('earned', report.points.earned)} onClose={onClose}>
          <Text tone="muted">{earnedSummary(report.points.earned, work)}</Text>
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
