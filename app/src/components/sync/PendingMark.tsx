import { Pill } from '@/components/common';
import { usePending } from '@/hooks/useSync';

/** Marks a record while the server lacks an edit to it, or to any of several ids. */
export function PendingMark({ id }: { id: string | null | undefined | string[] }) {
  const pending = usePending(...[id].flat());
  return pending ? <Pill label="Pending" tone="neutral" icon="cloud-upload-outline" /> : null;
}
