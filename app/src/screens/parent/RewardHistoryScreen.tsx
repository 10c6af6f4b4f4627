import { type ChildRequest, isUndecided, LIMITS } from '@chores/core';
import { useState } from 'react';
import { EmptyState, Screen, SegmentedControl } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { RequestRow } from '@/components/rewards/RequestRow';
import { LOOKS } from '@/constants/looks';
import { usePagedQuery } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { newestFirst } from '@/hooks/useRewards';
import { refresh } from '@/stores/family';

const KINDS = [
  {
    value: 'redemptions',
    label: 'Requests',
    query: 'listRedemptions',
    look: LOOKS.reward,
    text: 'Rewards that your children choose are listed here.',
  },
  {
    value: 'proposals',
    label: 'Proposals',
    query: 'listProposals',
    look: LOOKS.proposal,
    text: 'Children can suggest rewards in their app.',
  },
] as const;

/** The view has the latest, with unsent edits. The server is asked only if there may be more. */
function History({ kind }: { kind: (typeof KINDS)[number] }) {
  const latest = useFamily((family): ChildRequest[] => family[kind.value]);
  const enabled = latest.filter((request) => !isUndecided(request)).length >= LIMITS.pageSize;
  const older = usePagedQuery(kind.query, {}, { enabled });
  const byId = new Map([...(older.items ?? []), ...latest].map((one) => [one.id, one]));
  return (
    <PagedList
      items={newestFirst([...byId.values()])}
      keyOf={({ id }) => id}
      renderItem={(request) => <RequestRow request={request} />}
      empty={<EmptyState {...kind.look} title={`No ${kind.label.toLowerCase()} yet`} text={kind.text} />}
      loading={older.isLoadingMore}
      onRetry={older.error ? older.refetch : undefined}
      onEndReached={older.loadMore}
      onRefresh={refresh}
    />
  );
}

export function RewardHistoryScreen() {
  const [shown, setShown] = useState<(typeof KINDS)[number]['value']>('redemptions');
  return (
    <Screen
      title="Reward history"
      scroll={false}
      top={<SegmentedControl label="Show" options={KINDS} value={shown} onChange={setShown} />}
    >
      {KINDS.map((kind) => kind.value === shown && <History key={kind.value} kind={kind} />)}
    </Screen>
  );
}
