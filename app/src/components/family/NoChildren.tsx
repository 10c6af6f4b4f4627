import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/components/common';

export function NoChildren() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="happy"
      title="Add a child first"
      text="Then you can give them tasks, and see how each week goes."
      action={{ label: 'Add child', onPress: () => navigation.navigate('ChildEditor') }}
    />
  );
}
