import { BadgeShelf } from '@/components/badges/BadgeShelf';
import { Screen } from '@/components/common';
import { useSelectedChild } from '@/hooks/useFamily';
import { refresh } from '@/stores/family';

export function BadgesScreen() {
  const child = useSelectedChild();
  return (
    <Screen title="My badges" onRefresh={refresh}>
      {child && <BadgeShelf child={child} />}
    </Screen>
  );
}
