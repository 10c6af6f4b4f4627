import type { TaskWeek } from '@chores/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, ListCard, Section, Text, Touchable } from '@/components/common';
import { useColumnWidth, useIsNarrow } from '@/hooks/useLayout';
import { formatDate } from '@/utils/dates';
import { doneOf, type Outcome, outcomeOf, OUTCOMES, type PartProps } from '@/utils/report';
import { Legend, Mark } from './Mark';

const ROWS_AT_FIRST = 8;
/** The days are named again before their names have scrolled out of sight. */
const ROWS_PER_HEADING = 9;
/** A title of more letters gets a line of its own. */
const ROOM_BESIDE_DAYS = 24;

function Cell({ children }: { children: ReactNode }) {
  const width = Math.floor(useColumnWidth() / 14.5);
  return (
    <View className="items-center" style={{ width }}>
      {children}
    </View>
  );
}

function notCounted({ cells }: TaskWeek, today: string): string {
  const last = cells.filter((cell) => cell !== null).at(-1);
  return OUTCOMES[last ? outcomeOf(last, today) : 'excused'].label;
}

function TaskLine({ task, report, show }: PartProps & { task: TaskWeek }) {
  const { taskId, title, cells } = task;
  const summary = task.assigned > 0 ? `${doneOf(task)} done` : notCounted(task, report.today);
  const days = cells.flatMap((cell) =>
    cell ? `${formatDate(cell.date, 'EEEE')} ${OUTCOMES[outcomeOf(cell, report.today)].label}` : [],
  );
  const stacked = useIsNarrow() || title.length > ROOM_BESIDE_DAYS;
  const heading = <Text variant="label">{title}</Text>;
  return (
    <Touchable
      aria-label={`${title}: ${summary}. ${days.join(', ')}`}
      onPress={() => show({ of: 'work', title, taskId, matches: (one) => one.taskId === taskId })}
      className="min-h-[52px] justify-center gap-0.5 py-2 pl-3 pr-2"
    >
      {stacked && heading}
      <View className="flex-row items-center">
        <View className="flex-1 pr-1">
          {!stacked && heading}
          <Text variant="tiny" weight="regular" tone="muted">
            {summary}
          </Text>
        </View>
        {cells.map((cell, index) => (
          <Cell key={index}>
            {cell ? (
              <Mark outcome={outcomeOf(cell, report.today)} />
            ) : (
              <View className="h-1 w-1 rounded-full bg-edge" />
            )}
          </Cell>
        ))}
      </View>
    </Touchable>
  );
}

function DayNames({ report: { days, today } }: Pick<PartProps, 'report'>) {
  return (
    <View aria-hidden className="flex-row justify-end py-2 pr-2">
      {days.map(({ date }) => (
        <Cell key={date}>
          <Text variant="tiny" weight="heavy" tone={date === today ? 'brand' : 'muted'}>
            {formatDate(date, 'EEEEEE')}
          </Text>
        </Cell>
      ))}
    </View>
  );
}

/** Tasks by day, like a chart on the fridge. */
export function TaskGrid({ report, show }: PartProps) {
  const [expanded, setExpanded] = useState(false);
  const { tasks, work, today } = report;
  const folded = !expanded && tasks.length > ROWS_AT_FIRST + 1;
  const used = (Object.keys(OUTCOMES) as Outcome[]).filter((outcome) =>
    work.some((one) => outcomeOf(one, today) === outcome),
  );
  return (
    <Section title="Task by task">
      <ListCard>
        {(folded ? tasks.slice(0, ROWS_AT_FIRST) : tasks).flatMap((task, index) => [
          index % ROWS_PER_HEADING === 0 && <DayNames key={index} report={report} />,
          <TaskLine key={task.taskId} task={task} report={report} show={show} />,
        ])}
        {folded && (
          <Button
            label={`Show all ${tasks.length} tasks`}
            variant="ghost"
            size="small"
            onPress={() => setExpanded(true)}
          />
        )}
        <View className="p-3">
          <Legend outcomes={used} />
        </View>
      </ListCard>
    </Section>
  );
}
