import type { Child, NewCareLink } from '@chores/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isLoopback } from '@/api/serverAddress';
import { Banner, Button, IconCircle, ListCard, ListRow } from '@/components/common';
import { useApiCall } from '@/hooks/useApi';
import { useLocked } from '@/hooks/useFamily';
import { useCareLink } from '@/hooks/useLocation';
import { confirm } from '@/stores/sheetStore';
import { showError, toast } from '@/stores/toastStore';
import { ClearHistoryRow } from './ClearHistoryRow';
import { SetupCode, SetupSteps } from './SetupSteps';

function useCareAppSetup({ id, name }: Child) {
  const queries = useQueryClient();
  // The server keeps no secret, so its code can be shown only where it was made.
  const [made, setMade] = useState<NewCareLink | null>(null);
  const { data: status, refetch } = useCareLink(id, { eager: made !== null });
  const creating = useApiCall('createCareLink');
  const revoking = useApiCall('revokeCareLink');
  const state = status?.state ?? 'none';

  const justConnected = made !== null && state === 'connected';
  useEffect(() => {
    if (!justConnected) return;
    toast({ message: `${name}’s first position arrived` });
    void queries.invalidateQueries({ queryKey: ['getPosition'] });
  }, [justConnected, name, queries]);

  async function change(work: () => Promise<NewCareLink | null>) {
    try {
      const link = await work();
      await refetch();
      setMade(link);
    } catch (error) {
      showError(error);
    }
  }

  async function makeCode() {
    const sure =
      state === 'none' ||
      (await confirm({
        title: 'Make a new set-up code?',
        message: `The last one stops working. No position arrives until ${name}’s phone has the new one.`,
        confirmLabel: 'Make new code',
      }));
    if (sure) await change(() => creating.run({ id }));
  }

  async function disconnect() {
    const sure = await confirm({
      title: 'Disconnect the care app?',
      message: `${name}’s phone can no longer send a position or an SOS through it. The history stays.`,
      confirmLabel: 'Disconnect',
      danger: true,
    });
    if (sure) await change(() => revoking.run({ id }).then(() => null));
  }

  return {
    state,
    serverUrl: status?.serverUrl,
    link: state === 'waiting' ? made : null,
    making: creating.busy,
    makeCode: () => void makeCode(),
    disconnect: () => void disconnect(),
  };
}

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
          text={`${serverUrl} works only on the computer that runs it. Ask whoever set it up to give it an address that phones can reach.`}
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
