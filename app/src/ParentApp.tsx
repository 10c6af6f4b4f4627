import { ParentNavigator } from '@/navigation/ParentNavigator';
import { DataProvider } from '@/providers/DataProvider';
import { UiProvider } from '@/providers/UiProvider';
import { useSession } from '@/stores/session';

function Root() {
  const stage = useSession((session) => session.stage);
  return <UiProvider>{stage !== 'loading' && <ParentNavigator stage={stage} />}</UiProvider>;
}

export default function ParentApp() {
  return (
    <DataProvider app="parent">
      <Root />
    </DataProvider>
  );
}
