import {
  type Child,
  type Lesson,
  lessonsOn,
  type Snapshot,
  type TaskInstance,
  wallClock,
  weekdayOf,
} from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { BadgeNews } from '@/components/badges/BadgeNews';
import { Medal } from '@/components/badges/Medal';
import { ChildTaskRow } from '@/components/child/ChildTaskRow';
import { TickSheet } from '@/components/child/TickSheet';
import { DayLegend, DayRing } from '@/components/chores/DayRing';
import {
  Banner,
  Card,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  Pill,
  Screen,
  Section,
  StatTile,
  Text,
} from '@/components/common';
import { CardList } from '@/components/common/CardList';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { useFamily } from '@/hooks/useFamily';
import { keyOfBadge, useNewBadge } from '@/hooks/useNewBadge';
import { useNotificationPermission } from '@/hooks/usePushes';
import { refresh } from '@/stores/family';
import { earnedOf, shelfOf } from '@/utils/badges';
import { colorOf, hoursOf } from '@/utils/lessons';
import { plural } from '@/utils/text';
import { type DayProgress, inDueOrder, isSentBack, progressOf, workOn } from '@/utils/work';

/** What a child sees of the family's view, each list in the order that it is due. */
function childDay(family: Snapshot) {
  const { me, today, offsets, children, instances } = family;
  // Older work stays for the day of its approval, or the child would never see its praise.
  const isNews = ({ status, attempts }: TaskInstance) => {
    const decidedAt = status === 'approved' && attempts.at(-1)?.decidedAt;
    return decidedAt ? wallClock(offsets, decidedAt).day === today : status === 'done_pending';
  };
  const mine = instances
    .filter((one) => one.childId === me.id && (one.date >= today || isSentBack(one) || isNews(one)))
    .sort(inDueOrder);
  const rest = mine.filter((instance) => !isSentBack(instance));
  return {
    child: children.find(({ id }) => id === me.id),
    today,
    progress: progressOf(workOn(family, me.id, today)),
    sentBack: mine.filter(isSentBack),
    todays: rest.filter(({ date }) => date === today),
    earlier: rest.filter(({ date }) => date < today),
    lessons: lessonsOn(family.lessons, me.id, weekdayOf(today)),
    upcoming: rest.filter(
      ({ date, oneTime, status }) => date > today && oneTime && status !== 'excused',
    ),
  };
}

function encouragement({ due, open }: DayProgress): string {
  if (due === 0) return 'Enjoy your free day.';
  return open === 0 ? 'All done for today!' : `${plural(open, 'task')} to go.`;
}

function DaySummary({ child, progress }: { child: Child; progress: DayProgress }) {
  return (
    <>
      <Card color={child.color} className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="heading">{`Hi, ${child.name}!`}</Text>
          <Text>{encouragement(progress)}</Text>
          <DayLegend progress={progress} color={child.color} />
        </View>
        {progress.due > 0 && <DayRing progress={progress} color={child.color} size={104} />}
      </Card>
      <View className="flex-row gap-3">
        <StatTile testID="balance" label="Points" value={child.points} icon="star" tone="points" />
        <StatTile
          testID="streak"
          label="Streak"
          value={plural(child.streakDays, 'day')}
          icon="flame"
          tone="routine"
        />
      </View>
    </>
  );
}

/** A child's celebration stays until it is tapped, since they may be looking elsewhere. */
function MyNewBadge() {
  const { badge, done } = useNewBadge();
  if (!badge) return null;
  return (
    <BadgeNews
      key={keyOfBadge(badge)}
      badge={badge}
      headline="New badge!"
      action={<Pill label="Yay!" tone="points" solid onPress={done} />}
    />
  );
}

const MyBadges = memo(function MyBadges({ child }: { child: Child }) {
  const navigation = useNavigation();
  const shelf = useFamily((family) => shelfOf(family, child));
  return (
    <Section title="My badges" count={earnedOf(shelf)}>
      <Card aria-label="See my badges" onPress={() => navigation.navigate('ChildBadges')}>
        <View className="flex-row justify-between">
          {shelf.map(({ type, earnedOn }) => (
            <Medal key={type} type={type} size={40} locked={!earnedOn} />
          ))}
        </View>
      </Card>
    </Section>
  );
});

const TodaysLessons = memo(function TodaysLessons({ lessons }: { lessons: Lesson[] }) {
  return (
    <Section title="Today’s lessons">
      <ListCard>
        {lessons.map((lesson) => (
          <ListRow
            key={lesson.id}
            testID="lesson"
            title={lesson.subject}
            subtitle={hoursOf(lesson)}
            leading={<IconCircle icon="school" color={colorOf(lesson)} />}
          />
        ))}
      </ListCard>
    </Section>
  );
});

function ReminderOffer() {
  const { permission, request } = useNotificationPermission();
  if (permission !== 'undecided') return null;
  return (
    <Banner
      icon="notifications"
      text="Get a reminder when a task is due."
      action={{ label: 'Turn on', onPress: () => void request() }}
    />
  );
}

interface DayProps {
  day: ReturnType<typeof childDay>;
  onTick: (instance: TaskInstance) => void;
}

const Day = memo(function Day({ day, onTick }: DayProps) {
  const { child, today, progress, sentBack, todays, earlier, lessons, upcoming } = day;

  const card = (title: string, data: TaskInstance[]) =>
    data.length > 0 ? [{ key: title, heading: <Section title={title} />, data }] : [];

  return (
    <Screen title="Today" scroll={false}>
      <CardList
        header={
          <>
            <FamilyTimeNote />
            <MyNewBadge />
            {child && <DaySummary child={child} progress={progress} />}
            {todays.length + sentBack.length === 0 && (
              <Card>
                <EmptyState
                  compact
                  icon="sunny"
                  title="Nothing to do today"
                  text="New tasks from your parents show up here."
                />
              </Card>
            )}
          </>
        }
        cards={[
          ...card('Try again', sentBack),
          ...card('Your tasks', todays),
          ...card('From earlier', earlier),
          ...(lessons.length > 0
            ? [{ key: 'lessons', heading: <TodaysLessons lessons={lessons} />, data: [] }]
            : []),
          ...card('Coming up', upcoming),
        ]}
        renderRow={(instance) => <ChildTaskRow instance={instance} today={today} onTick={onTick} />}
        footer={
          <>
            {child && <MyBadges child={child} />}
            <ReminderOffer />
          </>
        }
        onRefresh={refresh}
      />
    </Screen>
  );
});

export function TodayScreen() {
  const [ticking, setTicking] = useState<TaskInstance | null>(null);
  // A ticked row changes by itself, and the rest of the screen need not hold it up.
  const day = useDeferredValue(useFamily(childDay));
  return (
    <>
      <Day day={day} onTick={setTicking} />
      {ticking && <TickSheet instance={ticking} onClose={() => setTicking(null)} />}
    </>
  );
}
