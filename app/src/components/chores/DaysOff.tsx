import { type DayRange, daysFrom, memberName, plural } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { IconCircle, ListCard, ListRow, Pill, Section } from '@/components/common';
import { decide } from '@/hooks/useDecisions';
import { useFamily } from '@/hooks/useFamily';
import { currentFamily, edit } from '@/stores/family';
import { choose, confirm } from '@/stores/sheetStore';
import { toast } from '@/stores/toastStore';
import { type Break, breaksOf, formatBreak, namesOf } from '@/utils/breaks';

const PAST_DAYS_WARNING = 'Tasks on past days count as missed again, which can end a streak.';

/** A break that has begun is usually ended early, which leaves its past days excused. */
async function askWhichDays({ from, to }: DayRange, today: string): Promise<DayRange | null> {
  const title = `Cancel ${formatBreak({ from, to })}?`;
  if (from < today && today <= to) {
    return choose({
      title,
      options: [
        {
          value: { from: today, to },
          label: 'From today on',
          hint: 'Past days stay excused.',
          icon: 'play',
        },
        {
          value: { from, to },
          label: 'All the days',
          hint: PAST_DAYS_WARNING,
          icon: 'trash',
          danger: true,
        },
      ],
    });
  }
  const message = from < today ? PAST_DAYS_WARNING : 'Tasks will be due as usual.';
  const sure = await confirm({
    title,
    message,
    confirmLabel: 'Cancel days off',
    cancelLabel: 'Keep them',
    danger: true,
  });
  return sure ? { from, to } : null;
}

const askForWhom = async ({ children }: Break, childId: string, name: string) =>
  children.length === 1
    ? [childId]
    : choose({
        title: 'Cancel for whom?',
        options: [
          { value: [childId], label: `Only ${name}`, icon: 'person' },
          { value: children.map(({ id }) => id), label: namesOf(children), icon: 'people' },
        ],
      });

async function cancelBreak(days: Break, childId: string): Promise<void> {
  const family = currentFamily();
  const childIds = family && (await askForWhom(days, childId, memberName(family, childId)));
  const range = childIds && (await askWhichDays(days, family.today));
  if (!range) return;
  await decide(async () => {
    const about = await Promise.all(
      childIds.map((id) => edit('cancelDaysOff', { id, body: range })),
    );
    toast({ message: `Days off cancelled: ${formatBreak(range)}`, tone: 'info', about });
  });
}

/** A child's recent and coming days off. New ones start from `date`. */
export function DaysOff({ childId, date }: { childId: string; date: string }) {
  const navigation = useNavigation();
  const breaks = useFamily((family) => breaksOf(family, childId));
  return (
    <Section title="Days off">
      <ListCard>
        {breaks.map((days) => (
          <ListRow
            key={days.from}
            testID="days-off"
            title={formatBreak(days)}
            subtitle={`${plural(daysFrom(days.from, days.to).length, 'day')} · ${namesOf(days.children)}`}
            leading={<IconCircle icon="sunny" tone="routine" />}
            action={
              <Pill
                label="Cancel"
                edits
                tone="neutral"
                aria-label={`Cancel ${formatBreak(days)}`}
                onPress={() => void cancelBreak(days, childId)}
              />
            }
          />
        ))}
        <ListRow
          title="Give days off"
          edits
          subtitle="For illness or a holiday"
          aria-label="Give days off"
          leading={<IconCircle icon="add" />}
          onPress={() => navigation.navigate('DaysOffEditor', { childId, date })}
        />
      </ListCard>
    </Section>
  );
}
