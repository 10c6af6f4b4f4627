import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import { run, step } from './run';
import { aptInstall, canUseApt, onPath } from './system';

const systemChromium = () =>
  process.env.CHROMIUM_PATH || onPath('chromium') || onPath('chromium-browser');

/** With no Chromium on the system, Playwright uses its own. */
export const launchOptions = (): LaunchOptions => ({
  executablePath: systemChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});

export async function ensureBrowser(): Promise<void> {
  if (systemChromium() || existsSync(chromium.executablePath())) return;
  await step('Installing Chromium', async () => {
    if (canUseApt()) await aptInstall('chromium', 'fonts-noto-color-emoji');
    else await run('playwright', ['install', 'chromium']);
  });
}
