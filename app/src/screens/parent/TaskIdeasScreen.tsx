import type { Category, Child } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  CATEGORY_LOOKS,
  EmptyState,
  ListCard,
  Screen,
  SegmentedControl,
} from '@/components/common';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { NoChildren } from '@/components/family/NoChildren';
import { newIdeasFor } from '@/components/tasks/ideas/catalogue';
import { IdeaRow } from '@/components/tasks/ideas/IdeaRow';
import { WorkloadCard } from '@/components/tasks/ideas/WorkloadCard';
import { selectChild, useFamily, useSelectedChild } from '@/hooks/data';
import { useParams } from '@/navigation/params';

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
        action={{ label: 'Add a task', onPress: () => navigation.navigate('TaskEditor') }}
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
