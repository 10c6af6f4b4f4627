import { memberName, type Task } from '@chores/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconCircle, ListCard, ListRow, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { useFamilyMoment } from '@/hooks/useFamilyTime';
import { askToDelete, pauseOrResume } from './taskActions';

function Credit({ verb, by, at }: { verb: string; by: string | null; at: string }) {
  const name = useFamily((family) => memberName(family, by));
  return (
    <Text variant="caption" center>
      {`${verb} by ${name} · ${useFamilyMoment(at)}`}
    </Text>
  );
}

/** What can be done with a stored task, and who made it. */
export function TaskOptions({ task, onDeleted }: { task: Task; onDeleted: () => void }) {
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        <ListRow
          title="Duplicate"
          leading={<IconCircle icon="copy" tone="info" size={36} />}
          onPress={() =>
            navigation.dispatch(StackActions.replace('TaskEditor', { copyOf: task.id }))
          }
        />
        <ListRow
          title={task.active ? 'Pause task' : 'Resume task'}
          leading={<IconCircle icon={task.active ? 'pause' : 'play'} tone="info" size={36} />}
          chevron={false}
          onPress={() => void pauseOrResume(task)}
        />
        <ListRow
          title="Delete task"
          titleTone="danger"
          leading={<IconCircle icon="trash" tone="danger" size={36} />}
          chevron={false}
          onPress={() => void askToDelete(task).then((deleted) => deleted && onDeleted())}
        />
      </ListCard>
      <View className="gap-0.5">
        <Credit verb="Added" by={task.createdBy} at={task.createdAt} />
        {task.editedAt ? <Credit verb="Edited" by={task.editedBy} at={task.editedAt} /> : null}
      </View>
    </>
  );
}
