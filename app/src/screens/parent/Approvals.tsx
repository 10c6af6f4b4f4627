import { plural } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { refresh } from '@/api';
import { approveAll, pointsIn } from '@/components/approval/decisions';
import { daysOf, QueueDay } from '@/components/approval/QueueDay';
import { TapGuard } from '@/components/approval/TapGuard';
import { queueOf } from '@/components/approval/waiting';
import { Button, EmptyState, Screen } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { useFamily } from '@/hooks/data';

export default function Approvals() {
  const navigation = useNavigation();
  const queues = useFamily(queueOf);
  const work = queues.flatMap((queue) => queue.work);
  const summary = `${work.length} waiting · ${plural(pointsIn(work), 'point')}`;
  return (
    <TapGuard showing={work.length} className="flex-1">
      <Screen
        title="Approvals"
        subtitle={work.length > 0 ? summary : undefined}
        scroll={false}
        footer={
          work.length > 1 && (
            <Button
              label={`Approve all ${work.length}`}
              icon="checkmark-done"
              onPress={() => void approveAll(work)}
            />
          )
        }
      >
        <PagedList
          items={daysOf(queues)}
          keyOf={({ queue, date }) => `${queue.child.id} ${date}`}
          renderItem={(day) => <QueueDay {...day} />}
          grouped={false}
          header={<FamilyTimeNote />}
          onRefresh={refresh}
          empty={
            <EmptyState
              icon="checkmark-done"
              title="All caught up"
              text="Whatever your children tick off arrives here."
              action={{ label: 'Back to Home', onPress: () => navigation.navigate('Home') }}
            />
          }
        />
      </Screen>
    </TapGuard>
  );
}
