import type { Locator } from '@playwright/test';
import { button, expect, expectAccessible, PASSWORD, shot, test } from './support';

test('a new family gets from sign-up to five tasks in 23 taps', async ({ openParent, server }) => {
  const page = await openParent();
  let taps = 0;
  const tap = (control: Locator) => ((taps += 1), control.click());
  const press = (name: string | RegExp) => tap(button(page, name).first());
  async function type(name: string, text: string) {
    const field = page.getByRole('textbox', { name, exact: true });
    await tap(field);
    await field.fill(text);
  }

  await press('Create account');
  await expect(page.getByRole('heading', { name: 'Let’s get started' })).toBeVisible();
  await type('E-mail', 'robin@example.com');
  await type('Password', PASSWORD);
  await press('Create account');
  await type('Family name', 'The Parkers');
  await type('Your name', 'Robin');
  await press('Create family');
  await press(/^Add (your first )?child/);
  await type('Name', 'Mia');
  await type('Birth year', '2019');
  await press('Save');
  await press('Skip');
  await press('Get task ideas');

  await expect(page.getByText('Ideas for ages 6–8')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'task-ideas');
  const titles = [
    'Make your bed',
    'Set the table',
    'Clear the table',
    'Tidy your room',
    'Feed the pet',
  ];
  for (const title of titles) {
    await press(`Add ${title}`);
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(title);
    await press('Save');
    await expect(page.getByRole('heading', { name: 'Task ideas' })).toBeVisible();
    await expect(button(page, `Add ${title}`)).toBeHidden();
  }
  expect(taps).toBe(23);
  await expect(page.getByTestId('workload')).toContainText('5 tasks, about 155 points a week');
  await expect
    .poll(() => server.sql('select title from tasks order by seq'))
    .toEqual(titles.map((title) => ({ title })));
});
