import { type Lesson, lessonsOn, weekdayOf } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Banner, Card, IconButton, ListCard, Pill, Screen, Text } from '@/components/common';
import { ChildGone } from '@/components/editor/Gone';
import { PendingMark } from '@/components/sync/PendingMark';
import { LOOKS } from '@/constants/looks';
import { useChild, useFamily } from '@/hooks/useFamily';
import { useIsNarrow } from '@/hooks/useLayout';
import { useLockable } from '@/hooks/useLockable';
import { refresh } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { WEEKDAYS } from '@/utils/dates';
import { colorOf, hoursOf } from '@/utils/lessons';

function LessonTile({ lesson, dayName }: { lesson: Lesson; dayName: string }) {
  const navigation = useNavigation();
  const narrow = useIsNarrow();
  const { id, childId, subject } = lesson;
  return (
    <View className={narrow ? 'w-full p-1' : 'w-1/2 p-1'}>
      <Card
        testID="lesson"
        color={colorOf(lesson)}
        padded={false}
        className="min-h-11 grow gap-0.5 px-2.5 py-2"
        aria-label={`${subject}, ${dayName} ${hoursOf(lesson)}`}
        onPress={() => navigation.navigate('LessonEditor', { childId, lessonId: id })}
      >
        <Text variant="label">{subject}</Text>
        <Text variant="tiny" tone="ink" weight="regular">
          {hoursOf(lesson)}
        </Text>
        <PendingMark id={id} />
      </Card>
    </View>
  );
}

/** One row of the week's grid. */
function LessonDay({ childId, day }: { childId: string; day: (typeof WEEKDAYS)[number] }) {
  const navigation = useNavigation();
  const lessons = useFamily((family) => lessonsOn(family.lessons, childId, day.value));
  const isToday = useFamily(({ today }) => weekdayOf(today) === day.value);
  const add = useLockable({
    label: `Add a lesson on ${day.name}`,
    icon: 'add-circle',
    edits: true,
    onPress: () => navigation.navigate('LessonEditor', { childId, weekday: String(day.value) }),
  } as const);
  return (
    <View>
      <View className="flex-row items-center gap-2 py-1 pl-4 pr-1">
        <Text variant="strong" level={2}>
          {day.name}
        </Text>
        {isToday && <Pill label="Today" />}
        <Text variant="caption" className="flex-1 text-right">
          {lessons.length === 0 ? 'Free' : ''}
        </Text>
        <IconButton tone="brand" {...add} />
      </View>
      {lessons.length > 0 && (
        <View className="-mt-1.5 flex-row flex-wrap px-2.5 pb-2.5">
          {lessons.map((lesson) => (
            <LessonTile key={lesson.id} lesson={lesson} dayName={day.name} />
          ))}
        </View>
      )}
    </View>
  );
}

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
