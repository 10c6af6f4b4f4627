import { BadgeShelf } from '@/components/badges/BadgeShelf';
import { Screen } from '@/components/common';
import { ChildGone } from '@/components/editor/Gone';
import { useChild } from '@/hooks/useFamily';
import { refresh } from '@/stores/family';
import { useParams } from '@/stores/navigation';

export function BadgesScreen() {
  const child = useChild(useParams<'Badges'>().childId);
  if (!child) return <ChildGone title="Badges" />;
  return (
    <Screen title="Badges" subtitle={child.name} onRefresh={refresh}>
      <BadgeShelf child={child} />
    </Screen>
  );
}
