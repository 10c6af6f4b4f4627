import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Retries, because text that is fading in has no contrast yet. */
export async function expectAccessible(page: Page): Promise<void> {
  const graveViolations = async () => {
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
  };
  await expect.poll(graveViolations, { message: 'serious or critical axe violations' }).toEqual([]);
}
