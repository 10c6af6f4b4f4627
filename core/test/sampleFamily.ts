import {
  acceptInput,
  type Input,
  type Endpoints,
  endpoints,
  type CommandName,
  derivedId,
  EVERY_NOTIFICATION,
  predict,
  type Snapshot,
} from '../src';

/** Monday 2 March 2026, 16:00 in Berlin. */
export const NOW = '2026-03-02T15:00:00.000Z';
const TODAY = '2026-03-02';

const idOf = (name: string) => derivedId('sample', name);
export const IDS = {
  family: idOf('family'),
  sam: idOf('sam'),
  alex: idOf('alex'),
  mia: idOf('mia'),
  leo: idOf('leo'),
  makeBed: idOf('makeBed'),
  read: idOf('read'),
};

const BERLIN = [
  { from: '2025-10-26T01:00:00.000Z', minutes: 60 },
  { from: '2026-03-29T01:00:00.000Z', minutes: 120 },
  { from: '2026-10-25T01:00:00.000Z', minutes: 60 },
];

/** Sam, the owner and viewer, and Alex, with no children yet. */
function emptyFamily(): Snapshot {
  const adult = { familyId: IDS.family, joinedAt: NOW, receiptStatus: null };
  return {
    version: 1,
    today: TODAY,
    workFrom: '2026-02-23',
    offsets: BERLIN,
    calendar: {
      cutShortUntil: null,
      zoneChangedOn: null,
      reportAnnouncedOn: null,
      trialWarned: false,
    },
    appliedKeys: [],
    capabilities: { billing: 'local', reachesClosedApps: false },
    family: {
      id: IDS.family,
      name: 'The Parkers',
      ownerId: IDS.sam,
      timeZone: 'Europe/Berlin',
      firstDay: TODAY,
      createdAt: NOW,
      trialEndsAt: '2026-03-09T15:00:00.000Z',
      subStatus: 'trial',
    },
    me: {
      id: IDS.sam,
      role: 'owner',
      displayName: 'Sam',
      email: 'sam@example.com',
      notifications: EVERY_NOTIFICATION,
    },
    caregivers: [
      { ...adult, id: IDS.sam, displayName: 'Sam', role: 'owner' },
      { ...adult, id: IDS.alex, displayName: 'Alex', role: 'caregiver' },
    ],
    formerCaregivers: [],
    children: [],
    tasks: [],
    instances: [],
    daysOff: [],
    turnSkips: [],
    days: [],
    entries: [],
    streakSeeds: [],
    badges: [],
    rewards: [],
    redemptions: [],
    proposals: [],
    piggyBanks: [],
    lessons: [],
    zones: [],
    sosEvents: [],
    alerts: [],
  };
}

/** The snapshot as another member sees it. */
export function seenBy(view: Snapshot, id: string): Snapshot {
  const adult = view.caregivers.find((one) => one.id === id);
  if (adult)
    return { ...view, me: { ...view.me, id, role: adult.role, displayName: adult.displayName } };
  const children = view.children.filter((one) => one.id === id);
  return {
    ...view,
    me: { id, role: 'child', displayName: children[0].name, email: null, notifications: null },
    children,
    tasks: view.tasks.filter(({ childIds }) => childIds.includes(id)),
    instances: view.instances.filter(({ childId }) => childId === id),
    days: view.days.filter(({ childId }) => childId === id),
    alerts: [],
  };
}

/** The snapshot once the server has applied an edit by the viewer, or by the member `by`. */
export function after<Name extends CommandName>(
  view: Snapshot,
  name: Name,
  input: Input<Endpoints[Name]>,
  { by = view.me.id, at = NOW } = {},
): Snapshot {
  const edit = {
    key: `sample-${view.version}`,
    name,
    input: acceptInput(endpoints[name], input),
    at,
  };
  const changed = predict({ ...view, me: seenBy(view, by).me }, edit, at);
  return { ...changed, me: view.me, version: view.version + 1 };
}

export const instanceOf = (view: Snapshot, taskId: string, childId: string, date = view.today) =>
  view.instances.find(
    (one) => one.taskId === taskId && one.childId === childId && one.date === date,
  )!;

/**
 * Mia and Leo, with 0 points. Both have "Make bed" daily (10 points), and Mia's is waiting for
 * approval. Mia also has "Read for 20 minutes" daily (5 points, reminder at 18:00).
 */
export function sampleFamily(): Snapshot {
  const daily = { type: 'recurring' as const, weekdays: [1, 2, 3, 4, 5, 6, 7] };
  let view = emptyFamily();
  view = after(view, 'createChild', {
    body: { id: IDS.mia, name: 'Mia', birthYear: 2017, color: '#CE82FF' },
  });
  view = after(view, 'createChild', {
    body: { id: IDS.leo, name: 'Leo', birthYear: 2020, color: '#1CB0F6' },
  });
  view = after(view, 'createTask', {
    body: {
      ...daily,
      id: IDS.makeBed,
      title: 'Make bed',
      category: 'chore',
      points: 10,
      childIds: [IDS.mia, IDS.leo],
    },
  });
  view = after(view, 'createTask', {
    body: {
      ...daily,
      id: IDS.read,
      title: 'Read for 20 minutes',
      category: 'learning',
      points: 5,
      childIds: [IDS.mia],
      reminderTime: '18:00',
    },
  });
  const { id } = instanceOf(view, IDS.makeBed, IDS.mia);
  return after(view, 'tickInstance', { id, body: { note: 'All done!' } }, { by: IDS.mia });
}
