import type { Child } from '@chores/core';
import { Banner, Button, IconCircle, ListCard, ListRow } from '@/components/common';
import { useLocked } from '@/hooks/useLocked';
import { isLoopback } from '@/hooks/usePublicAddress';
import { ClearHistoryRow } from './ClearHistoryRow';
import { SetupCode } from './SetupCode';
import { SetupSteps } from './SetupSteps';
import { useCareAppSetup } from './useCareAppSetup';

/** Takes a caregiver from no care app to its first point, and lets them disconnect it again. */
export function CareAppSetup({ child }: { child: Child }) {
  const { state, serverUrl, link, making, makeCode, disconnect } = useCareAppSetup(child);
  const locked = useLocked();
  const disconnectRow = state !== 'none' && (
    <ListRow
      title="Disconnect care app"
      titleTone="danger"
      leading={<IconCircle icon="unlink" tone="danger" />}
      chevron={false}
      onPress={disconnect}
    />
  );

  if (locked) {
    return (
      <>
        <Banner tone="points" text="Location is off without a subscription." />
        <ListCard>
          {disconnectRow}
          <ClearHistoryRow child={child} />
        </ListCard>
      </>
    );
  }
  if (state === 'connected') {
    return (
      <>
        <Banner
          tone="brand"
          title="Care app connected"
          text={`${child.name}’s phone has sent its position.`}
        />
        <ListCard>
          <ListRow
            title="Set up again"
            subtitle="For a new phone or another care app"
            leading={<IconCircle icon="qr-code" tone="info" />}
            onPress={makeCode}
          />
          {disconnectRow}
        </ListCard>
      </>
    );
  }
  return (
    <>
      {serverUrl && isLoopback(serverUrl) ? (
        <Banner
          tone="points"
          title="A phone cannot reach this server"
          text={`${serverUrl} works only on the computer that runs it. Start it with HOST=0.0.0.0, and with PUBLIC_URL set to an address that phones can reach.`}
        />
      ) : null}
      <SetupSteps
        childName={child.name}
        renderCode={(app) =>
          link && serverUrl ? (
            <SetupCode app={app} link={link} serverUrl={serverUrl} />
          ) : (
            <Button label="Make set-up code" icon="qr-code" loading={making} onPress={makeCode} />
          )
        }
      />
      {state === 'waiting' && <Banner icon="time" text="Waiting for the first position…" />}
      <ListCard>{disconnectRow}</ListCard>
    </>
  );
}
