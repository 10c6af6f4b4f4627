import { memberName, plural, plusDays, type TaskInstance } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { WaitingRow } from '@/components/approval/WaitingRow';
import { ApprovedForOtherDays, WorkRow } from '@/components/chores/WorkList';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconCircle,
  ListCard,
  ListRow,
  Section,
} from '@/components/common';
import { CardList } from '@/components/common/CardList';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useFamily, useSelectedChild } from '@/hooks/useFamily';
import { useQueue } from '@/hooks/useQueue';
import { useNow } from '@/hooks/useTime';
import { refresh } from '@/stores/family';
import { formatDay, timeAgo } from '@/utils/dates';
import { progressOf, workOn } from '@/utils/work';
import { HeroCard } from './HeroCard';

const SHOWN = 3;

/** The start of the family's queue, and the way to the rest. */
function WaitingApprovals() {
  const navigation = useNavigation();
  const now = Date.parse(useNow('minute'));
  const today = useFamily((family) => family.today);
  const hasTasks = useFamily(({ tasks }) => tasks.length > 0);
  const waiting = useQueue().flatMap(({ child, work }) =>
    work.map((instance) => ({ child, instance })),
  );
  // A new family's next step, adding a task, takes this place.
  if (!hasTasks && waiting.length === 0) return null;

  return (
    <Section title="Waiting for approval" count={waiting.length} countTone="points">
      <ListCard>
        {waiting.length === 0 && (
          <ListRow
            title="All caught up"
            subtitle="Ticked tasks arrive here."
            leading={<IconCircle icon="checkmark-done" tone="brand" />}
          />
        )}
        {waiting.slice(0, SHOWN).map(({ child: { name, color }, instance }) => {
          const { id, date, doneAt } = instance;
          const when = date === today ? timeAgo(doneAt ?? now, now) : formatDay(date, today);
          const row = { instance, name, color, caption: `${name} · ${when}` };
          return <WaitingRow key={id} {...row} />;
        })}
        {waiting.length > 1 && (
          <Button
            label={`See all ${waiting.length}`}
            variant="ghost"
            size="small"
            icon="list"
            onPress={() => navigation.navigate('Approvals')}
          />
        )}
      </ListCard>
    </Section>
  );
}

/** A miss ends a streak, and the day after is when somebody still remembers why it happened. */
function MissedYesterday({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const date = useFamily(({ today }) => plusDays(today, -1));
  const missed = useFamily((family) => progressOf(workOn(family, childId, date)).missed);
  if (missed === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon="calendar"
      text={`${plural(missed, 'task')} missed yesterday`}
      action={{
        label: 'Take a look',
        onPress: () => navigation.navigate('ChildsDay', { childId, date }),
      }}
    />
  );
}

function NothingToday({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const name = useFamily((family) => memberName(family, childId));
  return (
    <Card>
      <EmptyState
        compact
        icon="sunny"
        title={`Nothing for ${name} today`}
        action={{
          label: 'Add a task',
          edits: true,
          onPress: () => navigation.navigate('TaskEditor'),
        }}
        secondaryAction={{
          label: 'Get task ideas',
          icon: 'bulb',
          onPress: () => navigation.navigate('TaskIdeas', { childId }),
        }}
      />
    </Card>
  );
}

function SelectedChild() {
  const navigation = useNavigation();
  const child = useSelectedChild();
  if (!child) return null;
  const pair = () => navigation.navigate('PairChild', { childId: child.id });
  return (
    <>
      <HeroCard child={child} />
      {child.pairedDeviceId === null && (
        <Banner
          icon="phone-portrait"
          text={`Pair a device so ${child.name} can tick off tasks.`}
          action={{ label: 'Pair device', onPress: pair }}
        />
      )}
    </>
  );
}

/** Each part selects its own data, so that a change draws only the parts that show it. */
const Overview = memo(function Overview() {
  return (
    <>
      <ChildSwitcher />
      <FamilyTimeNote />
      <SelectedChild />
      <WaitingApprovals />
    </>
  );
});

interface DayProps {
  above: ReactNode;
  below: ReactNode;
}

const Day = memo(function Day(props: DayProps & { childId: string; work: TaskInstance[] }) {
  const { above, below, childId, work } = props;
  const today = useFamily((family) => family.today);
  const heading = (
    <Section title="Today’s tasks">
      {work.length === 0 && <NothingToday childId={childId} />}
    </Section>
  );
  return (
    <CardList
      header={
        <>
          {above}
          <Overview />
        </>
      }
      cards={[{ key: 'today', heading, data: work }]}
      renderRow={(instance) => <WorkRow instance={instance} day={today} />}
      footer={
        <>
          <ApprovedForOtherDays childId={childId} />
          <MissedYesterday childId={childId} />
          {below}
        </>
      }
      onRefresh={refresh}
    />
  );
});

/** Home's body. The tasks are below the fold, so what a tap changes above them shows first. */
export function FamilyDay(props: DayProps) {
  const childId = useAfterPaint(useSelectedChild()?.id) ?? '';
  const day = useFamily((family) => ({ childId, work: workOn(family, childId, family.today) }));
  return <Day {...props} {...useDeferredValue(day)} />;
}
