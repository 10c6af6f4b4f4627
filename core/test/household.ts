import {
  acceptInput,
  commandMoment,
  commands,
  derivedId,
  dutyMoment,
  EVERY_NOTIFICATION,
  instanceId,
  LISTS,
  nextDuty,
  openDraft,
  plusDays,
  settle,
} from '../src';

export const MON = '2027-01-04';
export const [TUE, WED, THU, FRI] = [1, 2, 3, 4].map((days) => plusDays(MON, days));
export const [SAM, ALEX, MIA, LEO] = ['sam', 'alex', 'mia', 'leo'].map((name) => derivedId(name));

/** "19:00" on a day, in the household's zone, which is UTC. */
export const at = (day: string, time = '10:00') => `${day}T${time}:00.000Z`;

/** A subscribed family of Sam, Alex, Mia and Leo, kept whole in memory as a server would keep it. */
export function household() {
  const familyId = derivedId('family');
  const adult = { familyId, joinedAt: at(MON), notifications: EVERY_NOTIFICATION };
  let count = 0;

  function change(moment, apply) {
    const family = openDraft(home.data, moment);
    const answer = apply(family);
    settle(family);
    const lists = LISTS.map((list) => [list, family[list].where()]);
    home.data = { ...home.data, ...Object.fromEntries(lists), details: family.details };
    home.data.rewards = home.data.rewards.filter(({ active }) => active);
    return answer;
  }

  const home = {
    clock: at(MON),
    data: {
      ...Object.fromEntries(LISTS.map((list) => [list, []])),
      offsets: [{ from: at('2026-01-01'), minutes: 0 }],
      formerCaregivers: [],
      caregivers: [
        { ...adult, id: SAM, displayName: 'Sam', role: 'owner' },
        { ...adult, id: ALEX, displayName: 'Alex', role: 'caregiver' },
      ],
      details: {
        id: familyId,
        name: 'The Parkers',
        ownerId: SAM,
        timeZone: 'UTC',
        firstDay: MON,
        createdAt: at(MON),
        trialEndsAt: at('2027-01-11'),
        subStatus: 'active',
        today: MON,
        cutShortUntil: null,
        zoneChangedOn: null,
        reportAnnouncedOn: null,
        trialWarned: false,
      },
    },

    goTo(day: string, time?: string) {
      home.clock = at(day, time);
      for (let next; (next = nextDuty(home.data)).at <= home.clock;) {
        change(dutyMoment(home.data, next, home.clock), next.duty.apply);
      }
    },

    /** Runs a command that arrives now. */
    run(name, given, { by = SAM, madeAt = undefined, id = derivedId(`change ${count++}`) } = {}) {
      const role = home.data.caregivers.find((one) => one.id === by)?.role ?? 'child';
      const input = acceptInput(commands[name], given);
      const sent = { id, actor: { id: by, role }, clock: home.clock, madeAt };
      const moment = commandMoment(home.data, commands[name], input, sent);
      return change(moment, (family) => commands[name].apply(family, input, moment));
    },

    /** A daily task of Mia's, worth 10 points, unless `fields` say otherwise. */
    addTask(fields = {}, options = {}) {
      const type = fields.dueDate ? 'once' : 'recurring';
      const daily = {
        title: 'Make bed',
        category: 'chore',
        points: 10,
        weekdays: [1, 2, 3, 4, 5, 6, 7],
      };
      const body = { ...daily, type, childIds: [MIA], ...fields };
      const { id } = home.run('createTask', { body }, options);
      const on = (day: string, childId = MIA) => instanceId(id, childId, day);
      const work = () => home.data.instances.filter(({ taskId }) => taskId === id);
      return {
        id,
        on,
        edit: (patch, more?) => home.run('updateTask', { id, body: patch }, more),
        delete: (more?) => home.run('deleteTask', { id }, more),
        tick: (day, madeAt?, by = MIA) =>
          home.run('tickInstance', { id: on(day, by) }, { by, madeAt }),
        decide: (name, day, body?, more?) => home.run(name, { id: on(day), body }, more),
        row: (day, childId?) => work().find((one) => one.id === on(day, childId)),
        /** By date. */
        statuses: () => Object.fromEntries(work().map(({ date, status }) => [date, status])),
        holders: () =>
          work()
            .toSorted((a, b) => a.date.localeCompare(b.date))
            .map(({ childId }) => childId),
      };
    },

    daysOff: (from, to = from, options = {}, id = MIA) =>
      home.run('giveDaysOff', { id, body: { from, to } }, options),
    child: (id = MIA) => home.data.children.find((one) => one.id === id),
    badges: () => home.data.badges.map(({ type }) => type),

    /** Enough of a snapshot to choose an edit from. */
    seenBy(id: string) {
      const me = home.data.caregivers.find((one) => one.id === id) ?? { id, role: 'child' };
      const own = (one) => me.role !== 'child' || (one.childId ?? one.id) === id;
      const { children, instances, tasks, details } = home.data;
      return {
        ...home.data,
        me,
        today: details.today,
        children: children.filter(own),
        instances: instances.filter(own),
        tasks: tasks.filter(({ archived }) => !archived),
      };
    },
  };
  for (const [id, name] of [
    [MIA, 'Mia'],
    [LEO, 'Leo'],
  ]) {
    home.run('createChild', { body: { id, name, birthYear: 2018, color: '#58CC02' } });
  }
  return home;
}
