import { DAY_MS, plusMs } from '@chores/core';
import { button, expect, expectAccessible, shot, START, test } from './support';

test('a note, a goal and a hand-over reach the new owner, who subscribes before the payer leaves', async ({
  server,
  family,
  openParent,
}) => {
  const [sam, alex, mia] = [family.owner, await family.addCaregiver(), await family.addChild()];
  server.clock.set(plusMs(START, 8 * DAY_MS));
  const cat = await family.addTask(mia, { title: 'Feed the cat', needsApproval: false });
  const pack = await family.addTask(mia, { title: 'Pack for camp', dueDate: '2027-01-15' });
  await sam.call('tickInstance', { id: pack.on('2027-01-15'), body: {} });
  await sam.call('setGoal', { id: mia.id, body: { goalName: 'Kite', target: 20 } });
  const page = await openParent(alex);
  await expect(page.getByText('Approved early')).toBeVisible();

  await mia.call('tickInstance', {
    id: cat.on('2027-01-12'),
    body: { note: 'We are out of food' },
  });
  await mia.call('depositPoints', { id: mia.id, body: { points: 20 } });
  await sam.call('handOverOwnership', { id: alex.id });
  await button(page, /^Alerts/).click();
  await expect(button(page, /^Unread, You are now the owner.*still pays/)).toBeVisible();
  await shot(page, 'news-alerts');
  await button(page, /Mia left a note on “Feed the cat”, We are out of food/).click();
  await expect(button(page, 'Undo approval')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'news-note');
  await button(page, 'Back').click();
  await button(page, /Mia has saved up for “Kite”, The/).click();
  await expect(button(page, 'Mark as bought')).toBeVisible();
  await page.goto(`/app/children/${mia.id}/days`);
  await expect(page.getByText('Note: “We are out of food”').last()).toBeVisible();
  await shot(page, 'news-days');

  const payer = await openParent(sam, { path: '/settings' });
  await button(payer, 'Leave family').click();
  await expect(payer.getByRole('dialog')).toContainText('the family locks at once');
  await shot(payer, 'news-leaving');
  await page.goto('/app/subscription');
  await expect(page.getByText('Sam pays for it.')).toBeVisible();
  await shot(page, 'news-subscription');
  await button(page, 'Subscribe yourself').click();
  await expect(page.getByText('You and Sam pay for it.')).toBeVisible();
  await sam.call('removeCaregiver', { id: sam.id });
  await expect(page.getByText('You pay for it.')).toBeVisible();
});
