import { View } from 'react-native';
import { Text } from './Text';

/** A red count for the corner of an icon. Its owner's label must say the number. */
export function CountBadge({ count, className = '' }: { count: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={`absolute min-w-[22px] items-center rounded-full border-2 border-card bg-danger-fill px-1 py-px ${className}`}
    >
      <Text variant="tiny" weight="heavy" className="text-danger-on">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
