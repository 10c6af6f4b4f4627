import { CareAppSetup } from '@/components/careApp/CareAppSetup';
import { useChild } from '@/components/chores/useChild';
import { Screen } from '@/components/common';
import { useParams } from '@/navigation/params';
import { ChildGone } from './ChildGone';

export function CareAppScreen() {
  const { childId } = useParams<'CareApp'>();
  const child = useChild(childId);
  if (!child) return <ChildGone title="Care app" />;
  return (
    <Screen title="Care app" subtitle={child.name}>
      <CareAppSetup key={childId} child={child} />
    </Screen>
  );
}
