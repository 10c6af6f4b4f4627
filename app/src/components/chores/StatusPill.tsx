import type { InstanceStatus, TaskInstance } from '@chores/core';
import { Pill, type PillProps } from '@/components/common';
import { isSentBack } from './work';

const STATUSES: Record<InstanceStatus, PillProps> = {
  open: { label: 'Open', tone: 'neutral' },
  done_pending: { label: 'Waiting', tone: 'info', icon: 'time' },
  approved: { label: 'Approved', tone: 'brand', icon: 'checkmark' },
  missed: { label: 'Missed', tone: 'danger', icon: 'close' },
  excused: { label: 'Excused', tone: 'neutral', icon: 'remove' },
};
const SENT_BACK: PillProps = { label: 'Sent back', tone: 'routine', icon: 'arrow-undo' };

export function StatusPill({ instance }: { instance: TaskInstance }) {
  return <Pill {...(isSentBack(instance) ? SENT_BACK : STATUSES[instance.status])} />;
}
