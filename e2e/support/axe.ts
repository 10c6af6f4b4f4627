import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Runs in the page. `region` is slow, and its findings are never more than moderate. */
async function graveViolations(): Promise<string[]> {
  const { violations } = await axe.run({
    resultTypes: ['violations'],
    rules: { region: { enabled: false } },
    iframes: false,
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/** Loads axe once a page. Retries, because text that is fading in has no contrast yet. */
export async function expectAccessible(page: Page): Promise<void> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(SOURCE);
  await expect
    .poll(() => page.evaluate(graveViolations), { message: 'serious or critical axe violations' })
    .toEqual([]);
}
