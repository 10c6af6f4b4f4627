import {
  changeId,
  COMMAND_NAMES,
  currentUntil,
  DAY_MS,
  plusMs,
  Refusal,
  type Snapshot,
} from '@chores/core';
import { expect, test } from 'vitest';
import { type Dice, dice, randomEdit, sortedBy } from '../../core/test/randomEdits';
import { createFamily } from '../../server/test/support';
import { serverForFile } from '../../server/test/support/vitest';
import { caregiverDevice, childDevice, down, isWrite, type TestDevice, working } from './devices';

const server = await serverForFile();
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 3) }, (_, index) => index + 1);

const POCKET_MONEY = 20;

/**
 * All of a view, as of the days that `fresh` reaches back to: a device that is offline drops no old
 * ones. The server alone numbers versions and alerts, and orders past tasks of one date.
 */
function comparable(view: Snapshot, { workFrom, offsets, streakSeeds }: Snapshot) {
  const recent = ({ date }) => date >= workFrom;
  const afterSeed = ({ childId, date }) =>
    date > (streakSeeds.find((one) => one.childId === childId)?.until ?? '');
  return {
    ...view,
    version: 0,
    workFrom,
    offsets: view.offsets.slice(0, 3),
    streakSeeds: [],
    tasks: sortedBy(view.tasks, 'id'),
    instances: view.instances.filter((one) => currentUntil(one, offsets) >= workFrom),
    days: view.days.filter(afterSeed),
    daysOff: view.daysOff.filter(recent),
    turnSkips: view.turnSkips.filter(({ date }) => date >= view.today),
    entries: view.entries.filter(recent),
    alerts: view.alerts.map((one) => ({ ...one, seq: 0 })),
  };
}

async function household(options?) {
  const family = await createFamily(server, options);
  const children = [
    await family.addChild('Mia'),
    await family.addChild('Leo', { birthYear: 2020 }),
  ];
  await family.addTask(children);
  await family.addTask(children, { title: 'Dishes', takeTurns: true, needsApproval: false });
  for (const { id } of children) {
    await family.owner.call('adjustPoints', {
      id,
      body: { delta: POCKET_MONEY, note: 'To spend' },
    });
  }
  const sam = await caregiverDevice(server, family.owner);
  return { family, sam, mia: await childDevice(server, family, children[0].id) };
}

const drawn = new Set<string>();

/** The change's id, or null if its rule refused it at the tap. */
async function tryEdit(device: TestDevice, roll: Dice) {
  const edit = randomEdit(device.view(), roll);
  try {
    const id = edit && (await device.edit(...edit));
    drawn.add(edit?.[0]);
    return id;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

const HOUR_MS = DAY_MS / 24;

test.each(SEEDS)(
  'history %i: a lone offline device predicts what the server then decides',
  async (seed) => {
    const roll = dice(seed);
    const { family, sam, mia } = await household({ trial: seed % 3 === 0 });

    for (let step = 0; step < 50; step++) {
      const device = roll.chance(35) ? mia : sam;
      await device.sync();
      device.network = down;
      device.sockets = 'refused';
      // Edits that the lock holds back are not decided until somebody subscribes.
      const untilLock = () =>
        Date.parse(device.view().family.trialEndsAt) - Date.parse(server.clock.now());
      for (let count = roll.below(8); count >= 0; count--) {
        const ms = roll.chance(20) ? roll.below(16) * HOUR_MS : 60_000;
        const locks = device.view().family.subStatus === 'trial' && ms >= untilLock();
        if (locks && device.state().queued.length > 0) break;
        server.clock.set(plusMs(server.clock.now(), ms));
        device.client.wake();
        await tryEdit(device, roll);
      }
      const labels = device.state().queued.map(({ label, at }) => `${at} ${label}`);
      const predicted = device.view();
      const isLocked = predicted.family.subStatus === 'expired';
      await device.sync();

      const decided = device.view();
      const refusals = device.state().refused.map(({ name, error }) => [name, error.code]);
      // A device never takes its own word for it that SOS is off.
      expect(refusals.filter(([name]) => !(isLocked && name === 'sendSos'))).toEqual([]);
      const expected =
        refusals.length > 0 ? { ...predicted, sosEvents: decided.sosEvents } : predicted;
      expect(comparable(decided, decided), `step ${step}: ${labels.join('; ')}`).toEqual(
        comparable(expected, decided),
      );
      for (const { key } of device.state().refused) await device.client.dismiss(key);
      if (isLocked && roll.chance(40))
        await family.owner.call('verifySubscription', { body: { receipt: 'local:active' } });
    }
  },
  300_000,
);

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
    expect(alex.view().instances).toEqual(sam.view().instances);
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
        `select id, delta, reason, note from point_entries where "childId" = $1`,
        [child.id],
      );
      const adjustments = entries.filter(({ reason }) => reason === 'adjust');
      const unexplained = adjustments.filter(({ id }) => !made.some((edit) => edit.id === id));
      expect(unexplained.filter(({ note }) => note !== 'To spend')).toEqual([]);
      const earned = truth.instances.filter(
        (one) => one.childId === child.id && one.status === 'approved',
      );
      const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
      const bought = truth.redemptions.filter(
        (one) => one.childId === child.id && one.status !== 'declined',
      );
      const saved = truth.piggyBanks.find(({ childId }) => childId === child.id)?.saved ?? 0;
      expect(child.points + saved + sum(bought.map(({ cost }) => cost))).toBe(
        sum([...earned.map(({ points }) => points), ...adjustments.map(({ delta }) => delta)]),
      );
    }
  },
);

test('the histories drew every command', () => {
  expect(COMMAND_NAMES.filter((name) => !drawn.has(name))).toEqual([]);
});
