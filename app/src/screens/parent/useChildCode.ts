import type { Child } from '@chores/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApiCall, useConnection, useQueuedEdits } from '@/hooks/data';
import { useLocked } from '@/hooks/useLocked';

export interface ChildCode {
  code: string;
  expiresAt: string;
  /** The device that the child had when the code was made. Any other has used the code. */
  replaces: string | null;
}

/** A child with no device gets a code as soon as the server can give one. Others have to ask. */
export function useChildCode({ id, pairedDeviceId }: Child) {
  const { attempt, busy, error } = useApiCall('createPairingCode');
  const [issued, setIssued] = useState<ChildCode | null>(null);
  const offline = useConnection() === 'offline';
  const locked = useLocked();
  const unsent = useQueuedEdits().some(
    ({ name, subjects }) => name === 'createChild' && subjects.includes(id),
  );

  const request = () =>
    attempt({ body: { kind: 'child', childId: id } }).then((answer) => {
      if (answer) setIssued({ ...answer, replaces: pairedDeviceId });
    });

  const due = !issued && !pairedDeviceId && !unsent && !offline && !locked;
  const requestFirst = useEffectEvent(request);
  useEffect(() => {
    if (due) void requestFirst();
  }, [due]);

  const paired = pairedDeviceId !== null && pairedDeviceId !== issued?.replaces;
  return { issued, paired, offline, locked, unsent, busy, error, request };
}
