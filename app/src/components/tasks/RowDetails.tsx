import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PointsPill, Text } from '@/components/common';

interface RowDetailsProps {
  points: number;
  text: string;
  children?: ReactNode;
}

/** The line under a task's or an idea's title: its points, any marks, and its schedule. */
export function RowDetails({ points, text, children }: RowDetailsProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <PointsPill points={points} />
      {children}
      <Text variant="caption" className="shrink">
        {text}
      </Text>
    </View>
  );
}
