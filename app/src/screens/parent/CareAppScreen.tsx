import { CareAppSetup } from '@/components/careApp/CareAppSetup';
import { Screen } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { useParams } from '@/navigation/params';
import { ChildGone } from './ChildGone';

export function CareAppScreen() {
  const { childId } = useParams<'CareApp'>();
  const child = useFamily(({ children }) => children.find(({ id }) => id === childId));
  if (!child) return <ChildGone title="Care app" />;
  return (
    <Screen title="Care app" subtitle={child.name}>
      <CareAppSetup key={childId} child={child} />
    </Screen>
  );
}
