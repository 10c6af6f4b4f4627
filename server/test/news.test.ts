import { alertInWords, DAY_MS, LIMITS, localReceipt, plusMs } from '@chores/core';
import { expect, test } from 'vitest';
import { createFamily, START } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const MONDAY = '2027-01-04';

async function household(options?) {
  const family = await createFamily(server, options);
  const [sam, alex, mia] = [family.owner, await family.addCaregiver(), await family.addChild()];
  const names = { [sam.id]: 'Sam', [alex.id]: 'Alex', [mia.id]: 'Mia' };
  /** What `act` pushes, and to whom. */
  async function told(act) {
    await server.sweep();
    server.pushes.length = 0;
    await act();
    await server.sweep();
    return server.pushes
      .filter(({ familyId }) => familyId === family.id)
      .flatMap(({ title, recipientIds }) => recipientIds.map((id) => `${names[id]}: ${title}`))
      .sort();
  }
  return { family, sam, alex, mia, told };
}

const alertsOf = async (person) => (await person.call('getSnapshot')).alerts;

test('the end of the trial is told once, and taken back if the clock had been ahead', async () => {
  const { sam, told } = await household({ trial: true });
  const ended = async () => (await alertsOf(sam)).filter(({ what }) => what.kind === 'trial_ended');
  const end = plusMs(START, LIMITS.trialDays * DAY_MS);
  server.clock.set(plusMs(end, -1));

  expect(await told(() => server.clock.set(end))).toEqual([
    'Alex: The free trial has ended',
    'Sam: The free trial has ended',
  ]);
  expect(await ended()).toMatchObject([
    { at: end, read: false, body: expect.stringContaining('SOS are off') },
  ]);
  server.clock.set(plusMs(end, -DAY_MS));
  expect(await ended()).toEqual([]);
  server.clock.set(plusMs(end, DAY_MS));
  expect(await ended()).toHaveLength(1);
});

test('a note on work that needs no approval is an alert, and work without one is none', async () => {
  const { family, sam, alex, mia, told } = await household();
  const tick = async (who, note?) => {
    const task = await family.addTask(mia, { needsApproval: false });
    return who.call('tickInstance', { id: task.on(MONDAY), body: { note } });
  };
  await alex.call('changeNotifications', { body: { mute: { types: ['approval'] } } });

  expect(await told(() => tick(mia))).toEqual([]);
  expect(await told(() => tick(sam, 'Well done'))).toEqual(['Mia: Sam approved “Make bed”']);
  let work;
  expect(await told(async () => (work = await tick(mia, 'The sheet is torn')))).toEqual([
    'Sam: Mia left a note on “Make bed”',
  ]);
  expect((await alertsOf(sam))[0]).toMatchObject({
    refId: work.id,
    body: 'The sheet is torn',
    undecided: false,
  });

  await told(() => tick(mia, '👨‍👩‍👧‍👦'.repeat(200)));
  expect(Buffer.byteLength(JSON.stringify(server.pushes))).toBeLessThan(4000);
});

test('a goal that is reached, bought or cleared is told to all but the one who did it', async () => {
  const { sam, alex, mia, told } = await household();
  const { id } = mia;
  const setGoal = (body) => sam.call('setGoal', { id, body });
  const save = (points) => mia.call('depositPoints', { id, body: { points } });
  await sam.call('adjustPoints', { id, body: { delta: 100, note: 'Birthday' } });
  await setGoal({ goalName: 'Kite', target: 30 });

  expect(await told(() => save(20))).toEqual([]);
  expect(await told(() => save(10))).toEqual([
    'Alex: Mia has saved up for “Kite”',
    'Sam: Mia has saved up for “Kite”',
  ]);
  expect(await told(() => setGoal({ goalName: 'Red kite' }))).toEqual([]);
  expect(await told(() => alex.call('buyGoal', { id, body: {} }))).toEqual([
    'Mia: Alex bought “Red kite” for you',
    'Sam: Alex bought “Red kite” for Mia',
  ]);

  await setGoal({ goalName: 'Bike', target: 500 });
  await save(40);
  expect(await told(() => setGoal({ target: 40 }))).toEqual([
    'Alex: Mia has saved up for “Bike”',
    'Mia: You have saved up for “Bike”!',
  ]);
  expect(await told(() => sam.call('clearGoal', { id }))).toEqual([
    'Alex: Sam cleared Mia’s savings goal “Bike”',
    'Mia: Sam cleared your savings goal “Bike”',
  ]);
  expect((await alertsOf(alex))[0]).toMatchObject({ body: 'Mia has 40 points back to spend.' });
});

test('the new owner hears of it and of who pays, and can subscribe before the payer leaves', async () => {
  const { sam, alex, mia, told } = await household();
  server.clock.set(plusMs(START, 8 * DAY_MS));
  const receipts = async (person) =>
    (await person.call('getSnapshot')).caregivers.map(({ receiptStatus }) => receiptStatus);
  expect([await receipts(alex), await receipts(mia)]).toEqual([
    ['active', null],
    [null, null],
  ]);

  expect(await told(() => sam.call('handOverOwnership', { id: alex.id }))).toEqual([
    'Alex: Alex is now the owner of the family',
  ]);
  expect(alertInWords((await alertsOf(alex))[0], { id: alex.id, formatTime: String })).toEqual({
    title: 'You are now the owner of the family',
    body: expect.stringContaining('Sam handed it over, and still pays.'),
  });

  await alex.call('verifySubscription', { body: { receipt: localReceipt('active') } });
  expect(await told(() => sam.call('removeCaregiver', { id: sam.id }))).toEqual([
    'Alex: Sam left the family',
  ]);
  expect((await alex.call('getSnapshot')).family.subStatus).toBe('active');
});

test('a removal is told to those who stay, beside the news of the joining', async () => {
  const { family, sam, alex, told } = await household();
  const gran = await family.addCaregiver('Gran');
  expect(await told(() => sam.call('removeCaregiver', { id: gran.id }))).toEqual([
    'Alex: Sam removed Gran from the family',
  ]);
  expect(await alertsOf(alex)).toMatchObject([
    { what: { kind: 'left' } },
    { what: { kind: 'joined', name: 'Gran' } },
    { what: { kind: 'joined', name: 'Alex' } },
  ]);
});

test('an undo that comes too late says who has decided since', async () => {
  const { family, sam, alex, mia } = await household();
  const id = (await family.addTask(mia)).on(MONDAY);
  const { decisionId } = await sam.call('tickInstance', { id, body: {} });
  await alex.call('undoInstance', { id, body: {} });
  await alex.call('excuseInstance', { id });

  const { error } = await sam.send('undoInstance', { id, body: { decisionId } });
  expect(error?.message).toBe('Alex changed this first, so nothing was undone.');
});
