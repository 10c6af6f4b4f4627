import type { TaskInstance } from '@chores/core';
import { memo, useState } from 'react';
import { refresh } from '@/api';
import { childDay } from '@/components/child/childDay';
import { ChildTaskRow } from '@/components/child/ChildTaskRow';
import { DaySummary } from '@/components/child/DaySummary';
import { MyBadges, MyNewBadge } from '@/components/child/MyBadges';
import { TickSheet } from '@/components/child/TickSheet';
import { Banner, Card, EmptyState, ListCard, Screen, Section } from '@/components/common';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { TodaysLessons } from '@/components/lessons/TodaysLessons';
import { useFamily } from '@/hooks/data';
import { useNotificationPermission } from '@/hooks/usePushes';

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

const Day = memo(function Day({ onTick }: { onTick: (instance: TaskInstance) => void }) {
  const { child, today, progress, sentBack, todays, earlier, upcoming } = useFamily(childDay);

  const list = (title: string, instances: TaskInstance[]) =>
    instances.length > 0 && (
      <Section title={title}>
        <ListCard>
          {instances.map((instance) => (
            <ChildTaskRow key={instance.id} instance={instance} today={today} onTick={onTick} />
          ))}
        </ListCard>
      </Section>
    );

  return (
    <Screen title="Today" onRefresh={refresh}>
      <FamilyTimeNote />
      <MyNewBadge />
      {child && <DaySummary child={child} progress={progress} />}
      {list('Try again', sentBack)}
      {list('Your tasks', todays)}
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
      {list('From earlier', earlier)}
      <TodaysLessons />
      {list('Coming up', upcoming)}
      {child && <MyBadges child={child} />}
      <ReminderOffer />
    </Screen>
  );
});

export function TodayScreen() {
  const [ticking, setTicking] = useState<TaskInstance | null>(null);
  return (
    <>
      <Day onTick={setTicking} />
      {ticking && <TickSheet instance={ticking} onClose={() => setTicking(null)} />}
    </>
  );
}
