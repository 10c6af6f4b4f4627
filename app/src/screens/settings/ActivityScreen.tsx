import { type Activity, type Offset, wallClock } from '@chores/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { type ActivityFilter, ActivityFilters } from '@/components/activity/ActivityFilters';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { EmptyState, ListCard, Screen, Section } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { useFamily, useNow, usePagedQuery } from '@/hooks/data';
import { useZoneLabel } from '@/hooks/useFamilyTime';
import { useParams } from '@/navigation/params';
import { formatDay } from '@/utils/dates';

function byDay(items: Activity[], offsets: Offset[]): [string, Activity[]][] {
  const days = new Map<string, Activity[]>();
  for (const item of items) {
    const { day } = wallClock(offsets, item.at);
    days.set(day, [...(days.get(day) ?? []), item]);
  }
  return [...days];
}

export default function ActivityScreen() {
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
