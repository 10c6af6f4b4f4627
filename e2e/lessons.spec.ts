import { button, cutApi, expect, expectAccessible, goOnline, shot, test } from './support';

async function save(page, subject, start, end) {
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.getByLabel('Start', { exact: true }).fill(start);
  await page.getByLabel('End', { exact: true }).fill(end);
  await button(page, 'Save').click();
}

test('an overlapping lesson is refused by name, at once or when the other caregiver was first', async ({
  family,
  openParent,
  openChild,
}) => {
  const mia = await family.addChild('Mia');
  const alex = await family.addCaregiver();
  const alexAdds = (weekday, subject, start, end) =>
    alex.call('createLesson', { body: { childId: mia.id, weekday, subject, start, end } });
  const page = await openParent(family.owner, { path: `/lessons/${mia.id}` });

  await button(page, 'Add a lesson on Monday').click();
  await save(page, 'Maths', '08:00', '08:45');
  await button(page, 'Add a lesson on Monday').click();
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('08:45');
  await save(page, 'Art', '08:30', '09:00');
  await expect(page.getByText('This overlaps “Maths”.')).toBeVisible();
  await expect(page.getByTestId('other-lessons')).toContainText('Maths8:00 – 8:45 AM');
  await expect(page.getByTestId('toast').getByText('overlaps')).toHaveCount(0);
  await expectAccessible(page);
  await shot(page, 'lesson-editor');
  await save(page, 'Art', '08:45', '09:30');

  await alexAdds(1, 'Physical education', '10:00', '11:30');
  await alexAdds(3, 'Maths', '08:00', '08:45');
  await expect(page.getByTestId('lesson')).toHaveCount(4);
  await expectAccessible(page);
  await shot(page, 'lesson-plan');

  cutApi(page);
  await button(page, 'Add a lesson on Friday').click();
  await save(page, 'Piano', '15:00', '16:00');
  await expect(button(page, /^Piano, Friday/)).toContainText('Pending');
  await button(page, /^Art, Monday/).click();
  await save(page, 'Music', '09:00', '09:45');
  await button(page, /^Physical education/).click();
  await button(page, 'Delete lesson').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await alexAdds(5, 'Swimming', '15:30', '16:30');
  await goOnline(page);
  await expect(page.getByText('This overlaps “Swimming”.').last()).toBeVisible();
  await expect(page.getByTestId('lesson')).toContainText(['Maths', 'Music', 'Maths', 'Swimming']);

  const child = await openChild(mia);
  await expect(child.getByTestId('lesson')).toContainText(['Maths', 'Music']);
  await expectAccessible(child);
  await shot(child, 'child-lessons');
});
