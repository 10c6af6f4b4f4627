import { useEffect } from 'react';
import { PushListener } from '@/components/alerts/PushListener';
import { BadgeCelebration } from '@/components/badges/BadgeCelebration';
import { ResumeInvitation } from '@/components/caregivers/ResumeInvitation';
import { OfflineReports } from '@/components/report/OfflineReports';
import { SosAlarm } from '@/components/sos/SosAlarm';
import { FamilyGate } from '@/components/sync/FamilyGate';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { deleteSharedFiles } from '@/gateways/saveFile';
import { ParentNavigator } from '@/navigation/ParentNavigator';
import { bestEffort } from '@/offline/storage/rows';
import { DataProvider } from '@/providers/DataProvider';
import { UiProvider } from '@/providers/UiProvider';
import { UnlockProvider } from '@/providers/UnlockProvider';
import { openSubscription } from '@/stores/navigation';
import { useSession } from '@/stores/session';

function ParentScreens() {
  const stage = useSession((session) => session.stage);
  if (stage === 'loading') return null;
  return (
    <ParentNavigator stage={stage} statusBanner={<SyncBanner />}>
      {stage !== 'signedOut' && <ResumeInvitation />}
      {stage === 'family' && (
        <>
          <PushListener />
          <BadgeCelebration />
          <OfflineReports />
          <SosAlarm />
        </>
      )}
    </ParentNavigator>
  );
}

export default function ParentApp() {
  useEffect(() => bestEffort(deleteSharedFiles()), []);
  return (
    <DataProvider app="parent">
      <UiProvider>
        <FamilyGate>
          <UnlockProvider unlock={openSubscription}>
            <ParentScreens />
          </UnlockProvider>
        </FamilyGate>
      </UiProvider>
    </DataProvider>
  );
}
