import { CareAppSetup } from '@/components/careApp/CareAppSetup';
import { Screen } from '@/components/common';
import { ChildGone } from '@/components/editor/Gone';
import { useChild } from '@/hooks/useFamily';
import { useParams } from '@/stores/navigation';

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
