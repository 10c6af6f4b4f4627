import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import { run, step } from './run';
import { aptInstall, canUseApt, onPath } from './system';

/** The first opens pages several times quicker than a whole browser does. */
const PROGRAMS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

const systemChromium = () => process.env.CHROMIUM_PATH || PROGRAMS.map(onPath).find(Boolean);

/** With no Chromium on the system, Playwright uses its own. */
export const launchOptions = (): LaunchOptions => ({
  executablePath: systemChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});

export async function ensureBrowser(): Promise<void> {
  if (systemChromium() || existsSync(chromium.executablePath())) return;
  await step('Installing Chromium', async () => {
    if (canUseApt())
      await aptInstall('chromium-headless-shell', 'fonts-liberation', 'fonts-noto-color-emoji');
    else await run('playwright', ['install', 'chromium']);
  });
}
