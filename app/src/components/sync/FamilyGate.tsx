import type { ReactNode } from 'react';
import { messageOf } from '@/api/errors';
import { Button, ErrorState, Screen, Skeleton, SkeletonList, Spinner } from '@/components/common';
import { useFirstLoad } from '@/hooks/useSync';
import { session, useSession } from '@/stores/session';
import { showError } from '@/stores/toastStore';

const signOut = () => void session.signOut().catch(showError);

function FirstLoad() {
  const { error, retrying, retry } = useFirstLoad();
  if (!error) {
    return (
      <Screen hideStatus>
        <Skeleton className="h-10 w-1/2 rounded-full" />
        <Skeleton className="h-40 rounded-2xl" />
        <SkeletonList />
      </Screen>
    );
  }
  return (
    <Screen hideStatus footer={<Button label="Sign out" variant="ghost" onPress={signOut} />}>
      <ErrorState title="Your family did not load" text={messageOf(error)} onRetry={retry} />
      {retrying && <Spinner label="Trying again" />}
    </Screen>
  );
}

/** Stands in for its children until the session's stage is known. It may wrap the navigator. */
export function FamilyGate({ children }: { children?: ReactNode }) {
  const loading = useSession(({ stage }) => stage === 'loading');
  return loading ? <FirstLoad /> : children;
}
