import { plural, quoted } from '../common/text';
import type { TaskWeek } from './breakdown';
import type { WeeklyReport } from './report';
import { TREND_WEEKS, type WeekFigures } from './schemas';

/** Where an insight leads. */
export type InsightAction =
  | { to: 'task'; taskId: string }
  | { to: 'day'; date: string }
  | { to: 'approvals' | 'ideas' | 'points' | 'rewards' };

export interface Insight {
  kind: keyof typeof PRAISE | keyof typeof ADVICE;
  praise: boolean;
  text: string;
  action: InsightAction;
}

export interface InsightContext {
  name: string;
  /** The tasks that can still be edited. */
  taskIds: readonly string[];
}

type Finding = Pick<Insight, 'text' | 'action'>;
type Rule = (report: WeeklyReport, context: InsightContext) => Finding | null;

const MOST_INSIGHTS = 3;
/** Less than this says nothing about a week. */
const ENOUGH = { tasks: 5, days: 3 };
const HABIT_DAYS = 4;
const STRONG_RATE = 90;
const UNSPENT_WEEKS = 4;

/** Open work may yet be done, so it is no evidence either way. */
const settled = ({ assigned, open }: { assigned: number; open: number }) => assigned - open;

const hasEnough = (week: WeekFigures) =>
  settled(week) >= ENOUGH.tasks &&
  week.days.filter((day) => settled(day) > 0).length >= ENOUGH.days;

const most = (tasks: TaskWeek[], of: 'done' | 'missed') => [...tasks].sort((a, b) => b[of] - a[of]);

const PRAISE = {
  bestWeek({ inProgress, rate, trend, trendIsWhole }, { name }) {
    const earlier = trend.slice(0, -1).filter(hasEnough);
    if (inProgress || rate === null || earlier.length < 2) return null;
    // A week with waiting work could still turn out better than it reads now.
    const beaten = (week: WeekFigures) => (100 * (week.assigned - week.missed)) / week.assigned;
    if (earlier.some((week) => Math.round(beaten(week)) >= rate)) return null;
    const best = trendIsWhole ? 'best week yet' : `best in ${TREND_WEEKS} weeks`;
    return { text: `This was ${name}’s ${best}, with ${rate}% done.`, action: { to: 'rewards' } };
  },

  alwaysDone({ tasks }, { name }) {
    const [task, ...others] = most(tasks, 'done').filter(
      (one) => one.done >= HABIT_DAYS && one.done === settled(one),
    );
    if (!task) return null;
    const how =
      others.length > 0
        ? `and ${plural(others.length, 'other task')} every time`
        : `every time, on ${task.done} days`;
    return { text: `${name} did ${quoted(task.title)} ${how}.`, action: { to: 'points' } };
  },

  readyForMore({ inProgress, trend }, { name }) {
    const strong = (week: WeekFigures) => hasEnough(week) && (week.rate ?? 0) >= STRONG_RATE;
    if (inProgress || !trend.slice(-3).every(strong)) return null;
    return {
      text: `Three weeks running at ${STRONG_RATE}% or more: ${name} may be ready for something new.`,
      action: { to: 'ideas' },
    };
  },
} satisfies Record<string, Rule>;

const ADVICE = {
  oftenMissed({ tasks }, { taskIds }) {
    const task = most(tasks, 'missed').find(
      (one) =>
        settled(one) >= ENOUGH.days &&
        one.missed * 2 > one.assigned &&
        taskIds.includes(one.taskId),
    );
    if (!task) return null;
    return {
      text: `${quoted(task.title)} was missed on ${task.missed} of ${task.assigned} days. A reminder or a smaller step may help.`,
      action: { to: 'task', taskId: task.taskId },
    };
  },

  hardDay({ days, missed }) {
    const day = days.find((one) => one.missed >= 3 && one.missed * 2 > missed);
    if (!day) return null;
    const share = day.missed === missed ? `All ${missed}` : `${day.missed} of the ${missed}`;
    return {
      text: `${share} misses fell on one day. Was it too full, or a day to excuse?`,
      action: { to: 'day', date: day.date },
    };
  },

  keptWaiting({ days, today }, { name }) {
    const waiting = days.reduce((sum, day) => sum + (day.date < today ? day.waiting : 0), 0);
    if (waiting < 2) return null;
    return {
      text: `${waiting} tasks that ${name} finished before today are still waiting for approval.`,
      action: { to: 'approvals' },
    };
  },

  nothingSpent({ trend, points }, { name }) {
    const weeks = trend.slice(-UNSPENT_WEEKS).map((week) => week.points);
    const onlyEarned = weeks.every(({ earned, spent, saved }) => earned > 0 && !spent && !saved);
    if (!onlyEarned || points.closing === 0) return null;
    return {
      text: `${name} has spent and saved no points in ${UNSPENT_WEEKS} weeks. Is there a reward to aim for?`,
      action: { to: 'rewards' },
    };
  },
} satisfies Record<string, Rule>;

/** Up to three sentences: something to praise first, and room for something to change. */
export function insightsOf(report: WeeklyReport, context: InsightContext): Insight[] {
  if (!hasEnough(report)) return [];
  const apply = (rules: Record<string, Rule>, praise: boolean) =>
    Object.entries(rules).flatMap(([kind, rule]) => {
      const finding = rule(report, context);
      return finding ? [{ kind: kind as Insight['kind'], praise, ...finding }] : [];
    });
  const advice = apply(ADVICE, false);
  const praise = apply(PRAISE, true).slice(0, MOST_INSIGHTS - Math.min(1, advice.length));
  return [...praise, ...advice].slice(0, MOST_INSIGHTS);
}
