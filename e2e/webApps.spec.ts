import { expect, goOffline, reopen, test } from './support';

const reachesApi = (page) =>
  page.evaluate(() =>
    fetch('/health').then(
      ({ ok }) => ok,
      () => false,
    ),
  );

test('the root leads to the parent app, and a deep link is served the app', async ({ server }) => {
  const root = await fetch(server.url);
  expect(root.url).toBe(`${server.url}/app`);
  for (const path of ['/app/tasks/new?child=1', '/child', '/child/store']) {
    const page = await fetch(server.url + path);
    expect(await page.text()).toContain(`src="/${path.split('/')[1]}/_expo/`);
    expect(page.headers.get('cache-control')).toBe('no-cache');
    expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(page.headers.get('content-security-policy')).not.toContain('upgrade-insecure');
    expect(page.headers.has('strict-transport-security')).toBe(false);
  }
});

test('assets are compressed and kept for a year, unless they are missing', async ({ server }) => {
  const html = await (await fetch(`${server.url}/app`)).text();
  const [bundle] = /\/app\/_expo\/[^"]+\.js/.exec(html);
  for (const encoding of ['br', 'gzip']) {
    const asset = await fetch(server.url + bundle, { headers: { 'accept-encoding': encoding } });
    await asset.arrayBuffer();
    expect(Object.fromEntries(asset.headers)).toMatchObject({
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      'cache-control': 'public, max-age=31536000, immutable',
      vary: expect.stringMatching(/accept-encoding/i),
    });
  }
  for (const path of ['/app/_expo/static/js/web/gone.js', '/app/.stamp.json']) {
    const missing = await fetch(server.url + path);
    expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-cache']);
  }
});

for (const app of ['parent', 'child']) {
  test(`the ${app} app can be installed, and opens with no connection`, async ({ devices }) => {
    const page = await devices.open(app, null, { serviceWorkers: 'allow' });
    await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
    const devtools = await page.context().newCDPSession(page);
    const { errors, manifest } = await devtools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(page.url()).toContain(manifest.scope);
    expect(manifest.icons).toHaveLength(2);

    await devtools.send('Network.clearBrowserCache');
    await goOffline(page);
    const reopened = await reopen(page);
    await expect(reopened.locator('#root > *').first()).toBeAttached();
    expect(await reachesApi(reopened)).toBe(false);
  });
}
