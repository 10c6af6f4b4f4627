import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { APP_PATHS, type AppName } from '../../server/src/web/apps';
import type { TestServer } from '../../server/test/support';
import { attachLink } from './network';

/** A caregiver or a child from the family builders. */
export type Person = { token?: string } & ({ accountId: string; email: string } | { id: string });

export interface DeviceOptions extends BrowserContextOptions {
  /** Below the app's own path, such as `/tasks`. */
  path?: string;
}

/** What the browser logs when a request fails or is refused, which the apps expect. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket (connection to|is already in))/;

/** Playwright's clock is a script, which the sandboxed frame of a printed report refuses. */
const CLOCK_NOISE = /^Blocked script execution in 'about:srcdoc'/;

export function storedSession(app: AppName, person: Person) {
  const owner =
    'accountId' in person
      ? { ownerId: person.accountId, email: person.email }
      : { ownerId: person.id, email: null };
  const value = JSON.stringify({ format: 1, value: { token: person.token, ...owner } });
  return { name: `chores-${app}-session`, value };
}

/** The phones of one test. Each is a browser context with its own storage and connection. */
export class Devices {
  readonly errors: string[] = [];
  private readonly contexts = new Set<BrowserContext>();

  constructor(
    private readonly browser: Browser,
    private readonly server: TestServer,
  ) {}

  async open(app: AppName, person?: Person | null, { path = '', ...options }: DeviceOptions = {}) {
    const { url, clock } = this.server;
    const localStorage = person ? [storedSession(app, person)] : [];
    const context = await this.browser.newContext({
      baseURL: url,
      storageState: { cookies: [], origins: person ? [{ origin: url, localStorage }] : [] },
      ...options,
    });
    this.contexts.add(context);
    context.on('close', () => this.contexts.delete(context));
    context.on('weberror', (error) => this.errors.push(error.error().stack ?? `${error.error()}`));
    context.on('console', (message) => {
      const text = message.text();
      const isNoise = NETWORK_NOISE.test(text) || CLOCK_NOISE.test(text);
      if (message.type() === 'error' && !isNoise) this.errors.push(text);
    });
    await attachLink(context, url);
    await context.clock.install({ time: clock.now() });
    const page = await context.newPage();
    await page.goto(APP_PATHS[app] + path);
    return page;
  }

  /** Sets every clock, runs the server's timed work, and fires the pages' timers that came due. */
  async moveClock(to: string): Promise<void> {
    const elapsed = Date.parse(to) - Date.parse(this.server.clock.now());
    // No timer of the apps is set for more than a day, and Playwright cannot skip a month.
    const skipped = Math.min(Math.max(elapsed, 0), 86_400_000);
    this.server.clock.set(to);
    await this.server.sweep();
    for (const { clock } of this.contexts) {
      await clock.setSystemTime(Date.parse(to) - skipped);
      await clock.fastForward(skipped);
    }
  }

  async closeAll(): Promise<void> {
    await Promise.all([...this.contexts].map((context) => context.close()));
  }
}

/** Closes the app and opens it again on the same device, at its first screen. */
export async function reopen(page: Page): Promise<Page> {
  const start = `/${new URL(page.url()).pathname.split('/')[1]}`;
  await page.close();
  const reopened = await page.context().newPage();
  await reopened.goto(start);
  return reopened;
}
