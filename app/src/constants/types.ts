import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** As a button's, where it is drawn as one. */
  edits?: boolean;
}

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
}
