import { type Activity, memberName, wallClock } from '@chores/core';
import { memo } from 'react';
import { View } from 'react-native';
import { IconCircle, type IconName, Text } from '@/components/common';
import { LOOKS } from '@/constants/looks';
import type { Tone } from '@/constants/tokens';
import { useFamily } from '@/hooks/data';
import { formatTime } from '@/utils/dates';

const KINDS: Record<Activity['kind'], { icon: IconName; tone: Tone }> = {
  ticked: { icon: 'hand-right', tone: 'learning' },
  approved: { icon: 'checkmark', tone: 'brand' },
  rejected: { icon: 'return-down-back', tone: 'routine' },
  undone: { icon: 'arrow-undo', tone: 'neutral' },
  excused: { icon: 'bed', tone: 'neutral' },
  points: { icon: 'star', tone: 'points' },
  task: { icon: 'list', tone: 'chore' },
  child: { icon: 'happy', tone: 'learning' },
  family: { icon: 'people', tone: 'info' },
  reward: LOOKS.reward,
  piggy_bank: LOOKS.piggyBank,
  lesson: LOOKS.lesson,
  zone: { icon: 'location', tone: 'info' },
  sos: { icon: 'warning', tone: 'danger' },
  subscription: { icon: 'card', tone: 'brand' },
};

export const ActivityRow = memo(function ActivityRow({ activity }: { activity: Activity }) {
  const { actorId, childIds, kind, summary, at } = activity;
  const { actor, about, time } = useFamily((family) => ({
    actor: memberName(family, actorId),
    about: childIds.filter((id) => id !== actorId).map((id) => memberName(family, id)),
    time: wallClock(family.offsets, at).time,
  }));
  return (
    <View accessible className="min-h-[60px] flex-row items-center gap-3 px-4 py-3">
      <IconCircle {...KINDS[kind]} />
      <View className="flex-1 gap-0.5">
        <Text>
          <Text variant="strong">{actor}</Text> {summary}
        </Text>
        <Text variant="caption">
          {[about.join(', '), formatTime(time)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
});
