import { View } from 'react-native';
import { ErrorState, Skeleton } from '@/components/common';
import type { ReportState } from '@/hooks/useReports';
import { useConnection } from '@/hooks/useSync';

/** A week that is on its way, or that could not be fetched. */
export function ReportPending({ failed, retry }: Pick<ReportState, 'failed' | 'retry'>) {
  const offline = useConnection() === 'offline';
  if (failed) {
    const notStored = {
      title: 'This week is not on this device',
      text: 'Open it once with a connection, and it stays readable offline.',
    };
    return <ErrorState onRetry={retry} {...(offline && notStored)} />;
  }
  return (
    <View role="progressbar" aria-label="Loading the report" className="gap-3">
      <Skeleton className="h-56 rounded-2xl" />
      <Skeleton className="h-24 rounded-2xl" />
      <Skeleton className="h-24 rounded-2xl" />
    </View>
  );
}
