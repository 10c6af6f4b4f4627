import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** A tab's header: a large green title, with room for a logo before it. */
export function LargeHeader({
  title,
  subtitle,
  leading,
  actions,
}: HeaderProps & { leading?: ReactNode }) {
  return (
    <View className="min-h-[64px] flex-row items-center gap-2.5 py-2 pl-5 pr-3">
      {leading}
      <View className="flex-1">
        <Text
          variant={leading ? 'heading' : 'title'}
          tone="brand"
          level={1}
          numberOfLines={leading ? 2 : 1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center">{actions}</View>
    </View>
  );
}

/** A back arrow and a centred title. */
export function StackHeader({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps & { onBack?: () => void }) {
  // Sides of equal weight centre the title, until wide actions need the room.
  const [actionsWidth, setActionsWidth] = useState(0);
  const side = 'grow basis-0 flex-row items-center';
  return (
    <View className="min-h-[56px] flex-row items-center gap-1 border-b border-line px-2">
      <View className={`${side} min-w-11`}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      </View>
      <View className="shrink py-1">
        <Text variant="heading" level={1} center numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" center numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className={`${side} justify-end`} style={{ minWidth: Math.max(44, actionsWidth) }}>
        <View
          className="flex-row items-center"
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}
