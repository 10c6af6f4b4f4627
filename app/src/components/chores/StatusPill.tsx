import { COUNTED_AS, type TaskInstance } from '@chores/core';
import { Pill, type PillProps } from '@/components/common';
import { STATUS_LOOKS } from './statusLooks';
import { isSentBack } from './work';

const SENT_BACK: PillProps = { label: 'Sent back', tone: 'routine', icon: 'arrow-undo' };

export function StatusPill({ instance }: { instance: TaskInstance }) {
  return (
    <Pill {...(isSentBack(instance) ? SENT_BACK : STATUS_LOOKS[COUNTED_AS[instance.status]])} />
  );
}
