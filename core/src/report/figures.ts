import { addTally, emptyTally, netPoints, type Tally } from '../points/tally';
import { daysFrom, earlierOf } from '../time/dates';
import { type Offset, wallClock } from '../time/wallClock';
import { countsOf, rateOf, standingOver, tallyOn, weekEndOf } from './history';
import type { ReportSource, WeekFigures } from './schemas';

/** Work counts once its date has come. */
const countedOn = (source: ReportSource, date: string): Tally =>
  date <= source.today ? tallyOn(source, date) : emptyTally();

/** The figures of the source's week or, given `weekStart` and `until`, of days in its history. */
export function weekFigures(
  source: ReportSource,
  offsets: readonly Offset[],
  weekStart = source.weekStart,
  until = weekEndOf(weekStart),
): WeekFigures {
  const total = emptyTally();
  const days = daysFrom(weekStart, until).map((date) => {
    const tally = countedOn(source, date);
    addTally(total, tally);
    return { date, ...countsOf(tally), earned: tally.earned };
  });
  const counts = countsOf(total);
  const { earned, adjusted, spent, saved } = total;
  const opening = standingOver(source, (date) => date < weekStart).closing;
  const lastDay = earlierOf(until, source.today);

  return {
    weekStart,
    ...counts,
    rate: rateOf(counts),
    final: until < source.today && total.waiting + total.open === 0,
    streakDays: standingOver(source, (date) => date <= lastDay).streakDays,
    newBadges: source.badges.filter(({ earnedAt }) => {
      const { day } = wallClock(offsets, earnedAt);
      return day >= weekStart && day <= until;
    }),
    points: { opening, earned, adjusted, spent, saved, closing: opening + netPoints(total) },
    days,
  };
}
