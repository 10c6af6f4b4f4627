import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { Icon, type IconName, Text, Touchable } from '@/components/common';
import { GUTTER } from '@/constants/tokens';
import { useColumnWidth } from '@/hooks/useColumnWidth';

const HEIGHT = 130;
const HEADROOM = 24;
/** The border and padding of the card around it, on both sides. */
const CARD_EDGES = 18;
const ICON = 14;

export interface Column {
  key: string;
  /** From the foot up. An icon tells the parts apart without their colour. */
  parts: { value: number; color: string; icon?: { name: IconName; color: string } }[];
  /** On top of the bar. */
  cap: ReactNode;
  label: string;
  /** All that the column shows, for screen readers. */
  spoken: string;
  highlighted?: boolean;
  onPress: () => void;
}

const totalOf = ({ parts }: Column) => parts.reduce((sum, { value }) => sum + value, 0);

/**
 * A stacked bar chart. The library's bars have no names and take taps only where they are drawn,
 * so a labelled, full-height button lies over each.
 */
export function Bars({ label, columns, max }: { label: string; columns: Column[]; max?: number }) {
  const width = useColumnWidth() - 2 * GUTTER - CARD_EDGES;
  const step = width / columns.length;
  const barWidth = Math.min(32, Math.round(step * 0.64));
  const top = max ?? Math.max(1, ...columns.map(totalOf));
  const heightOf = (value: number) => (HEIGHT * value) / top;

  const stackData = columns.map(({ parts }) => {
    const stacks = parts
      .filter(({ value }) => value > 0)
      .map(({ value, color, icon }, index) => ({
        value,
        color,
        marginBottom: index > 0 ? 1.5 : 0,
        innerBarComponent: () =>
          icon && heightOf(value) >= ICON + 4 ? (
            <View className="flex-1 items-center justify-center">
              <Icon {...icon} size={ICON} />
            </View>
          ) : null,
      }));
    return { stacks: stacks.length > 0 ? stacks : [{ value: 0, color: 'transparent' }] };
  });

  return (
    <View role="group" aria-label={label}>
      <View
        aria-hidden
        className="absolute overflow-hidden border-b border-line"
        style={{
          width,
          height: HEIGHT + HEADROOM + 1,
          paddingTop: HEADROOM,
          paddingLeft: (step - barWidth) / 2,
          pointerEvents: 'none',
        }}
      >
        <BarChart
          stackData={stackData}
          width={width}
          height={HEIGHT}
          maxValue={top}
          barWidth={barWidth}
          spacing={step - barWidth}
          initialSpacing={0}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={0}
          stackBorderTopLeftRadius={7}
          stackBorderTopRightRadius={7}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      </View>
      <View className="flex-row">
        {columns.map((column) => (
          <Touchable
            key={column.key}
            aria-label={column.spoken}

            onPress={column.onPress}
            className="flex-1 items-center gap-1.5"
          >
            <View
              className="items-center justify-end"
              style={{ height: HEIGHT + HEADROOM, paddingBottom: heightOf(totalOf(column)) + 3 }}
            >
              {column.cap}
            </View>
            <View className={`rounded-lg px-1 py-0.5 ${column.highlighted ? 'bg-brand-tint' : ''}`}>
              <Text
                variant="tiny"
                center
                tone={column.highlighted ? 'brand' : 'muted'}
                maxFontSizeMultiplier={1.1}
              >
                {column.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function Cap({ text }: { text: string }) {
  return (
    <Text variant="tiny" tone="neutral" maxFontSizeMultiplier={1.1}>
      {text}
    </Text>
  );
}
