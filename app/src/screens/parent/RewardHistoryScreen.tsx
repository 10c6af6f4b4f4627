import { useState } from 'react';
import { EmptyState, Screen, SegmentedControl } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { RequestRow } from '@/components/rewards/RequestRow';
import { LOOKS } from '@/constants/looks';
import { useRequests } from '@/hooks/useRequests';
import { refresh } from '@/stores/family';

const KINDS = [
  {
    value: 'redemptions',
    label: 'Requests',
    look: LOOKS.reward,
    text: 'Rewards that your children choose are listed here.',
  },
  {
    value: 'proposals',
    label: 'Proposals',
    look: LOOKS.proposal,
    text: 'Children can suggest rewards in their app.',
  },
] as const;

function History({ kind }: { kind: (typeof KINDS)[number] }) {
  return (
    <PagedList
      {...useRequests([kind.value])}
      keyOf={({ id }) => id}
      renderItem={(request) => <RequestRow request={request} />}
      empty={
        <EmptyState {...kind.look} title={`No ${kind.label.toLowerCase()} yet`} text={kind.text} />
      }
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
