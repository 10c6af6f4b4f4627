import { button, cutApi, expect, expectAccessible, goOnline, reopen, shot, test } from './support';

const MONDAY = '2027-01-04';
const homeTab = (page, name) => page.getByRole('tab', { name, exact: true });

async function handIn(family, child, fields = {}) {
  const id = (await family.addTask(child, fields)).on(MONDAY);
  await child.call('tickInstance', { id, body: { note: 'I did the pillows too!' } });
  return id;
}

test('Acceptance check 4: approving adds 10 points and the approvals count drops by 1', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild('Mia');
  const leo = await family.addChild('Leo', { color: '#FF9600' });
  const bed = await handIn(family, mia, { dueTime: '08:00' });
  await handIn(family, leo, { title: 'Feed the cat' });
  await family.addTask(mia, { title: 'Read for 20 minutes', category: 'learning', points: 5 });
  const page = await openParent(family.owner);
  await page.getByRole('radio', { name: 'Mia' }).click();
  await expect(homeTab(page, 'Home, 2 waiting')).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('0');
  await expectAccessible(page);
  await shot(page, 'home');

  await button(page, 'Review Make bed for Mia').click();
  await expect(page.getByText('I did the pillows too!', { exact: true })).toBeVisible();
  await expect(page.getByText('Late', { exact: true }).last()).toBeVisible();
  await button(page, 'Well done!').click();
  await expectAccessible(page);
  await shot(page, 'approve');
  // The second half of a double tap must not approve the task that comes next.
  await button(page, 'Approve').dblclick({ delay: 40 });
  await expect(page.getByRole('heading', { name: 'Feed the cat' })).toBeVisible();
  await expect(page.getByTestId('new-badge')).toContainText(/Mia earned a badge!First task/);
  await button(page, 'Back').click();

  await expect(page.getByTestId('balance')).toHaveText('10');
  await expect(homeTab(page, 'Home, 1 waiting')).toBeVisible();
  await expect.poll(async () => (await family.child(mia)).points).toBe(10);
  expect((await family.instance(bed)).attempts).toMatchObject([{ comment: 'Well done!' }]);
});

test('Acceptance check 5: two caregivers approve, points are added once, the second is told', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild('Mia');
  await handIn(family, mia);
  const sam = await openParent(family.owner);
  const alex = await openParent(await family.addCaregiver('Alex'));
  for (const page of [sam, alex]) await button(page, 'Review Make bed for Mia').click();

  // Cut off, Alex still has the button after Sam's approval has landed.
  cutApi(alex);
  await button(sam, 'Approve').click();
  await expect.poll(async () => (await family.child(mia)).points).toBe(10);
  await button(alex, 'Approve').click();
  await goOnline(alex);

  await expect(alex.getByText(/Already approved by Sam/).last()).toBeVisible();
  expect(await alex.getByTestId('toast').textContent()).not.toContain('Approved: 10 points');
  for (const page of [sam, alex]) await expect(page.getByTestId('balance')).toHaveText('10');
  expect((await family.child(mia)).points).toBe(10);
});

test('work is sent back with a reason, redone, and approved by somebody else while on show', async ({
  family,
  openParent,
}) => {
  const mia = await family.addChild('Mia');
  const alex = await family.addCaregiver('Alex');
  const id = await handIn(family, mia);
  const page = await openParent(family.owner, { timezoneId: 'America/New_York' });
  await expect(page.getByText(/Shown in Berlin time · Today, 10:0/)).toBeVisible();
  await button(page, 'Review Make bed for Mia').click();
  await expect(page.getByText('Today, 10:00 AM (Berlin time)')).toBeVisible();
  await button(page, 'Send back').click();
  await button(page.getByRole('dialog'), 'Send back').click();
  const reason = page.getByRole('textbox', { name: 'Reason' });
  await expect(reason).toHaveAttribute('aria-invalid', 'true');
  await button(page, 'Not finished yet').click();
  await expectAccessible(page);
  await shot(page, 'reject');
  await button(page.getByRole('dialog'), 'Send back').click();
  await expect(page.getByTestId('instance-row')).toContainText(/Sent back.*by you.*Not finished/s);
  await expect
    .poll(() => family.instance(id))
    .toMatchObject({ status: 'open', rejectReason: 'Not finished yet' });

  await mia.call('tickInstance', { id, body: { note: 'Now it is' } });
  await button(page, 'Review Make bed for Mia').click();
  await expect(page.getByText('Sent back by you')).toBeVisible();
  await expect(page.getByText(/pillows too!”\sReply: “Not finished yet”/)).toBeVisible();
  await button(page, 'Thank you!').click();
  await alex.call('approveInstance', { id, body: { note: 'Much better' } });
  const verdict = page.getByRole('status').filter({ hasText: 'Already approved by Alex' });
  await expect(verdict).toContainText(/Today, 10:00 AM.*Much better/s);
  await expect(button(page, 'Approve')).toBeHidden();
  await expect(page.getByText('Your praise was not sent')).toBeVisible();
  await shot(page, 'approve-decided');
  await button(page, 'Done').click();
  await expect(page.getByTestId('instance-row')).toContainText(/Approved.*by Alex/);
});

test('fifteen approvals take two taps from Home, and one more to undo', async ({
  family,
  openParent,
  moveClock,
}) => {
  const children = [
    await family.addChild('Mia', { color: '#CE82FF' }),
    await family.addChild('Leo'),
    await family.addChild('Noor', { color: '#FF9600' }),
  ];
  const [mia, leo] = children;
  const alex = await family.addCaregiver('Alex');
  const tasks = [];
  for (const title of ['Brush teeth', 'Feed the cat', 'Homework', 'Make bed', 'Tidy up']) {
    const task = await family.addTask(children, { title });
    for (const child of children) {
      await child.call('tickInstance', { id: task.on(MONDAY, child), body: {} });
    }
    tasks.push(task);
  }
  const balances = async () => (await family.snapshot()).children.map(({ points }) => points);
  const page = await openParent(family.owner);

  await button(page, 'See all 15').click();
  await button(page, 'Approve all 15').click();
  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
  await expect.poll(balances).toEqual([50, 50, 50]);
  await button(page, 'Undo').click();
  await expect.poll(balances).toEqual([0, 0, 0]);

  await moveClock('2027-01-05T08:00:00Z');
  await mia.call('tickInstance', { id: tasks[0].on('2027-01-05'), body: { note: 'Two minutes!' } });
  await expect(page.getByRole('heading')).toContainText(['Mia', 'Yesterday', 'Today', 'Leo']);
  await expectAccessible(page);
  await shot(page, 'queue');

  const row = button(page, 'Review Feed the cat for Mia');
  await row.hover({ position: { x: 20, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(300, (await row.boundingBox()).y + 20, { steps: 4 });
  await page.mouse.up();
  await expect.poll(balances).toEqual([10, 0, 0]);

  // Cut off, Sam approves all of Leo's work after Alex has sent one task back.
  cutApi(page);
  await alex.call('rejectInstance', { id: tasks[2].on(MONDAY, leo), body: { reason: 'Page 2' } });
  await button(page, 'Approve all for Leo').click();
  await goOnline(page);
  await expect(page.getByText(/Already sent back by Alex/).last()).toBeVisible();
  await expect(page.getByText(/Approve “Homework” for Leo/).last()).toBeVisible();
  await expect.poll(balances).toEqual([10, 40, 0]);
});

test('an approval made offline survives closing the app', async ({ family, openParent }) => {
  const mia = await family.addChild('Mia');
  await handIn(family, mia);
  let page = await openParent(family.owner);
  await expect(page.getByTestId('balance')).toHaveText('0');

  cutApi(page);
  await button(page, 'Approve Make bed for Mia').click();
  await expect(page.getByText('Offline – will send when connected')).toBeVisible();
  page = await reopen(page);
  await expect(page.getByTestId('balance')).toHaveText('10');
  expect((await family.child(mia)).points).toBe(0);

  await goOnline(page);
  await expect.poll(async () => (await family.child(mia)).points).toBe(10);
});
