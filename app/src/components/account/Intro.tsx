import { View } from 'react-native';
import { Logo, Text } from '@/components/common';

export function Intro({ title, text, level = 2 }: { title: string; text: string; level?: 1 | 2 }) {
  return (
    <View className="items-center gap-2 pb-2">
      <Logo variant="parent" size={72} />
      <Text variant="title" level={level} center>
        {title}
      </Text>
      <Text tone="muted" center>
        {text}
      </Text>
    </View>
  );
}
