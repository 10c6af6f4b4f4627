import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
}
