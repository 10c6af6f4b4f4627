import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { FlatList } from 'react-native';
import { refresh } from '@/api';
import { EmptyState } from '@/components/common';
import { BottomClearanceContext } from '@/components/common/screenContext';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { GUTTER } from '@/constants/tokens';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { QueueDay } from './QueueDay';
import type { ChildsQueue } from './waiting';

/** Not a FlashList: its recycling would part headings from their rows for a screen reader. */
export function QueueList({ queues }: { queues: ChildsQueue[] }) {
  const navigation = useNavigation();
  const paddingBottom = useContext(BottomClearanceContext);
  const refreshControl = usePullToRefresh(refresh);
  const days = queues.flatMap((queue) =>
    [...new Set(queue.work.map(({ date }) => date))].map((date) => ({ queue, date })),
  );
  return (
    <FlatList
      data={days}
      keyExtractor={({ queue, date }) => `${queue.id} ${date}`}
      renderItem={({ item }) => <QueueDay {...item} />}
      initialNumToRender={4}
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingBottom }}
      ListHeaderComponent={<FamilyTimeNote className="pt-3" />}
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done"
          title="All caught up"
          text="Whatever your children tick off arrives here."
          action={{ label: 'Back to Home', onPress: () => navigation.navigate('Home') }}
        />
      }
    />
  );
}
