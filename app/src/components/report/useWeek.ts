import { day, earlierOf, laterOf, weekStartOf } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useFamily } from '@/hooks/data';
import { type RootParams, useParams } from '@/navigation/params';

/** Weeks are named by their Monday. */
export interface Week {
  start: string;
  first: string;
  current: string;
  show: (start: string) => void;
}

/** The week in the screen's address, kept between the family's first week and this one. */
export function useWeek(): Week {
  const navigation = useNavigation<NativeStackNavigationProp<RootParams, 'Report'>>();
  const asked = day.safeParse(useParams<'Report'>()?.week).data;
  const first = useFamily(({ family }) => weekStartOf(family.firstDay));
  const current = useFamily(({ today }) => weekStartOf(today));
  return {
    start: laterOf(first, earlierOf(weekStartOf(asked ?? current), current)),
    first,
    current,
    show: (week) => navigation.setParams({ week }),
  };
}
