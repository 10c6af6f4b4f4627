import type { Child, TaskInstance } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useInstanceActions } from '@/components/approval/useInstanceActions';
import { InstanceRow } from '@/components/chores/InstanceRow';
import { Card, EmptyState, ListCard, Section } from '@/components/common';

export function TodaysTasks({ child, today }: { child: Child; today: TaskInstance[] }) {
  const navigation = useNavigation();
  const open = useInstanceActions();
  return (
    <Section title="Today’s tasks">
      {today.length === 0 && (
        <Card>
          <EmptyState
            compact
            icon="sunny"
            title={`Nothing for ${child.name} today`}
            action={{ label: 'Add a task', onPress: () => navigation.navigate('TaskEditor') }}
          />
        </Card>
      )}
      <ListCard>
        {today.map((instance) => (
          <InstanceRow key={instance.id} instance={instance} onPress={() => open(instance)} />
        ))}
      </ListCard>
    </Section>
  );
}
