import { changeInWords, headlineOf, rateChange } from './report';

const today = '2027-01-13';
const previous = { rate: 75, points: { earned: 30 } };

/** Four tasks of 10 points each, of which two are approved, and a fifth that is due tomorrow. */
const weekWith = (statuses) => ({
  today,
  previous,
  rate: 50,
  assigned: 4,
  missed: statuses.filter((status) => status === 'missed').length,
  points: { earned: 20 },
  work: [
    ...['approved', 'approved', ...statuses].map((status) => ({ status, date: today, points: 10 })),
    { status: 'open', date: '2027-01-14', points: 10 },
  ],
});

test.each([
  [['open', 'open'], 'Can still match'],
  [['done_pending', 'missed'], 'Can still match'],
  [['missed', 'missed'], 'Down from'],
])('a lower figure with %j reads "%s"', (statuses, words) => {
  const report = weekWith(statuses);
  expect(changeInWords(rateChange(report), '%')).toBe(`${words} 75%`);
  expect(changeInWords(headlineOf('earned', report).change)).toBe(`${words} 30`);
});

test('a rise and a level figure count at once', () => {
  expect(changeInWords({ now: 40, before: 30, atBest: 50 })).toBe('Up from 30');
  expect(changeInWords({ now: 30, before: 30, atBest: 50 }, '%')).toBe('Level with 30%');
});
