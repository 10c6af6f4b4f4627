import {
  BADGES,
  memberName,
  type PointSums,
  SUMMED_AS,
  wallClock,
  type WeeklyReport,
} from '@chores/core';
import { Medal } from '@/components/badges/Medal';
import { ListCard, ListRow, Pill, PointsPill, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { formatDate } from '@/utils/dates';
import { countsInWords, entryTitle } from './wording';

interface ListProps {
  report: WeeklyReport;
}

export function EntryList({ report, sum }: ListProps & { sum: keyof PointSums }) {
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

export function StreakList({ report: { streaks, days } }: ListProps) {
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

export function BadgeList({ report: { newBadges } }: ListProps) {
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
