import { View } from 'react-native';
import {
  CATEGORY_LOOKS,
  CategoryIcon,
  ListCard,
  ProgressBar,
  Section,
  Text,
  Touchable,
} from '@/components/common';
import type { PartProps } from './details';
import { doneOf, percent } from './wording';

export function CategoryRates({ report, show }: PartProps) {
  return (
    <Section title="By category">
      <ListCard>
        {report.categories.map((share) => {
          const { category, done, assigned, rate } = share;
          const { label, tone } = CATEGORY_LOOKS[category];
          return (
            <Touchable
              key={category}
              aria-label={`${label}: ${doneOf(share)} done, ${percent(rate)}`}
              onPress={() =>
                show({ of: 'work', title: label, matches: (one) => one.category === category })
              }
              className="flex-row items-center gap-3 px-4 py-3"
            >
              <CategoryIcon category={category} />
              <View className="flex-1 gap-1.5">
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                  <Text variant="strong" className="grow">
                    {label}
                  </Text>
                  <Text variant="caption">{doneOf(share)}</Text>
                  <Text variant="label" weight="heavy">
                    {percent(rate)}
                  </Text>
                </View>
                <ProgressBar value={done} max={assigned} label={label} tone={tone} height={8} />
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </Section>
  );
}
