import { type Category, type Child, plural, type Task } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { TaskLayout } from '@/components/chores/TaskLayout';
import {
  Avatar,
  Card,
  EmptyState,
  ListCard,
  Pill,
  Screen,
  SegmentedControl,
  Text,
} from '@/components/common';
import { ChildSwitcher, NoChildren } from '@/components/family/ChildSwitcher';
import { CATEGORY_LOOKS } from '@/constants/looks';
import { selectChild, useFamily, useSelectedChild } from '@/hooks/useFamily';
import { useParams } from '@/stores/navigation';
import { formatWeekdays } from '@/utils/dates';
import { ageBandOf, currentTasksOf, type Idea, newIdeasFor } from '@/utils/taskIdeas';

function IdeaRow({ idea }: { idea: Idea }) {
  const navigation = useNavigation();
  const { title, weekdays } = idea;
  return (
    <TaskLayout
      testID="idea-row"
      task={idea}
      details={formatWeekdays(weekdays)}
      action={
        <Pill
          label="Add"
          edits
          aria-label={`Add ${title}`}
          solid
          onPress={() => navigation.navigate('TaskEditor', { idea: title })}
        />
      }
    />
  );
}

const weeklyPoints = ({ points, weekdays, takeTurns, childIds }: Task) =>
  (points * weekdays.length) / (takeTurns ? childIds.length : 1);

/** What the child has so far, which tells a parent when to stop adding and how to price rewards. */
function WorkloadCard({ child }: { child: Child }) {
  const { band, count, points } = useFamily((family) => {
    const tasks = currentTasksOf(family, child.id).filter(({ active }) => active);
    return {
      band: ageBandOf(child, family.today).label,
      count: tasks.length,
      points: Math.round(tasks.reduce((sum, task) => sum + weeklyPoints(task), 0)),
    };
  });
  const worth = points > 0 ? `, about ${plural(points, 'point')} a week` : '';
  return (
    <Card color={child.color} className="flex-row items-center gap-3" testID="workload">
      <Avatar name={child.name} color={child.color} />
      <View className="flex-1">
        <Text variant="strong">Ideas for ages {band}</Text>
        <Text variant="caption" tone="ink">
          {count === 0
            ? `Three to five tasks are a good start for ${child.name}.`
            : `${child.name} has ${plural(count, 'task')}${worth}.`}
        </Text>
      </View>
    </Card>
  );
}

const CATEGORIES = Object.values(CATEGORY_LOOKS).map(({ value, label }) => ({ value, label }));

function Ideas({ child, category }: { child: Child; category: Category }) {
  const navigation = useNavigation();
  const ideas = useFamily((family) =>
    newIdeasFor(family, child).filter((idea) => idea.category === category),
  );
  if (ideas.length === 0) {
    return (
      <EmptyState
        icon="bulb"
        title={`${child.name} has all of these`}
        text="Try another category, or write your own."
        action={{
          label: 'Add a task',
          edits: true,
          onPress: () => navigation.navigate('TaskEditor'),
        }}
      />
    );
  }
  return (
    <ListCard>
      {ideas.map((idea) => (
        <IdeaRow key={idea.title} idea={idea} />
      ))}
    </ListCard>
  );
}

export function TaskIdeasScreen() {
  const childId = useParams<'TaskIdeas'>()?.childId;
  const child = useSelectedChild();
  const [category, setCategory] = useState<Category>('chore');
  useEffect(() => {
    if (childId) selectChild(childId);
  }, [childId]);

  if (!child) {
    return (
      <Screen title="Task ideas">
        <NoChildren />
      </Screen>
    );
  }
  return (
    <Screen
      title="Task ideas"
      top={
        <>
          <ChildSwitcher />
          <SegmentedControl
            label="Category"
            options={CATEGORIES}
            value={category}
            onChange={setCategory}
          />
        </>
      }
    >
      <WorkloadCard child={child} />
      <Ideas child={child} category={category} />
    </Screen>
  );
}
