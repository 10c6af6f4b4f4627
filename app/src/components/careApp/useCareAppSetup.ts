import type { Child, NewCareLink } from '@chores/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { confirm, toast } from '@/components/common';
import { useCareLink } from '@/components/map/useLocation';
import { showError } from '@/components/sync/showError';
import { useApiCall } from '@/hooks/data';

export function useCareAppSetup({ id, name }: Child) {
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
