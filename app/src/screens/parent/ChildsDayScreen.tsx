import { daysFrom, earliestChangeableDay, isDayOff, type Snapshot } from '@chores/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { DayLegend } from '@/components/chores/DayRing';
import { DaysOff } from '@/components/chores/DaysOff';
import { ApprovedForOtherDays, WorkList } from '@/components/chores/WorkList';
import { Card, EmptyState, Icon, Screen, Section, Text, Touchable } from '@/components/common';
import { ChildGone } from '@/components/editor/Gone';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { useColors } from '@/hooks/useColors';
import { useChild, useFamily } from '@/hooks/useFamily';
import { refresh } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { formatDate, formatDay } from '@/utils/dates';
import { progressOf, workOn } from '@/utils/work';

const MARKS = {
  missed: { label: 'something missed', icon: 'close-circle', tone: 'danger' },
  waiting: { label: 'waiting for approval', icon: 'time', tone: 'info' },
  open: { label: 'still to do', icon: 'ellipse-outline', tone: 'muted' },
  done: { label: 'all approved', icon: 'checkmark-circle', tone: 'brand' },
  excused: { label: 'excused', icon: 'sunny', tone: 'routine' },
  free: { label: 'no tasks', icon: 'remove', tone: 'muted' },
} as const;

/** What matters most about a day: whatever keeps it from counting for the streak comes first. */
function markOf({ instances, daysOff }: Snapshot, childId: string, date: string) {
  const progress = progressOf(
    instances.filter((one) => one.childId === childId && one.date === date),
  );
  const kinds = ['missed', 'waiting', 'open', 'done', 'excused'] as const;
  const otherwise = isDayOff(daysOff, childId, date) ? 'excused' : 'free';
  return MARKS[kinds.find((kind) => progress[kind] > 0) ?? otherwise];
}

interface DayStripProps {
  childId: string;
  chosen: string;
  onChoose: (date: string) => void;
}

/** Today and every day before it that can still be changed. */
function DayStrip({ childId, chosen, onChoose }: DayStripProps) {
  const theme = useColors();
  const strip = useRef<ScrollView>(null);
  const today = useFamily((family) => family.today);
  const days = useFamily((family) =>
    daysFrom(earliestChangeableDay(today), today).map((date) => ({
      date,
      ...markOf(family, childId, date),
    })),
  );
  const showToday = () => strip.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
      contentContainerClassName="grow px-4"
      onLayout={showToday}
      onContentSizeChange={showToday}
    >
      <View role="radiogroup" aria-label="Day" className="grow flex-row">
        {days.map(({ date, label, icon, tone }) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === chosen}
            aria-label={`${formatDay(date, today)}, ${label}`}
            feedback="select"
            className="min-w-11 grow items-center gap-0.5 rounded-2xl border-2 py-1.5"
            style={
              date === chosen
                ? { backgroundColor: theme.card, borderColor: theme.brand.text }
                : { borderColor: 'transparent' }
            }
            onPress={() => onChoose(date)}
          >
            <Text variant="tiny" tone={date === today ? 'brand' : 'muted'}>
              {date === today ? 'Today' : formatDate(date, 'EEE')}
            </Text>
            <Text variant="strong">{formatDate(date, 'd')}</Text>
            <Icon name={icon} size={18} tone={tone} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

export function ChildsDayScreen() {
  const navigation = useNavigation();
  const { childId, date: asked } = useParams<'ChildsDay'>();
  const child = useChild(childId);
  const today = useFamily((family) => family.today);
  const date = daysFrom(earliestChangeableDay(today), today).find((day) => day === asked) ?? today;
  const work = useFamily((family) => workOn(family, childId, date));
  if (!child) return <ChildGone title="Days" />;

  const show = (day: string) => navigation.dispatch(CommonActions.setParams({ date: day }));
  return (
    <Screen
      title="Days"
      subtitle={child.name}
      top={<DayStrip childId={childId} chosen={date} onChoose={show} />}
      onRefresh={refresh}
    >
      <FamilyTimeNote />
      <Section title={formatDay(date, today)}>
        {work.length > 0 ? (
          <DayLegend progress={progressOf(work)} color={child.color} />
        ) : (
          <Card>
            <EmptyState
              compact
              icon="sunny"
              title="No tasks on this day"
              text="A free day never ends a streak."
            />
          </Card>
        )}
        <WorkList work={work} day={date} />
      </Section>
      {date === today && <ApprovedForOtherDays childId={childId} />}
      <DaysOff childId={childId} date={date} />
    </Screen>
  );
}
