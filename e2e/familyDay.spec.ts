import { cutApi, expect, test } from './support';

test('offline and in another zone, the day turns over at the family’s midnight', async ({
  family,
  openParent,
  moveClock,
}) => {
  const mia = await family.addChild('Mia');
  await family.addTask(mia, { title: 'Swimming', weekdays: [1] });
  await family.addTask(mia, { title: 'Piano', weekdays: [2] });
  const page = await openParent(family.owner, { path: '/tasks', timezoneId: 'Asia/Tokyo' });
  const today = page.getByRole('button', { name: /Open/ });
  await expect(today).toHaveText([/Swimming/]);
  cutApi(page);

  await moveClock('2027-01-04T22:50:00Z');
  await expect(page.getByText(/Berlin time · Today, (23|11):5/).last()).toBeVisible();
  await expect(today).toHaveText([/Swimming/]);
  await moveClock('2027-01-04T23:00:05Z');
  await expect(today).toHaveText([/Piano/]);
});

test('a child is reminded with no connection, and not of what they have ticked', async ({
  family,
  openChild,
  moveClock,
}) => {
  const mia = await family.addChild('Mia');
  await family.addTask(mia, { title: 'Piano', points: 7, reminderTime: '17:00' });
  const ticked = await family.addTask(mia, { title: 'Swimming', reminderTime: '17:01' });
  const page = await openChild(mia);
  await expect(page.getByText('Swimming')).toBeVisible();
  await mia.call('tickInstance', { id: ticked.on('2027-01-04'), body: {} });
  await expect(page.getByText(/^Waiting/).first()).toBeVisible();
  cutApi(page);

  await moveClock('2027-01-04T16:02:00Z');
  await expect(page.getByTestId('toast')).toContainText(/Piano\s*Still to do, for 7 points/);
  await expect(page.getByTestId('toast')).not.toContainText('Swimming');
});
