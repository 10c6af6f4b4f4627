import { plusMs } from '@chores/core';
import type { Page } from '@playwright/test';
import { button, cutApi, expect, goOnline, reopen, shot, START, test } from './support';
import { check } from './support/screens';

const after = (seconds: number) => plusMs(START, seconds * 1000);
const alarm = (page: Page, name = 'SOS from Mia') => page.getByRole('dialog', { name });

/** Keeps what the page plays and vibrates. `blocked` refuses sound until a click, as browsers do. */
function listen(blocked = false) {
  const heard = Object.assign(window, { sounds: [], vibrations: 0 });
  const { play } = HTMLMediaElement.prototype;
  addEventListener('click', () => (blocked = false), true);
  HTMLMediaElement.prototype.play = function () {
    if (blocked) return Promise.reject(new DOMException('', 'NotAllowedError'));
    heard.sounds.push(this);
    return play.call(this);
  };
  navigator.vibrate = () => ++heard.vibrations > 0;
}

const expectSound = (page: Page, playing: boolean) =>
  expect
    .poll(() =>
      page.evaluate(() =>
        sounds.some((one) => one.loop && !one.paused && one.duration === 19 && !one.muted),
      ),
    )
    .toBe(playing);

async function holdSos(child: Page, until: string | RegExp) {
  await button(child, 'Send SOS').hover();
  await child.mouse.down();
  await expect(child.getByRole('heading', { name: until })).toBeVisible();
  await child.mouse.up();
}

test('8: an SOS to a closed app repeats on the alarm channel, and acknowledging stops it everywhere', async ({
  server,
  family,
  openParent,
  openChild,
  moveClock,
}) => {
  const mia = await family.addChild();
  const alex = await family.addCaregiver();
  const alarms = () => server.pushes.filter(({ kind }) => kind === 'sos');
  const other = await openParent(alex, { path: '/subscription' });
  await other.evaluate(listen, false);
  await button(other, 'Manage in store').click();

  const child = await openChild(mia);
  await child.getByRole('tab', { name: 'SOS' }).click();
  await expect(child.getByText('hears the alarm only while their app is open')).toBeVisible();
  await check(child, 'child-sos');
  await holdSos(child, /^SOS sent/);
  await expect(child.getByText('Nobody has answered yet')).toBeVisible();
  await shot(child, 'child-sos-sent');

  await expect.poll(() => alarms().length).toBe(1);
  await moveClock(after(20));
  expect(alarms()).toMatchObject([{ alarm: true }, { alarm: true }]);
  expect(alarms()[0].recipientIds).toContain(family.owner.id);

  // The other caregiver's app is open, with a sheet up.
  await expectSound(other, true);
  await expect.poll(() => other.evaluate(() => vibrations)).toBeGreaterThan(0);
  await expect(button(alarm(other), 'Acknowledge')).not.toBeFocused();
  await button(alarm(other), 'Acknowledge').click({ trial: true });
  await check(other, 'sos-over-sheet');

  let parent = await openParent(family.owner);
  await expect(alarm(parent)).toBeVisible();
  await parent.context().addInitScript(listen, true);
  parent = await reopen(parent);
  await expect(alarm(parent).getByText('Your browser is blocking the sound')).toBeVisible();
  await check(parent, 'sos-alarm');
  await alarm(parent).getByRole('heading').click();
  await expectSound(parent, true);
  await expect(parent.getByText('Your browser is blocking the sound')).toBeHidden();

  await button(alarm(parent), 'Acknowledge').click();
  await expectSound(parent, false);
  await expectSound(other, false);
  await expect(alarm(other)).toBeHidden();
  await expect(other.getByRole('dialog', { name: 'Manage in store' })).toBeVisible();
  await expect(parent.getByText('You are responding to Mia’s SOS')).toBeVisible();
  await expect(child.getByRole('heading', { name: 'Sam is responding' })).toBeVisible();
  await shot(child, 'child-sos-answered');
  await moveClock(after(40));
  expect(alarms()).toHaveLength(2);
});

test('offline, an SOS is not called sent, and an acknowledgement silences at once', async ({
  server,
  family,
  openParent,
  openChild,
  moveClock,
}) => {
  const mia = await family.addChild();
  const { secret } = await family.owner.call('createCareLink', { id: mia.id });
  await fetch(`${server.url}/care/traccar?id=${secret}&lat=52.52&lon=13.405&accuracy=10`);
  const child = await openChild(mia, { path: '/sos' });
  const parent = await openParent(family.owner, { path: '/settings' });
  await parent.evaluate(listen, false);

  await expect(parent.getByText('SOS alarms sound only while this app is open.')).toBeVisible();
  await parent.getByRole('button', { name: 'Test the alarm' }).click();
  await expectSound(parent, true);
  await check(parent, 'sos-test');
  await button(parent, 'Stop the test').click();
  await expectSound(parent, false);
  await shot(parent, 'sos-settings');
  await button(parent, /Sam Owner/).click();

  await expect(child.getByRole('heading', { name: 'Need help?' })).toBeVisible();
  cutApi(child);
  await button(child, 'Send SOS').press('Enter');
  await button(child, 'Send SOS now').press('Enter');
  await expect(child.getByText('Offline – will send when connected')).toBeVisible();
  await shot(child, 'child-sos-offline');
  await moveClock(after(600));
  await goOnline(child);
  await expect(child.getByRole('heading', { name: /^SOS sent (9|10) min ago/ })).toBeVisible();

  await expect(alarm(parent).getByText(/^Position from (9|10) min ago/)).toBeVisible();
  await button(alarm(parent), 'Show on map').click();
  const [sos] = (await family.snapshot()).sosEvents;
  await expect(parent).toHaveURL(new RegExp(`/map.*sosId=${sos.id}`));
  await expect(parent.getByRole('dialog')).toBeHidden();
  await expectSound(parent, true);
  await moveClock(after(725));
  await expectSound(parent, false);

  await parent.getByRole('tab', { name: 'Home' }).click();
  await expect(parent.getByRole('heading', { name: 'SOS from Mia' })).toBeVisible();
  await check(parent, 'sos-pinned');
  await mia.call('sendSos', { body: {} });
  await expectSound(parent, true);
  cutApi(parent);
  await button(alarm(parent), 'Acknowledge').click();
  await expectSound(parent, false);
  await expect(parent.getByText('Silenced here.').first()).toBeVisible();
  await shot(parent, 'sos-silenced');
  await expect(child.getByText('Nobody has answered yet')).toBeVisible();

  await goOnline(parent);
  await expect(child.getByRole('heading', { name: 'Sam is responding' })).toBeVisible();
});
