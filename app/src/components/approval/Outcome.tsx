import { type Attempt, quoted } from '@chores/core';
import { byWhom } from '@/components/chores/byWhom';
import { Banner, IconCircle, ListCard, ListRow, Section } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { useFamilyMoment } from '@/hooks/useFamilyTime';

const VERBS = { waiting: 'Ticked', approved: 'Approved', rejected: 'Sent back', undone: 'Undone' };

function useVerdict({ outcome, decidedBy, decidedAt, doneAt }: Attempt) {
  const who = useFamily((family) => (decidedBy ? byWhom(family, decidedBy) : 'automatically'));
  return { verb: VERBS[outcome], who, when: useFamilyMoment(decidedAt ?? doneAt) };
}

/** Who decided the attempt on show, and when. */
export function Outcome({ attempt }: { attempt: Attempt }) {
  const { outcome, decidedBy, comment } = attempt;
  const { verb, who, when } = useVerdict(attempt);
  const byAnother = useFamily(({ me }) => decidedBy !== null && decidedBy !== me.id);
  return (
    <Banner
      tone={outcome === 'approved' && !byAnother ? 'brand' : 'info'}
      icon={outcome === 'approved' ? 'checkmark-circle' : 'arrow-undo'}
      title={`${byAnother ? `Already ${verb.toLowerCase()}` : verb} ${who}`}
      text={comment ? `${when}\n${quoted(comment)}` : when}
    />
  );
}

function EarlierAttempt({ attempt, childName }: { attempt: Attempt; childName: string }) {
  const { note, comment } = attempt;
  const { verb, who, when } = useVerdict(attempt);
  const lines = [
    when,
    note && `${childName}: ${quoted(note)}`,
    comment && `Reply: ${quoted(comment)}`,
  ];
  return (
    <ListRow
      title={`${verb} ${who}`}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<IconCircle icon="arrow-undo" tone="routine" />}
    />
  );
}

/** What was handed in before and how it was answered, the latest first. */
export function EarlierAttempts({
  attempts,
  childName,
}: {
  attempts: Attempt[];
  childName: string;
}) {
  if (attempts.length === 0) return null;
  return (
    <Section title="Earlier attempts">
      <ListCard>
        {[...attempts].reverse().map((attempt) => (
          <EarlierAttempt key={attempt.number} attempt={attempt} childName={childName} />
        ))}
      </ListCard>
    </Section>
  );
}
