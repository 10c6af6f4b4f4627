import {
  button,
  cutApi,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  reopen,
  shot,
  test,
} from './support';

const TODAY = '2027-01-04';

async function tick(page, title, note = '') {
  await page.getByRole('button', { name: `Tick off ${title}` }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'I did it' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a child pairs with a fresh code, after an old one has expired', async ({
  family,
  openChild,
  moveClock,
}) => {
  const mia = await family.addChild('Mia');
  const newCode = async () => {
    const body = { kind: 'child', childId: mia.id };
    return (await family.owner.call('createPairingCode', { body })).code;
  };
  const old = await newCode();
  await moveClock('2027-01-04T11:00:00Z');
  const page = await openChild();
  const connect = async (code) => {
    await page.getByRole('textbox', { name: 'Code' }).fill(code);
    await page.getByRole('button', { name: 'Connect' }).click();
  };

  await connect(old);
  await expect(page.getByText('Code expired')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'child-code');

  await connect(await newCode());
  await expect(page.getByText('Hi, Mia!')).toBeVisible();
  await expect(page.getByText('Nothing to do today')).toBeVisible();
});

test('a tick with a note waits, then brings 10 points and praise', async ({
  family,
  openChild,
}) => {
  const mia = await family.addChild('Mia');
  const id = (await family.addTask(mia, { title: 'Feed the cat', dueTime: '18:00' })).on(TODAY);
  await family.addTask(mia, { title: 'Make bed', dueTime: '11:00', category: 'routine' });
  await family.addTask(mia, { title: 'Clean the bike', type: 'once', dueDate: '2027-01-06' });
  const page = await openChild(mia);
  await expect(page.getByTestId('task')).toContainText([
    'Make bed',
    'Feed the cat',
    'Clean the bike',
  ]);

  await tick(page, 'Feed the cat', 'Fresh water too');
  await expect(page.getByRole('progressbar', { name: '0 of 2 approved, 1 waiting' })).toBeVisible();
  await expect
    .poll(async () => (await family.instance(id)).attempts[0]?.note)
    .toBe('Fresh water too');
  await expect(page.getByTestId('balance').getByText('0', { exact: true })).toBeVisible();

  await family.owner.call('approveInstance', { id, body: { note: 'Well done!' } });
  await expect(page.getByTestId('balance').getByText('10', { exact: true })).toBeVisible();
  await expect(page.getByTestId('task').nth(1)).toContainText(/Approved.*Sam says.*Well done!/);
  await expect(page.getByTestId('toast')).toContainText('Feed the cat');
  await expectAccessible(page);
  await shot(page, 'child-today');

  await expect(page.getByTestId('new-badge')).toContainText('First task');
  await button(page, 'Yay!').click();
  await expect(page.getByTestId('new-badge')).toBeHidden();
  await button(page, 'See my badges').click();
  await expect(page.getByTestId('badge-first_task')).toContainText('Earned 4 Jan 2027');
  await expect(page.getByTestId('badge-streak_3')).toContainText('Locked · 0 of 3');
  await expectAccessible(page);
  await shot(page, 'child-badges');
});

test("yesterday's work comes back with the reason, and is done again", async ({
  family,
  openChild,
  moveClock,
}) => {
  const mia = await family.addChild('Mia');
  const id = (await family.addTask(mia, { title: 'Tidy up', type: 'once', dueDate: TODAY })).on(
    TODAY,
  );
  await mia.call('tickInstance', { id, body: {} });
  await moveClock('2027-01-05T09:00:00Z');
  await family.owner.call('rejectInstance', { id, body: { reason: 'Socks under the bed' } });

  const page = await openChild(mia);
  await expect(page.getByTestId('task')).toContainText(/Sent back.*Socks under the bed/);
  await expectAccessible(page);
  await shot(page, 'child-sent-back');

  await tick(page, 'Tidy up');
  await expect.poll(async () => (await family.instance(id)).status).toBe('done_pending');
  await family.owner.call('approveInstance', { id, body: { note: 'Spotless' } });
  await expect(page.getByTestId('task')).toContainText(/Approved.*Yesterday.*Spotless/);
});

test('a tick made offline outlives a restart, and is sent on reconnecting', async ({
  family,
  openChild,
}) => {
  const mia = await family.addChild('Mia');
  const id = (await family.addTask(mia, { title: 'Feed the cat' })).on(TODAY);
  let page = await openChild(mia);
  await expect(page.getByText('Feed the cat')).toBeVisible();

  cutApi(page);
  await tick(page, 'Feed the cat');
  page = await reopen(page);
  await expect(page.getByText('Offline – will send when connected')).toBeVisible();
  await expect(page.getByText('Pending')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'child-offline');

  await goOnline(page);
  await expect(page.getByText('Pending')).toBeHidden();
  expect((await family.instance(id)).status).toBe('done_pending');
});

test('a refused tick shows why and what was typed, until dismissed', async ({
  family,
  openChild,
}) => {
  const mia = await family.addChild('Mia');
  const id = (await family.addTask(mia, { title: 'Feed the cat' })).on(TODAY);
  const page = await openChild(mia);
  await expect(page.getByText('Feed the cat')).toBeVisible();

  await goOffline(page);
  await tick(page, 'Feed the cat', 'Fresh water too');
  await family.owner.call('tickInstance', { id, body: {} });
  await goOnline(page);

  const refusal = page.getByRole('alert').filter({ hasText: 'Already approved by Sam' });
  await expect(refusal).toContainText('Fresh water too');
  await expectAccessible(page);
  await shot(page, 'child-refused');
  await refusal.getByRole('button', { name: 'Dismiss' }).click();
  await expect(refusal).toBeHidden();
});
