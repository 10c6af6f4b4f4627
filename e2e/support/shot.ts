import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT } from '../../server/src/installation';

const TRANSITION_MS = 400;

/** With SHOTS=1, saves the screen in shots/, as it is and again at 320 px in the dark. */
export async function shot(page: Page, name: string): Promise<void> {
  if (process.env.SHOTS !== '1') return;
  const viewport = page.viewportSize()!;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const looks = [
    { suffix: '', size: viewport, dark: wasDark },
    { suffix: '.320-dark', size: { width: 320, height: 640 }, dark: true },
  ];
  const show = async ({ size, dark }: (typeof looks)[number]) => {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
    await page.waitForTimeout(TRANSITION_MS);
  };
  for (const look of looks) {
    await show(look);
    await page.screenshot({ path: join(ROOT, 'shots', `${name}${look.suffix}.png`) });
  }
  await show(looks[0]!);
}
