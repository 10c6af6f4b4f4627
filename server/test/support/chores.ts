import { createFamily } from './family';
import type { TestServer } from './server';

export const [MON, TUE, WED, THU] = [
  '2027-01-04',
  '2027-01-05',
  '2027-01-06',
  '2027-01-07',
] as const;

/** Shorthands for tests about one child with one task. */
export const choresOn = (server: TestServer) => ({
  goTo: (day: string) => server.clock.set(`${day}T09:00:00Z`),

  async setUp(this: void, fields = {}, options = {}) {
    const family = await createFamily(server, options);
    const { owner } = family;
    const mia = await family.addChild();
    const task = await family.addTask(mia, fields);
    return {
      family,
      owner,
      mia,
      task,
      id: task.on(MON),
      tick: (day: string, body = {}) => mia.call('tickInstance', { id: task.on(day), body }),
      markDone: (day: string) => owner.call('tickInstance', { id: task.on(day), body: {} }),
      edit: (body: object) => owner.call('updateTask', { id: task.id, body }),
      statuses: async () => (await family.snapshot()).instances.map(({ status }) => status),
    };
  },
});

/** Copies a task's row, which is far quicker than hundreds of requests. */
export const copyTask = (server: TestServer, id: string, count: number) =>
  server.sql(
    `insert into tasks (id, "familyId", title, category, points, type, "childIds", "dueDate", weekdays,
       "needsApproval", "takeTurns", active, archived, "createdBy", "createdAt")
     select gen_random_uuid(), "familyId", title || ' ' || n, category, points, type, "childIds", "dueDate", weekdays,
       "needsApproval", "takeTurns", active, archived, "createdBy", "createdAt"
     from tasks, generate_series(1, $2::int) n where id = $1`,
    [id, count],
  );
