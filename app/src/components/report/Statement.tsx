import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon, ListCard, PointsPill, Section, Text, Touchable } from '@/components/common';
import { entryTitle, type PartProps, statementLines } from '@/utils/report';
import { formatNumber, formatSigned } from '@/utils/text';

const LINES_OF_REWARDS = 4;
const LINE = 'min-h-12 flex-row items-center gap-2 px-4 py-2.5';

const signed = (change: number) => (change === 0 ? '0' : formatSigned(change));

/** From the opening balance to the closing one, with the rewards bought. */
export function Statement({ report, show }: PartProps) {
  const navigation = useNavigation();
  const { childId, points, inProgress } = report;
  // A balance is made of the whole history before it.
  const openHistory = () => navigation.navigate('Points', { childId });
  return (
    <Section title="Points" action={{ label: 'History', onPress: openHistory }}>
      <ListCard>
        <Touchable onPress={openHistory} className={LINE}>
          <Text tone="muted" className="flex-1">
            Opening balance
          </Text>
          <Text variant="strong">{formatNumber(points.opening)}</Text>
        </Touchable>
        {statementLines(report).map(({ sum, label, change, entries }) => (
          <Touchable key={sum} onPress={() => show({ of: sum })} className={LINE}>
            <View className="flex-1">
              <View className="flex-row items-center gap-1">
                <Text className="shrink">{label}</Text>
                <Icon name="chevron-forward" size={14} tone="muted" />
              </View>
              {sum === 'spent' && entries.length > 0 && (
                <Text variant="caption" numberOfLines={LINES_OF_REWARDS}>
                  {entries.map(entryTitle).join(' · ')}
                </Text>
              )}
            </View>
            <Text variant="strong" tone={change > 0 ? 'brand' : 'ink'}>
              {signed(change)}
            </Text>
          </Touchable>
        ))}
        <Touchable testID="report-closing" onPress={openHistory} className={LINE}>
          <Text variant="strong" className="flex-1">
            {inProgress ? 'Balance so far' : 'Closing balance'}
          </Text>
          <PointsPill points={points.closing} solid />
        </Touchable>
      </ListCard>
    </Section>
  );
}
