import type { WeeklyReport } from '@chores/core';
import { Banner } from '@/components/common';
import { formatDay } from '@/utils/dates';
import { plural } from '@/utils/text';

interface WeekNoticesProps {
  reports: WeeklyReport[];
  incompleteSince: string | null;
  onReview: () => void;
}

/** Why the figures of one child's week, or of the family's, may still change. */
export function WeekNotices({ reports, incompleteSince, onReview }: WeekNoticesProps) {
  const undecided = reports
    .filter(({ inProgress }) => !inProgress)
    .reduce((sum, { waiting, open }) => sum + waiting + open, 0);
  return (
    <>
      {incompleteSince !== null && (
        <Banner
          tone="points"
          text={`Saved on ${formatDay(incompleteSince, reports[0]?.today)}. The rest of the week needs a connection.`}
        />
      )}
      {undecided > 0 && (
        <Banner
          icon="time"
          title="Not final"
          text={`${plural(undecided, 'task')} still undecided.`}
          action={{ label: 'Review', onPress: onReview }}
        />
      )}
    </>
  );
}
