import { type Attempt, memberName, whenInWords } from '@chores/core';
import { Banner } from '@/components/common';
import { useConnection, useFamily, usePending } from '@/hooks/data';

/** Who decided an attempt and when, or that the decision has yet to reach the server. */
export function Outcome({ instanceId, attempt }: { instanceId: string; attempt: Attempt }) {
  const { outcome, decidedBy, decidedAt, comment } = attempt;
  const { mine, who, when } = useFamily((family) => ({
    mine: decidedBy === family.me.id,
    who: decidedBy && memberName(family, decidedBy),
    when: decidedAt && whenInWords(family.offsets, decidedAt, family.today),
  }));
  const pending = usePending(instanceId);
  const offline = useConnection() === 'offline';
  if (outcome === 'waiting') return null;

  const verb = { approved: 'approved', rejected: 'sent back', undone: 'undone' }[outcome];
  const by = mine ? ' by you' : who ? ` by ${who}` : '';
  const title = `${mine ? verb.replace(/^./, (first) => first.toUpperCase()) : `Already ${verb}`}${by}`;
  const decided = [`Decided ${when}.`, comment].filter(Boolean).join('\n');
  return (
    <Banner
      tone={mine && outcome === 'approved' ? 'brand' : 'info'}
      icon={outcome === 'approved' ? 'checkmark-circle' : 'arrow-undo'}
      title={title}
      text={mine && pending && offline ? 'Offline – will send when connected' : decided}
    />
  );
}
