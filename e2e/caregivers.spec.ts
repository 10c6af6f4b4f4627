import { button, cutApi, expect, goOnline, PASSWORD, test } from './support';
import { check, field } from './support/screens';

const MONDAY = '2027-01-04';

/** Text on the screen that is in front. */
const shown = (page, text) => page.getByRole('main').getByText(text);
const refusal = (page) => page.getByRole('alert').filter({ hasText: 'Not saved' });
const tab = (page, name) => page.getByRole('tab', { name });

async function editTask(page, fields) {
  await tab(page, 'Tasks').click();
  await page.getByRole('radio', { name: 'Recurring' }).click();
  await button(page, /Feed the/).click();
  for (const [name, value] of Object.entries(fields)) await field(page, name).fill(value);
}

const storedOn = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('chores-parent'));
    const entries = await done(database.transaction('entries').objectStore('entries').getAll());
    return JSON.stringify([entries, { ...localStorage }]);
  });

test('three caregivers in three time zones share one family', async ({ family, openParent }) => {
  test.slow();
  const mia = await family.addChild('Mia');
  await family.addChild('Leo', { color: '#FF9600' });
  const bed = await family.addTask(mia, { title: 'Make bed' });
  const cat = await family.addTask(mia, { title: 'Feed the cat' });
  const points = async () => (await family.child(mia)).points;
  const catTask = async () => (await family.snapshot()).tasks.find(({ id }) => id === cat.id);
  const sam = await openParent(family.owner, {
    path: '/settings',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  const alex = await test.step('Alex in New York follows a link, registers and joins', async () => {
    await button(sam, 'Invite caregiver').click();
    await expect(shown(sam, /Expires in (23 h 59|24 h 0) min/)).toBeVisible();
    await check(sam, 'invite');
    // This server's address is of no use to others, so the link is made here.
    await expect(button(sam, 'Copy link')).toBeHidden();
    await button(sam, 'Copy code').click();
    const path = `/join?code=${await sam.evaluate(() => navigator.clipboard.readText())}`;

    const page = await openParent(null, { path, timezoneId: 'America/New_York' });
    await expect(shown(page, 'You’re invited')).toBeVisible();
    await check(page, 'invited');
    await button(page, 'Create account').click();
    await field(page, 'E-mail').fill('alex@example.com');
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await expect(field(page, 'Code')).toHaveValue(await sam.getByTestId('code').textContent());
    await field(page, 'Your name').fill('Alex');
    await check(page, 'join');
    await button(page, 'Join family').click();
    await expect(shown(sam, 'Alex has joined')).toBeVisible();
    await button(sam, 'Done').click();
    await button(sam, 'Back').click();
    return page;
  });
  const grandmother = await family.addCaregiver('Gran');
  const gran = await openParent(grandmother, { timezoneId: 'Asia/Tokyo' });

  await test.step('two approve at once, and the points are added once', async () => {
    await mia.call('tickInstance', { id: bed.on(MONDAY), body: {} });
    const approve = (page) => button(page, 'Approve Make bed for Mia');
    for (const page of [sam, alex, gran]) await expect(approve(page)).toBeVisible();
    // Both tap before either request is let through.
    for (const page of [sam, alex]) cutApi(page);
    await Promise.all([sam, alex].map((page) => approve(page).click()));
    await Promise.all([sam, alex].map(goOnline));
    await expect(approve(gran)).toBeHidden();

    const samWon = (await family.instance(bed.on(MONDAY))).approvedBy === family.owner.id;
    const [winner, loser] = samWon ? ['Sam', alex] : ['Alex', sam];
    await expect(refusal(loser)).toContainText(`Already approved by ${winner} today at 10:00`);
    await button(refusal(loser), 'Dismiss').click();
    for (const page of [sam, alex, gran])
      await expect(page.getByTestId('balance')).toHaveText('10');
    expect(await points()).toBe(10);
  });

  await test.step('an offline approval loses to an online rejection, and is told why', async () => {
    await mia.call('tickInstance', { id: cat.on(MONDAY), body: {} });
    const approve = button(gran, 'Approve Feed the cat for Mia');
    await expect(approve).toBeVisible();
    cutApi(gran);
    await approve.click();
    await expect(gran.getByTestId('balance')).toHaveText('20');

    await button(alex, 'Review Feed the cat for Mia').click();
    await button(alex, 'Send back').click();
    await field(alex, 'Reason').fill('The bowl is empty');
    await button(alex.getByRole('dialog'), 'Send back').click();
    await expect.poll(async () => (await family.instance(cat.on(MONDAY))).status).toBe('open');
    await goOnline(gran);
    await expect(refusal(gran)).toContainText(
      'Already sent back by Alex today at 10:00 AM (Berlin time).',
    );
    await expect(gran.getByTestId('balance')).toHaveText('10');
    await check(gran, 'lost-decision');
    await button(refusal(gran), 'Dismiss').click();
    expect(await points()).toBe(10);
  });

  await test.step('edits merge, and each later caregiver chooses where they clash', async () => {
    await editTask(sam, { Points: '15' });
    await editTask(alex, { Points: '20', Title: 'Feed the cats' });
    await editTask(gran, { Points: '25' });
    await gran.getByRole('radio', { name: 'Routine' }).click();
    cutApi(gran);
    await button(gran, 'Save').click();
    await button(sam, 'Save').click();
    await expect.poll(catTask).toMatchObject({ points: 15 });
    // Under the editor, the list shows when Sam's edit has arrived.
    await expect(alex.locator('[aria-label="15 points"]').first()).toBeAttached();

    await button(alex, 'Save').click();
    await expect(button(alex, '15 points Sam’s version')).toBeVisible();
    await check(alex, 'choose-version');
    await button(alex, '20 points Your version').click();
    await expect.poll(catTask).toMatchObject({ points: 20, title: 'Feed the cats' });

    await goOnline(gran);
    await expect(refusal(gran)).toContainText('Points: yours is 25 points, theirs is 20 points');
    await expect.poll(catTask).toMatchObject({ category: 'routine' });
    await check(gran, 'clash');
    await button(refusal(gran), 'Choose').click();
    await button(gran, '20 points Alex’s version').click();
    await expect(refusal(gran)).toBeHidden();
    await expect
      .poll(catTask)
      .toMatchObject({ points: 20, title: 'Feed the cats', category: 'routine' });
  });

  await test.step('Alex becomes the owner and removes Gran, whose device forgets', async () => {
    const { code } = await grandmother.call('createPairingCode', { body: { kind: 'caregiver' } });
    for (const page of [sam, alex]) {
      await tab(page, 'Home').click();
      await button(page, 'Settings').click();
    }
    await expect(shown(alex, 'From Gran')).toBeVisible();
    await expect(shown(alex, code)).toBeHidden();
    await button(sam, /Alex Caregiver · active/).click();
    await check(sam, 'caregiver-menu');
    await button(sam, 'Make owner').click();
    await button(sam.getByRole('dialog', { name: 'Make Alex the owner?' }), 'Make owner').click();
    await expect(button(alex, 'Delete family')).toBeVisible();
    await expect(button(sam, 'Delete family')).toBeHidden();
    await shown(alex, 'From Gran').scrollIntoViewIfNeeded();
    await check(alex, 'settings-caregivers');

    expect(await storedOn(gran)).toContain('Mia');
    await button(alex, /Gran Caregiver/).click();
    await button(alex, 'Remove from family').click();
    await button(alex, 'Remove').click();
    await expect(shown(gran, 'You are no longer in that family')).toBeVisible();
    await expect.poll(() => storedOn(gran)).not.toMatch(/Mia|Parkers|Feed the/);
    await expect(shown(alex, 'From Gran')).toBeHidden();
  });

  await test.step('the history says who did what', async () => {
    await button(alex, /^Activity/).click();
    await expect(shown(alex, 'Alex removed Gran from the family')).toBeVisible();
    await expect(shown(alex, 'Sam made Alex the owner')).toBeVisible();
    await check(alex, 'activity');
    await alex.getByRole('radio', { name: 'Gran (left)' }).click();
    await expect(shown(alex, 'Gran joined the family')).toBeVisible();
    await expect(shown(alex, 'Sam made Alex the owner')).toBeHidden();
    await alex.getByRole('radio', { name: 'Mia' }).click();
    await expect(shown(alex, /^Gran .*Feed the cats/)).toBeVisible();
    await expect(shown(alex, 'Gran joined the family')).toBeHidden();
  });
});
