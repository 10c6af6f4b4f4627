import { useNavigation } from '@react-navigation/native';
import { EmptyState, Screen } from '@/components/common';

export function ChildGone({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="person-outline"
        title="This child isn’t in your family"
        text="They may have been removed, or could not be saved."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
