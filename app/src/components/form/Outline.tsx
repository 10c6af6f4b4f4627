import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';

interface OutlineProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The rounded box of a text or picker field. */
export function Outline({ focused, invalid, children }: OutlineProps) {
  const { edge, brand, danger } = useColors();
  const borderColor = invalid ? danger.text : focused ? brand.text : edge;
  return (
    <View
      className="min-h-[52px] flex-row items-center rounded-xl border bg-card px-1"
      style={{ borderColor, boxShadow: `0 0 0 ${focused ? 1 : 0}px ${borderColor}` }}
    >
      {children}
    </View>
  );
}
