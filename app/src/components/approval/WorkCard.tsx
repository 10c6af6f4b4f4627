import { type Attempt, type Child, quoted, type TaskInstance } from '@chores/core';
import { View } from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  CategoryIcon,
  Divider,
  IconCircle,
  ListCard,
  ListRow,
  PointsPill,
  Section,
  Text,
} from '@/components/common';
import { useFamily } from '@/hooks/useFamily';
import { useFamilyMoment, useZoneLabel } from '@/hooks/useTime';
import { formatDay, formatTime } from '@/utils/dates';
import { byWhom } from '@/utils/work';
import { AttemptFlags } from './WaitingRow';

interface WorkCardProps {
  instance: TaskInstance;
  attempt: Attempt;
  child: Child;
}

/** What a child handed in: the task, their note, and when they ticked it in the family's time. */
export function WorkCard({ instance, attempt, child }: WorkCardProps) {
  const today = useFamily((family) => family.today);
  const done = useFamilyMoment(attempt.doneAt);
  const zone = useZoneLabel(attempt.doneAt);
  const due = [formatDay(instance.date, today), instance.dueTime && formatTime(instance.dueTime)];

  return (
    <Card className="gap-4">
      <View className="items-center gap-1.5">
        <CategoryIcon category={instance.category} size={64} />
        <Text variant="title" level={2} center className="max-w-full">
          {instance.title}
        </Text>
        <Text variant="caption">Due: {due.filter(Boolean).join(', ')}</Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <PointsPill points={instance.points} />
          <AttemptFlags attempt={attempt} />
        </View>
      </View>
      {attempt.note ? (
        <Card tone="info" className="gap-1">
          <Text variant="label" tone="info">
            {child.name}’s note
          </Text>
          <Text>{attempt.note}</Text>
        </Card>
      ) : null}
      <Divider />
      <View className="flex-row items-center gap-3">
        <Avatar name={child.name} color={child.color} />
        <View className="flex-1">
          <Text variant="strong">{`Marked done ${attempt.by === 'child' ? 'by' : 'for'} ${child.name}`}</Text>
          <Text variant="caption">{zone ? `${done} (${zone})` : done}</Text>
          {attempt.sentLate && (
            <Text variant="caption">Ticked offline, and arrived after the day had ended.</Text>
          )}
        </View>
      </View>
    </Card>
  );
}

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
