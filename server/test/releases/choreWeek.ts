import { DAY_MS, plusDays, plusMs } from '@chores/core';
import { createFamily, START, type TestServer } from '../support';

export const KEPT_KEY = { 'idempotency-key': 'kept' };
export const GIFT = { delta: 200, note: 'From Grandma 🎁' };

/** Nine days of one family, with work in every status. It ends on a Tuesday morning. */
export async function liveChores(server: TestServer) {
  const family = await createFamily(server);
  const { owner } = family;
  const alex = await family.addCaregiver();
  const [mia, leo] = [await family.addChild('Mia “美亜”'), await family.addChild('Léo')];
  const bed = await family.addTask([mia, leo], { dueTime: '08:00', reminderTime: '18:00' });
  await family.addTask([leo, mia], { title: 'Bins', takeTurns: true, weekdays: [1, 2] });
  await family.addTask(leo, { title: 'Pack for camp', dueDate: '2027-01-20' });
  await owner.call('giveDaysOff', { id: leo.id, body: { from: '2027-01-06', to: '2027-01-07' } });
  await owner.call('adjustPoints', { id: mia.id, body: GIFT }, KEPT_KEY);

  for (let day = 0; day <= 8; day++) {
    server.clock.set(plusMs(START, day * DAY_MS));
    const id = bed.on(plusDays('2027-01-04', day));
    await mia.call('tickInstance', { id, body: { note: 'Done,\nreally' } });
    if (day === 2) {
      await alex.call('rejectInstance', { id, body: { reason: 'The pillow' } });
      await mia.call('tickInstance', { id, body: {} });
    }
    if (day < 8) await alex.call('approveInstance', { id, body: { note: 'Thanks' } });
    if (day === 5) await owner.call('undoInstance', { id, body: {} });
  }
  await owner.call('createPairingCode', { body: { kind: 'caregiver' } });
  await server.nobody.send('signIn', { body: { email: owner.email, password: 'not this one' } });
  return { family, mia, leo };
}
