import type { Badge } from '@chores/core';
import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { activeClient } from '@/offline/activeClient';
import { bestEffort } from '@/offline/storage/rows';
import { currentFamily } from '@/stores/family';
import { celebrate } from '@/stores/toastStore';
import { useFamily } from './useFamily';

export const keyOfBadge = ({ childId, type }: Badge): string => `${childId} ${type}`;

const turns = new Mutex();

/**
 * Gives the badges that this device has not seen, and remembers them. Whatever was earned before
 * the device first saw the family is no news.
 */
const claimUnseen = (badges: Badge[], familyId: string) =>
  turns.runExclusive(async () => {
    const stored = activeClient().setting(`badges/${familyId}`, z.array(z.string()));
    const seen = await stored.load();
    const unseen = badges.filter((badge) => !seen?.includes(keyOfBadge(badge)));
    // A deleted child's go with them.
    const kept = seen?.filter((key) =>
      currentFamily()?.children.some(({ id }) => key.startsWith(id)),
    );
    if (!seen || unseen.length > 0 || kept?.length !== seen.length) {
      await stored.save([...(kept ?? []), ...unseen.map(keyOfBadge)]);
    }
    return seen ? unseen : [];
  });

/** The badge to celebrate, newest first: each comes once on a device, and `done` moves on. */
export function useNewBadge(): { badge: Badge | undefined; done: () => void } {
  const badges = useFamily((family) => family.badges);
  const familyId = useFamily(({ family }) => family.id);
  const [fresh, setFresh] = useState<Badge[]>([]);
  const [badge] = fresh;

  useEffect(() => {
    const add = (unseen: Badge[]) => unseen.length > 0 && setFresh((old) => [...unseen, ...old]);
    bestEffort(claimUnseen(badges, familyId).then(add));
  }, [badges, familyId]);

  useEffect(() => {
    if (badge) celebrate();
  }, [badge]);

  return { badge, done: useCallback(() => setFresh((old) => old.slice(1)), []) };
}
