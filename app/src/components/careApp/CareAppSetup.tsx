import { type Child, type NewCareLink, NO_CARE_LINK } from '@chores/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isLoopback } from '@/api/serverAddress';
import type { InputOf } from '@/api/types';
import { Banner, Button, IconCircle, ListCard, ListRow } from '@/components/common';
import { apiQuery, useApiCall } from '@/hooks/useApi';
import { useLocked } from '@/hooks/useFamily';
import { useCareLink } from '@/hooks/useLocation';
import { confirm, type Confirmation } from '@/stores/sheetStore';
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

  /** Both changes end the link that there is, so they name it, and ask first. */
  async function change(
    question: Confirmation,
    send: (input: InputOf<'createCareLink'>) => Promise<NewCareLink | null>,
  ) {
    try {
      const shown = status?.linkId ? status : (await refetch({ throwOnError: true })).data;
      if (!shown || (shown.state !== 'none' && !(await confirm(question)))) return;
      const link = await send({ id, query: { shownAs: shown.linkId } });
      const { linkId = NO_CARE_LINK } = link ?? {};
      const { queryKey } = apiQuery('getCareLink', { id });
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, { ...shown, linkId, state: link ? 'waiting' : 'none' });
      setMade(link);
    } catch (error) {
      showError(error);
      void refetch();
    }
  }

  const makeCode = () =>
    change(
      {
        title: 'Make a new set-up code?',
        message: `The last one stops working. No position arrives until ${name}’s phone has the new one.`,
        confirmLabel: 'Make new code',
      },
      creating.run,
    );

  const disconnect = () =>
    change(
      {
        title: 'Disconnect the care app?',
        message: `${name}’s phone can no longer send a position or an SOS through it. The history stays.`,
        confirmLabel: 'Disconnect',
        danger: true,
      },
      (input) => revoking.run(input).then(() => null),
    );

  const isCurrent = made?.linkId === status?.linkId;
  return {
    state,
    serverUrl: status?.serverUrl,
    link: state === 'waiting' && isCurrent ? made : null,
    replaced: made !== null && !isCurrent,
    making: creating.busy,
    makeCode: () => void makeCode(),
    disconnect: () => void disconnect(),
  };
}

/** Takes a caregiver from no care app to its first point, and lets them disconnect it again. */
export function CareAppSetup({ child }: { child: Child }) {
  const { state, serverUrl, link, replaced, making, makeCode, disconnect } = useCareAppSetup(child);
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
      {replaced && (
        <Banner
          tone="points"
          text="The code that you made no longer works: it was replaced or cancelled."
        />
      )}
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
