import { useNavigation } from '@react-navigation/native';
import { CategoryIcon, ListRow, Pill } from '@/components/common';
import { formatWeekdays } from '@/utils/dates';
import { RowDetails } from '../RowDetails';
import type { Idea } from './catalogue';

export function IdeaRow({ idea: { title, category, points, weekdays } }: { idea: Idea }) {
  const navigation = useNavigation();
  return (
    <ListRow
      testID="idea-row"
      title={title}
      leading={<CategoryIcon category={category} />}
      subtitle={<RowDetails points={points} text={formatWeekdays(weekdays)} />}
      action={
        <Pill
          label="Add"
          aria-label={`Add ${title}`}
          solid
          onPress={() => navigation.navigate('TaskEditor', { idea: title })}
        />
      }
    />
  );
}
