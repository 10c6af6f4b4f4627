import { type Child, type InsightAction, insightsOf } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon, IconCircle, ListCard, Section, Text, Touchable } from '@/components/common';
import { useFamily } from '@/hooks/useFamily';
import { formatDate } from '@/utils/dates';
import type { PartProps } from '@/utils/report';

/** What to praise and what to change, each with the way to do it. */
export function Insights({ child, report, show }: PartProps & { child: Child }) {
  const { navigate } = useNavigation();
  const taskIds = useFamily(({ tasks }) => tasks.map(({ id }) => id));
  const insights = insightsOf(report, { name: child.name, taskIds });
  if (insights.length === 0) return null;

  function linkFor(action: InsightAction): [label: string, follow: () => void] {
    switch (action.to) {
      case 'task':
        return ['Edit the task', () => navigate('TaskEditor', { taskId: action.taskId })];
      case 'day':
        return [
          `See ${formatDate(action.date, 'EEEE')}`,
          () => show({ of: 'day', date: action.date }),
        ];
      case 'approvals':
        return ['Review them', () => navigate('Approvals')];
      case 'ideas':
        return ['See task ideas', () => navigate('TaskIdeas', { childId: child.id })];
      case 'points':
        return ['Give a bonus', () => navigate('Points', { childId: child.id })];
      case 'rewards':
        return ['See rewards', () => navigate('Rewards')];
    }
  }

  return (
    <Section title="Worth a word">
      <ListCard>
        {insights.map(({ kind, praise, text, action }) => {
          const [label, follow] = linkFor(action);
          return (
            <Touchable key={kind} onPress={follow} className="flex-row gap-3 p-4">
              <IconCircle
                icon={praise ? 'trophy' : 'bulb'}
                tone={praise ? 'brand' : 'routine'}
                size={36}
              />
              <View className="flex-1 gap-1">
                <Text>{text}</Text>
                <View className="flex-row items-center gap-0.5">
                  <Text variant="label" tone="brand">
                    {label}
                  </Text>
                  <Icon name="chevron-forward" size={15} tone="brand" />
                </View>
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </Section>
  );
}
