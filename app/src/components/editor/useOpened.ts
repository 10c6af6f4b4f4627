import { useState } from 'react';

/** A record as it first appeared, so that an editor sends only its own user's changes. */
export function useOpened<Item>(current: Item | undefined): Item | undefined {
  const [opened, setOpened] = useState(current);
  // After a link is opened, the record may arrive only with the next snapshot.
  if (current && !opened) setOpened(current);
  return opened;
}
