import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { EmptyState, Screen } from '@/components/common';

type GoneProps = Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'text'>;

/** Stands in for a screen whose subject is no longer there. */
export function Gone({ screen, ...notice }: GoneProps & { screen: string }) {
  const navigation = useNavigation();
  return (
    <Screen title={screen}>
      <EmptyState {...notice} action={{ label: 'Go back', onPress: () => navigation.goBack() }} />
    </Screen>
  );
}

export function ChildGone({ title }: { title: string }) {
  return (
    <Gone
      screen={title}
      icon="person-outline"
      title="This child isn’t in your family"
      text="They may have been removed, or could not be saved."
    />
  );
}
