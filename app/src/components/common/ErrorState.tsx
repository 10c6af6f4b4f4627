import { View } from 'react-native';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  text?: string;
  onRetry: () => void;
  compact?: boolean;
}

/** Shown in place of something that could not be loaded. */
export function ErrorState({
  title = 'This did not load',
  text = 'Check your connection, then try again.',
  onRetry,
  compact,
}: ErrorStateProps) {
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-offline"
        tone="routine"
        title={title}
        text={text}
        compact={compact}
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}
