import { isClaimed, type Snapshot, type TaskInstance } from '@chores/core';

const AFTER_ANY_TIME = '24:00';

const dueKey = ({ date, dueTime, title }: TaskInstance) =>
  `${date} ${dueTime ?? AFTER_ANY_TIME} ${title}`;

export const isSentBack = ({ status, rejectReason }: TaskInstance) =>
  status === 'open' && rejectReason !== null;

/** What a child sees of the family's view, each list in the order that it is due. */
export function childDay({ me, today, children, instances }: Snapshot) {
  const mine = instances
    .filter(({ childId }) => childId === me.id)
    .sort((a, b) => dueKey(a).localeCompare(dueKey(b)));
  const sentBack = mine.filter(isSentBack);
  const rest = mine.filter((instance) => !isSentBack(instance));
  const due = mine.filter((instance) =>
    instance.date === today ? instance.status !== 'excused' : isSentBack(instance),
  );
  return {
    child: children.find(({ id }) => id === me.id),
    today,
    progress: { done: due.filter(isClaimed).length, due: due.length },
    sentBack,
    todays: rest.filter(({ date }) => date === today),
    earlier: rest.filter(({ date, status }) => date < today && status === 'done_pending'),
    upcoming: rest.filter(
      ({ date, oneTime, status }) => date > today && oneTime && status !== 'excused',
    ),
  };
}
