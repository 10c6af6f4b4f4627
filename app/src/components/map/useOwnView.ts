import { useState } from 'react';

/** Where somebody has moved a map to. It is null until they do, and again for a new subject. */
export function useOwnView<View>(subject: string) {
  const [view, setView] = useState<View | null>(null);
  const [lastSubject, setLastSubject] = useState(subject);
  if (subject !== lastSubject) {
    setLastSubject(subject);
    setView(null);
  }
  return [view, setView] as const;
}
