import { useEffect } from 'react';
import { z } from 'zod';
import { activeClient } from '@/offline/activeClient';
import { bestEffort } from '@/offline/storage/rows';
import { navigationRef } from '@/stores/navigation';

/** On the device, since the app may be closed while a password is looked up or reset. */
const heldCode = () => activeClient().deviceSetting('invitation', z.string().nullable());

/** Keeps the code of a link that was opened while signed out. */
export const holdInvitation = (code: string | null): void => bestEffort(heldCode().save(code));

export const heldInvitation = () =>
  heldCode()
    .load()
    .catch(() => null);

async function resume(): Promise<void> {
  const code = await heldCode().load();
  if (code === null || !navigationRef.isReady()) return;
  navigationRef.navigate('Join', { code });
  await heldCode().save(null);
}

/** Mounted on signing in: returns to the invitation that the person came for. */
export function ResumeInvitation() {
  useEffect(() => bestEffort(resume()), []);
  return null;
}
