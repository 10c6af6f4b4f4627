import { BADGES, type Child } from '@chores/core';
import { View } from 'react-native';
import { Card, Icon, ProgressBar, Section, Text } from '@/components/common';
import { MEDALS } from '@/constants/looks';
import { useShades } from '@/hooks/useColors';
import { useFamily } from '@/hooks/useFamily';
import { earnedOf, type ShelfBadge, shelfOf } from '@/utils/badges';
import { formatDate } from '@/utils/dates';
import { formatNumber } from '@/utils/text';
import { Medal } from './Medal';

function StreakCard({ streakDays }: Child) {
  const { bright } = useShades('routine');
  return (
    <Card tone="routine" className="gap-3">
      <View className="flex-row items-center gap-4">
        <Icon name="flame" size={56} color={bright} />
        <View className="flex-1">
          <Text variant="display">{formatNumber(streakDays)}</Text>
          <Text variant="label" tone="routine">
            {streakDays === 1 ? 'day in a row' : 'days in a row'}
          </Text>
        </View>
      </View>
      <Text variant="caption" tone="neutral">
        A day counts once all its tasks are approved. Free days and days off are skipped, and a
        missed task starts the count again.
      </Text>
    </Card>
  );
}

function BadgeCard({ type, earnedOn, progress }: ShelfBadge) {
  const { name, howToEarn } = BADGES[type];
  return (
    <Card testID={`badge-${type}`} className="grow basis-[40%] items-center gap-1">
      <Medal type={type} size={72} locked={!earnedOn} />
      <Text variant="strong" center>
        {name}
      </Text>
      <Text variant="caption" center className="grow pb-1">
        {howToEarn}
      </Text>
      {earnedOn ? (
        <Text variant="tiny" tone="brand" center>
          {`Earned ${formatDate(earnedOn, 'd\u00a0MMM\u00a0yyyy')}`}
        </Text>
      ) : (
        <View className="gap-1 self-stretch">
          {progress && (
            <ProgressBar {...progress} height={6} label={name} tone={MEDALS[type].tone} />
          )}
          <Text variant="tiny" tone="muted" center>
            {progress ? `Locked · ${progress.value} of ${progress.max}` : 'Locked'}
          </Text>
        </View>
      )}
    </Card>
  );
}

/** A child's streak and every badge, earned or locked. Both apps show it. */
export function BadgeShelf({ child }: { child: Child }) {
  const shelf = useFamily((family) => shelfOf(family, child));
  return (
    <>
      <StreakCard {...child} />
      <Section title="Collection" count={earnedOf(shelf)}>
        <View className="flex-row flex-wrap gap-3">
          {shelf.map((badge) => (
            <BadgeCard key={badge.type} {...badge} />
          ))}
        </View>
      </Section>
    </>
  );
}
