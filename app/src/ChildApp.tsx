import { FamilyGate } from '@/components/sync/FamilyGate';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { usePushReceived } from '@/hooks/usePushes';
import { ChildNavigator } from '@/navigation/ChildNavigator';
import { DataProvider } from '@/providers/DataProvider';
import { UiProvider } from '@/providers/UiProvider';
import { UnlockProvider } from '@/providers/UnlockProvider';
import { useSession } from '@/stores/session';
import { showNews, toast } from '@/stores/toastStore';

const askForParent = () => toast({ message: 'Ask a parent to subscribe first.', tone: 'info' });

function ChildScreens() {
  const paired = useSession(({ stage }) => stage === 'family');
  usePushReceived(({ title, body }) =>
    showNews({ message: [title, body].filter(Boolean).join('\n') }),
  );
  return <ChildNavigator stage={paired ? 'paired' : 'unpaired'} statusBanner={<SyncBanner />} />;
}

export default function ChildApp() {
  return (
    <DataProvider app="child">
      <UiProvider>
        <FamilyGate>
          <UnlockProvider unlock={askForParent}>
            <ChildScreens />
          </UnlockProvider>
        </FamilyGate>
      </UiProvider>
    </DataProvider>
  );
}
