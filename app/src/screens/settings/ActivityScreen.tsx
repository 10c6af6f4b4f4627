import {
  type Activity,
  type ActivityQuery,
  memberName,
  type Offset,
  wallClock,
} from '@chores/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Chip,
  ChipRow,
  EmptyState,
  IconCircle,
  ListCard,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { LOOKS } from '@/constants/looks';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { usePagedQuery } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { useNow, useZoneLabel } from '@/hooks/useTime';
import { useParams } from '@/stores/navigation';
import { formatDay, formatTime } from '@/utils/dates';

type ActivityFilter = Omit<ActivityQuery, 'cursor'>;

interface PeopleProps {
  label: string;
  everybody: string;
  people: { id: string; name: string; color?: string }[];
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

function People({ label, everybody, people, selectedId, onSelect }: PeopleProps) {
  if (people.length < 2 && !selectedId) return null;
  return (
    <ChipRow label={label} scroll>
      <Chip label={everybody} selected={!selectedId} onPress={() => onSelect(undefined)} />
      {people.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          tone="info"
          color={color}
          leading={<Avatar name={name} color={color} size={28} />}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}

interface FiltersProps {
  filter: ActivityFilter;
  onChange: (change: ActivityFilter) => void;
}

function ActivityFilters({ filter, onChange }: FiltersProps) {
  const adults = useFamily(({ caregivers, formerCaregivers }) => [
    ...caregivers.map(({ id, displayName }) => ({ id, name: displayName })),
    ...formerCaregivers.map(({ id, displayName }) => ({ id, name: `${displayName} (left)` })),
  ]);
  const children = useFamily((family) =>
    family.children.map(({ id, name, color }) => ({ id, name, color })),
  );
  return (
    <>
      <People
        label="Done by"
        everybody="Everyone"
        people={adults}
        selectedId={filter.caregiverId}
        onSelect={(caregiverId) => onChange({ caregiverId })}
      />
      <People
        label="About"
        everybody="All children"
        people={children}
        selectedId={filter.childId}
        onSelect={(childId) => onChange({ childId })}
      />
    </>
  );
}

const KINDS: Record<Activity['kind'], { icon: IconName; tone: Tone }> = {
  ticked: { icon: 'hand-right', tone: 'learning' },
  approved: { icon: 'checkmark', tone: 'brand' },
  rejected: { icon: 'return-down-back', tone: 'routine' },
  undone: { icon: 'arrow-undo', tone: 'neutral' },
  excused: { icon: 'bed', tone: 'neutral' },
  points: { icon: 'star', tone: 'points' },
  task: { icon: 'list', tone: 'chore' },
  child: { icon: 'happy', tone: 'learning' },
  family: { icon: 'people', tone: 'info' },
  reward: LOOKS.reward,
  piggy_bank: LOOKS.piggyBank,
  lesson: LOOKS.lesson,
  zone: { icon: 'location', tone: 'info' },
  sos: { icon: 'warning', tone: 'danger' },
  subscription: { icon: 'card', tone: 'brand' },
};

const ActivityRow = memo(function ActivityRow({ activity }: { activity: Activity }) {
  const { actorId, childIds, kind, summary, at } = activity;
  const { actor, about, time } = useFamily((family) => ({
    actor: memberName(family, actorId),
    about: childIds.filter((id) => id !== actorId).map((id) => memberName(family, id)),
    time: wallClock(family.offsets, at).time,
  }));
  return (
    <View accessible className="min-h-[60px] flex-row items-center gap-3 px-4 py-3">
      <IconCircle {...KINDS[kind]} />
      <View className="flex-1 gap-0.5">
        <Text>
          <Text variant="strong">{actor}</Text> {summary}
        </Text>
        <Text variant="caption">
          {[about.join(', '), formatTime(time)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
});

function byDay(items: Activity[], offsets: Offset[]): [string, Activity[]][] {
  const days = new Map<string, Activity[]>();
  for (const item of items) {
    const { day } = wallClock(offsets, item.at);
    days.set(day, [...(days.get(day) ?? []), item]);
  }
  return [...days];
}

export function ActivityScreen() {
  const navigation = useNavigation();
  const params = useParams<'Activity'>();
  const zone = useZoneLabel(useNow('minute'));
  const { today, offsets, filter } = useFamily((family) => ({
    today: family.today,
    offsets: family.offsets,
    filter: {
      caregiverId: params?.caregiverId,
      // The child may be deleted while this is open.
      childId: family.children.find(({ id }) => id === params?.childId)?.id,
    },
  }));
  const activity = usePagedQuery('listActivity', { query: filter });
  const days = useMemo(() => byDay(activity.items ?? [], offsets), [activity.items, offsets]);
  const narrow = (change: ActivityFilter) => navigation.dispatch(CommonActions.setParams(change));

  return (
    <Screen
      title="Activity"
      subtitle={zone ?? undefined}
      scroll={false}
      top={<ActivityFilters filter={filter} onChange={narrow} />}
    >
      <PagedList
        items={days}
        grouped={false}
        keyOf={([day]) => day}
        renderItem={([day, items]) => (
          <Section title={formatDay(day, today)}>
            <ListCard>
              {items.map((item) => (
                <ActivityRow key={item.id} activity={item} />
              ))}
            </ListCard>
          </Section>
        )}
        loading={activity.isPending || activity.isLoadingMore}
        onRetry={activity.error ? activity.refetch : undefined}
        onEndReached={activity.loadMore}
        onRefresh={activity.refetch}
        empty={
          <EmptyState
            icon="time"
            tone="info"
            title="Nothing here yet"
            text="Approvals, edits and points show up here, each with who made it."
            action={
              filter.caregiverId || filter.childId
                ? {
                    label: 'Show everything',
                    onPress: () => narrow({ caregiverId: undefined, childId: undefined }),
                  }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
