import { LIMITS } from '@chores/core';
import { expect, test } from 'vitest';
import { createFamily } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

/** Mia has Maths on Monday from 8:00 to 8:45. */
async function plan() {
  const family = await createFamily(server);
  const mia = await family.addChild();
  const add = (start, end, fields = {}, by = family.owner) =>
    by.send('createLesson', {
      body: { childId: mia.id, weekday: 1, subject: 'Art', start, end, ...fields },
    });
  const maths = (await add('08:00', '08:45', { subject: 'Maths' })).body;
  return { family, owner: family.owner, mia, add, id: maths.id };
}

test('an overlap of any shape is refused, naming the lesson that it hits', async () => {
  const { add } = await plan();
  for (const times of ['08:30 09:00', '07:30 08:01', '08:10 08:20', '07:00 10:00', '08:00 08:45']) {
    expect(await add(...times.split(' ')), times).toMatchObject({
      status: 422,
      error: { code: 'lesson_overlap', message: 'This overlaps “Maths”.' },
    });
  }
});

test('lessons may touch, and may share a time with another day or child', async () => {
  const { family, mia, add } = await plan();
  const leo = await family.addChild('Leo');
  await add('08:45', '09:30');
  await add('07:15', '08:00');
  await add('08:00', '08:45', { weekday: 7 });
  await add('08:00', '08:45', { childId: leo.id });
  expect((await family.snapshot()).lessons).toHaveLength(5);
  expect((await mia.call('getSnapshot')).lessons).toHaveLength(4);
});

test('of two caregivers adding at once, one is told of the other’s lesson', async () => {
  const { family, add } = await plan();
  const alex = await family.addCaregiver();
  const answers = await Promise.all([add('10:00', '10:45'), add('10:30', '11:15', {}, alex)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(answers.find(({ error }) => error).error.message).toContain('“Art”');
});

test('an edit is checked as the whole lesson that it makes, but not against itself', async () => {
  const { family, owner, add, id } = await plan();
  await add('09:00', '09:45');
  const change = (body) => owner.send('updateLesson', { id, body });
  expect((await change({ end: '09:00' })).status).toBe(200);
  expect((await change({ end: '09:01' })).error.code).toBe('lesson_overlap');
  expect((await change({ start: '09:00' })).error.fields).toEqual({
    end: 'The end must be after the start.',
  });
  await owner.call('deleteLesson', { id });
  expect((await family.snapshot()).lessons).toMatchObject([{ subject: 'Art' }]);
});

test('only the family’s caregivers change the plan', async () => {
  const { mia, add, id } = await plan();
  const stranger = (await createFamily(server)).owner;
  for (const [outsider, status] of [
    [mia, 403],
    [stranger, 404],
  ]) {
    expect((await add('12:00', '13:00', {}, outsider)).status).toBe(status);
    expect((await outsider.send('updateLesson', { id })).status).toBe(status);
    expect((await outsider.send('deleteLesson', { id })).status).toBe(status);
  }
});

test('a child’s plan has a limit', async () => {
  const { mia, add } = await plan();
  await server.sql(
    `insert into lessons select gen_random_uuid(), $1, 2, 'Filler', '08:00', '08:01' from generate_series(2, $2)`,
    [mia.id, LIMITS.lessonsPerChild],
  );
  expect((await add('12:00', '13:00')).error.code).toBe('limit_reached');
});
