import type { BrowserContext, Page } from '@playwright/test';
import { Link } from './link';

const links = new WeakMap<BrowserContext, Link>();
const linkOf = (page: Page) => links.get(page.context())!;

export async function attachLink(context: BrowserContext, url: string): Promise<void> {
  const link = new Link();
  links.set(context, link);
  await context.addCookies([{ ...link.cookie, url }]);
}

/** Flight mode: the browser knows that it is offline, and the live connection drops. */
export async function goOffline(page: Page): Promise<void> {
  linkOf(page).cut();
  await page.context().setOffline(true);
}

/** Only the API is unreachable. The app can still be reloaded, as a phone's app can be reopened. */
export const cutApi = (page: Page): void => linkOf(page).cut();

/** Ends either of the above. The page hears `online`, so no test waits out a back-off. */
export async function goOnline(page: Page): Promise<void> {
  linkOf(page).mend();
  await page.context().setOffline(false);
  await page.evaluate(() => dispatchEvent(new Event('online')));
}
