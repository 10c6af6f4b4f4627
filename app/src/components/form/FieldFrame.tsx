import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/common';

export interface FieldProps {
  label: string;
  hint?: string;
}

interface FieldFrameProps extends Partial<FieldProps> {
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label above a control, and its error or else its hint below. */
export function FieldFrame({ label, hint, error, ref, children }: FieldFrameProps) {
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row gap-1">
          <Icon name="alert-circle" size={18} tone="danger" />
          <Text variant="label" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}
