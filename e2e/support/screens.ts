import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './axe';
import { shot } from './shot';

/** The text box with exactly this name. */
export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

/** Checks a screen's accessibility, and takes its picture when pictures are wanted. */
export async function check(page: Page, name: string): Promise<void> {
  await expectAccessible(page);
  await shot(page, name);
}
