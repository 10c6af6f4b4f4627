import type { Child } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { BadgeNews } from '@/components/badges/BadgeNews';
import { Medal } from '@/components/badges/Medal';
import { earnedOf, shelfOf } from '@/components/badges/shelf';
import { keyOfBadge, useNewBadge } from '@/components/badges/useNewBadge';
import { Card, Pill, Section } from '@/components/common';
import { useFamily } from '@/hooks/data';

/** A child's celebration stays until it is tapped, since they may be looking elsewhere. */
export function MyNewBadge() {
  const { badge, done } = useNewBadge();
  if (!badge) return null;
  return (
    <BadgeNews
      key={keyOfBadge(badge)}
      badge={badge}
      headline="New badge!"
      action={<Pill label="Yay!" tone="points" solid onPress={done} />}
    />
  );
}

export const MyBadges = memo(function MyBadges({ child }: { child: Child }) {
  const navigation = useNavigation();
  const shelf = useFamily((family) => shelfOf(family, child));
  return (
    <Section title="My badges" count={earnedOf(shelf)}>
      <Card aria-label="See my badges" onPress={() => navigation.navigate('ChildBadges')}>
        <View className="flex-row justify-between">
          {shelf.map(({ type, earnedOn }) => (
            <Medal key={type} type={type} size={40} locked={!earnedOn} />
          ))}
        </View>
      </Card>
    </Section>
  );
});
