import { MINUTE_MS, plusMs } from '@chores/core';
import { newResetCode } from '../../src/api/accounts/reset';
import { storeResetCode } from '../../src/api/accounts/resetQueries';
import type { TestServer } from '../support';
import { fromHome, HOME, homeZone, linkCareApp } from '../support/careApp';
import { addReward } from '../support/shop';

/** Fills the tables that chores leave empty. Returns the care app's secret. */
export async function useOtherFeatures(server: TestServer, { family, mia }) {
  const { owner } = family;
  const { id } = mia;
  const now = server.clock.now();
  const { id: rewardId } = await addReward(family, { stock: 3 });
  const redeem = () => mia.call('redeemReward', { body: { rewardId } });
  await owner.call('handOverRedemption', { id: (await redeem()).id });
  await redeem();
  await mia.call('createProposal', { body: { text: 'A trip to the zoo' } });
  await owner.call('setGoal', { id, body: { goalName: 'Kite', target: 50 } });
  await mia.call('depositPoints', { id, body: { points: 20 } });
  await owner.call('createLesson', {
    body: { childId: id, weekday: 1, subject: 'Maths', start: '08:00', end: '08:45' },
  });

  await owner.call('createZone', { body: homeZone(mia) });
  const phone = await linkCareApp(owner, mia);
  await phone.report(HOME, plusMs(now, -10 * MINUTE_MS));
  await phone.report(fromHome(400), now, { alarm: 'sos' });

  const quietHours = { from: '22:00', to: '07:00', timeZone: 'Europe/Berlin' };
  await owner.call('changeNotifications', { body: { quietHours } });
  await owner.call('removeCaregiver', { id: (await family.addCaregiver('Robin')).id });
  await storeResetCode(server.services.database.db, newResetCode(owner.email, now).issued);
  return phone.secret;
}
