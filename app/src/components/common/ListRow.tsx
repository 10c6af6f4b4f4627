import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/types';
import { type Lockable, useLockable } from '@/hooks/useLockable';
import { Icon } from './Icon';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleTone?: TextTone;
  /** Beside the title, where coming and going it moves no row under a finger. */
  mark?: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Something to read, such as a pill. It is part of the row's button. */
  trailing?: ReactNode;
  /** Something to press. It sits beside the row's button, since buttons cannot nest. */
  action?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  edits?: Lockable['edits'];
  'aria-label'?: string;
  testID?: string;
}

/** One line of a list, for use inside a ListCard. */
export function ListRow({
  title,
  titleTone,
  mark,
  subtitle,
  leading,
  trailing,
  action,
  chevron,
  testID,
  ...press
}: ListRowProps) {
  const leadsOn = chevron ?? (Boolean(press.onPress) && !action && !trailing);
  const sign: IconName | undefined = leadsOn ? 'chevron-forward' : undefined;
  const {
    icon,
    onPress,
    'aria-label': spoken,
  } = useLockable({ ...press, label: title, icon: sign });
  const layout = `min-h-[60px] flex-1 flex-row items-center gap-3 py-3 pl-4 ${action ? 'pr-2' : 'pr-4'}`;
  const heading = (
    <Text variant="strong" tone={titleTone}>
      {title}
    </Text>
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        {mark ? (
          <View className="flex-row items-start gap-x-1.5">
            <View className="flex-1">{heading}</View>
            <View className="-my-0.5">{mark}</View>
          </View>
        ) : (
          heading
        )}
        {typeof subtitle === 'string'
          ? subtitle !== '' && <Text variant="caption">{subtitle}</Text>
          : subtitle}
      </View>
      {trailing}
      {icon && <Icon name={icon} size={18} tone="muted" />}
    </>
  );
  return (
    <View testID={testID} className="flex-row items-center">
      {onPress ? (
        <Touchable aria-label={spoken} onPress={onPress} className={layout}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {action ? <View className="flex-row items-center gap-1 pr-3">{action}</View> : null}
    </View>
  );
}
