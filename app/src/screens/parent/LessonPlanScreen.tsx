import { refresh } from '@/api';
import { useChild } from '@/components/chores/useChild';
import { Banner, ListCard, Screen } from '@/components/common';
import { LessonDay } from '@/components/lessons/LessonDay';
import { LOOKS } from '@/constants/looks';
import { useFamily } from '@/hooks/data';
import { useParams } from '@/navigation/params';
import { WEEKDAYS } from '@/utils/dates';
import { ChildGone } from './ChildGone';

export function LessonPlanScreen() {
  const { childId } = useParams<'LessonPlan'>();
  const name = useChild(childId)?.name;
  const isEmpty = useFamily(({ lessons }) => lessons.every((one) => one.childId !== childId));
  if (name === undefined) return <ChildGone title="Lesson plan" />;
  return (
    <Screen title="Lesson plan" subtitle={name} onRefresh={refresh}>
      {isEmpty && (
        <Banner
          {...LOOKS.lesson}
          text={`Add lessons and clubs with the plus beside a day. ${name} sees each day’s in the child app.`}
        />
      )}
      <ListCard>
        {WEEKDAYS.map((day) => (
          <LessonDay key={day.value} childId={childId} day={day} />
        ))}
      </ListCard>
    </Screen>
  );
}
