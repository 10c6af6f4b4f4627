import { refresh } from '@/api';
import { BadgeShelf } from '@/components/badges/BadgeShelf';
import { useChild } from '@/components/chores/useChild';
import { Screen } from '@/components/common';
import { useParams } from '@/navigation/params';
import { ChildGone } from './ChildGone';

export default function Badges() {
  const child = useChild(useParams<'Badges'>().childId);
  if (!child) return <ChildGone title="Badges" />;
  return (
    <Screen title="Badges" subtitle={child.name} onRefresh={refresh}>
      <BadgeShelf child={child} />
    </Screen>
  );
}
