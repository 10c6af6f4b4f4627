import { type Snapshot, type TaskInstance, wallClock } from '@chores/core';
import { inDueOrder, isSentBack, progressOf, workOn } from '@/components/chores/work';

/** What a child sees of the family's view, each list in the order that it is due. */
export function childDay(family: Snapshot) {
  const { me, today, offsets, children, instances } = family;
  const mine = instances.filter(({ childId }) => childId === me.id).sort(inDueOrder);
  const rest = mine.filter((instance) => !isSentBack(instance));
  // Older work stays for the day of its approval, or the child would never see its praise.
  const isNews = ({ status, attempts }: TaskInstance) => {
    const decidedAt = status === 'approved' && attempts.at(-1)?.decidedAt;
    return decidedAt ? wallClock(offsets, decidedAt).day === today : status === 'done_pending';
  };
  return {
    child: children.find(({ id }) => id === me.id),
    today,
    progress: progressOf(workOn(family, me.id, today)),
    sentBack: mine.filter(isSentBack),
    todays: rest.filter(({ date }) => date === today),
    earlier: rest.filter((instance) => instance.date < today && isNews(instance)),
    upcoming: rest.filter(
      ({ date, oneTime, status }) => date > today && oneTime && status !== 'excused',
    ),
  };
}
