import {
  changeId,
  DAY_MS,
  earliestChangeableDay,
  plusMs,
  Refusal,
  type Snapshot,
} from '@chores/core';
import { expect, test } from 'vitest';
import { createFamily } from '../../server/test/support';
import { serverForFile } from '../../server/test/support/vitest';
import { caregiverDevice, childDevice, down, isWrite, type TestDevice, working } from './devices';
import { dice, randomEdit } from './randomEdits';

const server = await serverForFile();
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 3) }, (_, index) => index + 1);

const POCKET_MONEY = 20;

const sorted = (records: object[], ...fields: string[]) => {
  const keyOf = (record: object) => fields.map((field) => record[field]).join();
  return records.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b)));
};

/** The server names the trial's end at random, and nothing can be undone until it is renewed. */
const withoutExpiryId = (one) =>
  one.excusedFor === 'expired' ? { ...one, decisionId: null } : one;

/** What the server and a replay must agree on. The server alone trims old days and writes alerts. */
function essentials(view: Snapshot) {
  const { today, family, children, tasks, instances, daysOff, badges } = view;
  const recent = ({ date }) => date >= earliestChangeableDay(today);
  return {
    today,
    family,
    children: sorted(children, 'id'),
    tasks: sorted(tasks, 'id'),
    instances: sorted(instances.filter(recent).map(withoutExpiryId), 'id'),
    daysOff: sorted(daysOff.filter(recent), 'childId', 'date'),
    badges: sorted(badges, 'childId', 'type'),
    rewards: sorted(view.rewards, 'id'),
    redemptions: sorted(view.redemptions, 'id'),
    piggyBanks: sorted(view.piggyBanks, 'childId'),
  };
}

async function household(options?) {
  const family = await createFamily(server, options);
  const children = [
    await family.addChild('Mia'),
    await family.addChild('Leo', { birthYear: 2020 }),
  ];
  await family.addTask(children);
  for (const { id } of children) {
    await family.owner.call('adjustPoints', {
      id,
      body: { delta: POCKET_MONEY, note: 'To spend' },
    });
  }
  const sam = await caregiverDevice(server, family.owner);
  return { family, sam, mia: await childDevice(server, family, children[0].id) };
}

/** The change's id, or null if its rule refused it at the tap. */
async function tryEdit(device: TestDevice, roll: ReturnType<typeof dice>) {
  // Ids are random, so a seed repeats only if the choices are ordered by something else.
  const { today, children, tasks, instances, rewards, redemptions } = device.view();
  const born = (id: string) => children.find((child) => child.id === id).birthYear;
  // Older days are in the streak's seed, which only the server can work out again.
  const withBirth = (one) => ({ ...one, born: born(one.childId) });
  const work = instances.filter(({ date }) => date >= earliestChangeableDay(today)).map(withBirth);
  const view = {
    ...device.view(),
    children: sorted(children, 'birthYear'),
    tasks: sorted(tasks, 'title'),
    instances: sorted(work, 'date', 'title', 'born'),
    rewards: sorted(rewards, 'name'),
    redemptions: sorted(redemptions.map(withBirth), 'name', 'born'),
  };
  const [name, input] = randomEdit(view, roll);
  return device.edit(name, input).catch((error) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
}

test.each(SEEDS)('history %i: the replay predicts what the server then does', async (seed) => {
  const roll = dice(seed);
  const { sam, mia } = await household({ trial: seed % 3 === 0 });

  for (let step = 0; step < 70; step++) {
    const device = roll.chance(30) ? mia : sam;
    await device.sync();
    device.network = down;
    if (device === sam && roll.chance(15)) {
      server.clock.set(plusMs(server.clock.now(), (1 + roll.below(8)) * (DAY_MS / 4)));
      sam.client.wake();
    } else {
      for (let count = roll.below(3); count >= 0; count--) await tryEdit(device, roll);
    }
    const labels = device.state().queued.map(({ label }) => label);
    const predicted = essentials(device.view());
    await device.sync();
    expect(device.state().refused).toEqual([]);
    expect(essentials(device.view()), `step ${step}: ${labels}`).toEqual(predicted);
  }
});

test.each(SEEDS)(
  'history %i: on bad networks every edit is applied once or shown as refused',
  async (seed) => {
    const roll = dice(seed);
    const luck = dice(-seed);
    const { family, sam, mia } = await household();
    const alexsAccount = await family.addCaregiver();
    const alex = await caregiverDevice(server, alexsAccount);
    const devices = [sam, alex, mia];
    const made: { device: TestDevice; id: string }[] = [];

    const flaky = async (request, send) => {
      if (luck.chance(15)) return down(request, send);
      if (isWrite(request) && luck.chance(20)) await Promise.all([send(), send()]);
      return luck.chance(25) ? send().then(down) : send();
    };

    for (let step = 0; step < 120; step++) {
      const device = roll.pick(devices);
      device.network = roll.pick([flaky, flaky, working, down]);
      if (roll.chance(8)) await device.restart();
      if (step % 25 === 24) server.clock.set(plusMs(server.clock.now(), DAY_MS));
      if (step === 60) await server.restart();
      const id = await tryEdit(device, roll);
      if (id) made.push({ device, id });
      await device.client.refresh();
    }
    for (const device of [...devices, ...devices]) await device.sync();

    const truth = await family.snapshot();
    expect(sam.view()).toEqual(truth);
    expect(alex.view()).toEqual(await alexsAccount.call('getSnapshot'));
    expect(essentials(alex.view())).toEqual(essentials(sam.view()));
    expect(mia.view().children).toEqual(truth.children.filter(({ id }) => id === mia.view().me.id));

    const accepted = await server.sql('select id from answers where status = 200');
    const applied = new Set(accepted.map(({ id }) => id));
    const refusals = new Map(
      devices.flatMap((device) =>
        device.state().refused.map((edit) => [changeId(device.view().me.id, edit.key), edit]),
      ),
    );
    expect(made.length).toBeGreaterThan(40);
    for (const { id } of made) expect(applied.has(id), id).toBe(!refusals.has(id));

    // An edit that was applied twice would leave an entry or points that nothing accounts for.
    for (const child of truth.children) {
      const entries = await server.sql(
        'select id, delta, reason from point_entries where "childId" = $1 order by seq offset 1',
        [child.id],
      );
      const adjustments = entries.filter(({ reason }) => reason === 'adjust');
      expect(adjustments.filter(({ id }) => !made.some((edit) => edit.id === id))).toEqual([]);
      const earned = truth.instances.filter(
        (one) => one.childId === child.id && one.status === 'approved',
      );
      const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
      const bought = truth.redemptions.filter(
        (one) => one.childId === child.id && one.status !== 'declined',
      );
      const saved = truth.piggyBanks.find(({ childId }) => childId === child.id)?.saved ?? 0;
      expect(child.points + saved + sum(bought.map(({ cost }) => cost))).toBe(
        sum([
          POCKET_MONEY,
          ...earned.map(({ points }) => points),
          ...adjustments.map(({ delta }) => delta),
        ]),
      );
    }
  },
);
