import {
  formatDateRange,
  formatDay,
  formatTime,
  formatWeekdays,
  fromPlainTime,
  timeAgo,
} from './dates';

test.each([
  ['2027-01-06', 'Today'],
  ['2027-01-05', 'Yesterday'],
  ['2027-01-07', 'Tomorrow'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('on 6 January, %s reads "%s"', (date, text) => {
  expect(formatDay(date, '2027-01-06')).toBe(text);
});

test('midnight and noon are right on a 12-hour clock', () => {
  const times = ['00:05', '12:00', '17:30'];
  expect(times.map((time) => formatTime(time, false))).toEqual(['12:05 AM', '12:00 PM', '5:30 PM']);
  expect(times.map((time) => formatTime(time, true))).toEqual(times);
});

test('an age is never negative, even when the phone’s clock is behind', () => {
  const now = Date.parse('2027-01-06T12:00:00Z');
  const ages = [-5, 0, 5, 59, 180].map((minutes) => timeAgo(now - minutes * 60_000, now));
  expect(ages).toEqual(['just now', 'just now', '5 min ago', '59 min ago', '3 h ago']);
  expect(timeAgo(new Date(2027, 0, 5, 9).getTime(), new Date(2027, 0, 6, 12).getTime())).toBe(
    'yesterday',
  );
});

test('weeks and weekdays are named briefly', () => {
  expect(formatDateRange('2027-01-04', '2027-01-10')).toBe('4 – 10 Jan');
  expect(formatDateRange('2026-12-28', '2027-01-03')).toBe('28 Dec – 3 Jan');
  expect(
    [
      [3, 1],
      [7, 6],
    ].map(formatWeekdays),
  ).toEqual(['Mon, Wed', 'Weekends']);
});

test('a picker’s time is today’s, or tomorrow’s on a day when the clocks change', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  expect(fromPlainTime('02:30')).toEqual(new Date(2027, 0, 6, 2, 30));
  const offsets = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  offsets.mockReturnValueOnce(-60).mockReturnValueOnce(-120);
  expect(fromPlainTime('02:30')).toEqual(new Date(2027, 0, 7, 2, 30));
  offsets.mockRestore();
  jest.useRealTimers();
});
