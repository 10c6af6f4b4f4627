import { describe, expect, test } from 'vitest';
import { comingReminders, createReplayer, instanceId, passTime, type Snapshot } from '../src';
import { after, IDS, instanceOf, NOW, sampleFamily, seenBy } from './sampleFamily';

const trial = sampleFamily();
const family: Snapshot = { ...trial, family: { ...trial.family, subStatus: 'active' } };
const miasBed = instanceOf(family, IDS.makeBed, IDS.mia);
const leosBed = (date: string) => instanceId(IDS.makeBed, IDS.leo, date);
const child = (view: Snapshot, id: string) => view.children.find((one) => one.id === id);
const leosDays = (view: Snapshot) =>
  view.instances.filter((one) => one.childId === IDS.leo).map(({ status }) => status);
const edit = (name, input, at = NOW) => ({ key: JSON.stringify([name, input]), name, input, at });
const approval = edit('approveInstance', { id: miasBed.id, body: { attempt: 1 } });

describe('replaying edits', () => {
  test('an approval pays and earns the first badge, and its undo takes only the points back', () => {
    const replay = createReplayer();
    const approved = replay(family, [approval], NOW);
    expect(child(approved, IDS.mia)).toMatchObject({ points: 10, approvedCount: 1 });

    const undone = replay(
      family,
      [approval, edit('undoInstance', { id: miasBed.id, body: {} })],
      NOW,
    );
    expect(child(undone, IDS.mia)).toMatchObject({ points: 0, approvedCount: 0 });
    expect(undone.badges).toEqual([{ childId: IDS.mia, type: 'first_task', earnedAt: NOW }]);
  });

  test('an approval that another caregiver made first is skipped, and later edits still show', () => {
    const theirs = after(family, 'approveInstance', { id: miasBed.id, body: {} }, { by: IDS.alex });
    const bonus = edit('adjustPoints', { id: IDS.mia, body: { delta: 3, note: 'Kind' } });
    expect(child(createReplayer()(theirs, [approval, bonus], NOW), IDS.mia).points).toBe(13);
  });

  test('three days marked done offline make a streak of three, on top of the seed', () => {
    const days = ['2026-03-02', '2026-03-03', '2026-03-04'];
    const ticks = days.map((day) =>
      edit('tickInstance', { id: leosBed(day), body: {} }, `${day}T16:00:00.000Z`),
    );
    const streakSeeds = [
      { childId: IDS.leo, until: '2026-02-22', streakDays: 4, lastFullDay: '2026-02-22' },
    ];
    const view = createReplayer()({ ...family, streakSeeds }, ticks, '2026-03-05T08:00:00.000Z');
    expect(child(view, IDS.leo)).toMatchObject({ points: 30, streakDays: 7, lastFullDay: days[2] });
    expect(view.badges.map(({ type }) => type)).toEqual(['first_task', 'streak_3', 'streak_7']);
  });

  test("yesterday's offline tick stays yesterday's", () => {
    const tick = edit('tickInstance', { id: leosBed('2026-03-02'), body: { doneAt: NOW } });
    const view = createReplayer()(seenBy(family, IDS.leo), [tick], '2026-03-03T07:00:00.000Z');
    expect(view.instances).toMatchObject([
      { date: '2026-03-02', status: 'done_pending', doneAt: NOW },
      { date: '2026-03-03', status: 'open' },
    ]);
  });

  test('records that an edit leaves alone keep their identity', () => {
    const view = createReplayer()(family, [approval], NOW);
    expect(view.tasks).toBe(family.tasks);
    expect(instanceOf(view, IDS.makeBed, IDS.leo)).toBe(instanceOf(family, IDS.makeBed, IDS.leo));
    expect(instanceOf(view, IDS.makeBed, IDS.mia).status).toBe('approved');
  });
});

describe('time passing offline', () => {
  test.each([
    ['an ordinary night', '2026-03-02', '2026-03-02T23:00:00.000Z', '2026-03-03'],
    ['the 23-hour day', '2026-03-29', '2026-03-29T22:00:00.000Z', '2026-03-30'],
    ['the 25-hour day', '2026-10-25', '2026-10-25T23:00:00.000Z', '2026-10-26'],
  ])("%s ends at the family's midnight", (_name, day, midnight, nextDay) => {
    const view = passTime(family, `${day}T12:00:00.000Z`);
    expect(passTime(view, new Date(Date.parse(midnight) - 1).toISOString())).toBe(view);
    const turned = passTime(view, midnight);
    expect(turned.today).toBe(nextDay);
    expect(leosDays(turned).slice(-2)).toEqual(['missed', 'open']);
    expect(instanceOf(turned, IDS.makeBed, IDS.mia, miasBed.date).status).toBe('done_pending');
  });

  test('turns go round over several days, and a child sees only their own', () => {
    const body = {
      title: 'Dishes',
      category: 'chore',
      points: 2,
      type: 'recurring',
      weekdays: [1, 2, 3, 4, 5],
      childIds: [IDS.mia, IDS.leo],
      takeTurns: true,
    };
    const shared = after(family, 'createTask', { body });
    const turns = (view: Snapshot) =>
      passTime(view, '2026-03-05T08:00:00.000Z').instances.filter(
        ({ title }) => title === 'Dishes',
      );
    expect(turns(shared).map(({ childId }) => childId)).toEqual([
      IDS.mia,
      IDS.leo,
      IDS.mia,
      IDS.leo,
    ]);
    expect(turns(seenBy(shared, IDS.leo)).map(({ date }) => date)).toEqual([
      '2026-03-03',
      '2026-03-05',
    ]);
  });

  test("a child is not given a sibling's one-time turn", () => {
    const body = {
      title: 'Car',
      category: 'chore',
      points: 2,
      type: 'once',
      dueDate: '2026-03-04',
      childIds: [IDS.mia, IDS.leo],
      takeTurns: true,
    };
    const leos = seenBy(after(family, 'createTask', { body }), IDS.leo);
    const titles = passTime(leos, '2026-03-04T08:00:00.000Z').instances.map(({ title }) => title);
    expect(titles).toEqual(['Make bed', 'Make bed', 'Make bed']);
  });

  test("the trial's end excuses open work, and later days create none", () => {
    const view = passTime(trial, '2026-03-12T08:00:00.000Z');
    expect(view).toMatchObject({ today: '2026-03-12', family: { subStatus: 'expired' } });
    expect(leosDays(view)).toEqual([...Array(7).fill('missed'), 'excused']);
  });

  test('a clock set back never takes the day back', () => {
    expect(passTime(family, '2026-02-01T00:00:00.000Z')).toBe(family);
  });
});

describe('reminders', () => {
  const times = (view: Snapshot, now = NOW) => comingReminders(view, now).map(({ at }) => at);
  const mias = seenBy(family, IDS.mia);

  test("a tick cancels today's and leaves the coming days'", () => {
    const { id } = instanceOf(mias, IDS.read, IDS.mia);
    expect(times(mias)[0]).toBe('2026-03-02T17:00:00.000Z');
    expect(times(after(mias, 'tickInstance', { id, body: {} }))).toEqual(times(mias).slice(1));
  });

  test('they keep their wall-clock time over a clock change', () => {
    const now = '2026-03-28T08:00:00.000Z';
    expect(times(passTime(mias, now), now).slice(0, 2)).toEqual([
      '2026-03-28T17:00:00.000Z',
      '2026-03-29T16:00:00.000Z',
    ]);
  });

  test('they stop with the trial, and at sixty', () => {
    expect(times(seenBy(trial, IDS.mia))).toHaveLength(7);
    const read = mias.tasks.find(({ id }) => id === IDS.read);
    const tasks = Array.from({ length: 9 }, (_, index) => ({ ...read, id: `task-${index}` }));
    expect(times({ ...mias, tasks })).toHaveLength(60);
  });
});
