import { useNavigation } from '@react-navigation/native';
import { TaskLayout } from '@/components/chores/TaskLayout';
import { Pill } from '@/components/common';
import { formatWeekdays } from '@/utils/dates';
import type { Idea } from './catalogue';

export function IdeaRow({ idea }: { idea: Idea }) {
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
