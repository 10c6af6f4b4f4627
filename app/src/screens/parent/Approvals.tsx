import { plural } from '@chores/core';
import { approveAll } from '@/components/approval/decisions';
import { QueueList } from '@/components/approval/QueueList';
import { useQueue } from '@/components/approval/waiting';
import { pointsIn } from '@/components/chores/work';
import { Button, Screen, TapGuard } from '@/components/common';

export default function Approvals() {
  const queues = useQueue();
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
              edits
              icon="checkmark-done"
              onPress={() => void approveAll(work)}
            />
          )
        }
      >
        <QueueList queues={queues} />
      </Screen>
    </TapGuard>
  );
}
