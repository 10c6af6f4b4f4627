import { daysFrom, plusDays } from '@chores/core';
import { START, type TestFamily, type TestServer } from '../../server/test/support';

export const day = (count: number) => plusDays(START.slice(0, 10), count);

/**
 * Mia's two weeks up to the third Wednesday. She always makes her bed, and reads only on Mondays
 * and Tuesdays. Her bed of the second Sunday and of the last day still waits. Leo has no tasks.
 */
export async function liveTwoWeeks(server: TestServer, family: TestFamily) {
  const { owner } = family;
  const alex = await family.addCaregiver('Alex');
  const mia = await family.addChild('Mia', { color: '#CE82FF' });
  const leo = await family.addChild('Leo');
  const bed = await family.addTask(mia, { title: 'Make bed', category: 'routine', points: 5 });
  const read = await family.addTask(mia, { title: 'Read a chapter', category: 'learning' });
  const treat = await owner.call('createReward', { body: { name: 'Crème brûlée', cost: 30 } });

  for (const [index, date] of daysFrom(day(0), day(16)).entries()) {
    server.clock.set(`${date}T15:00:00Z`);
    const waits = index === 13 || index === 16;
    await (waits ? mia : owner).call('tickInstance', { id: bed.on(date), body: {} });
    if (index % 7 < 2) await alex.call('tickInstance', { id: read.on(date), body: {} });
    if (index === 11) await mia.call('redeemReward', { body: { rewardId: treat.id } });
  }
  return { mia, leo, bed };
}
