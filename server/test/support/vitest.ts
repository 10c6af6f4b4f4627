import { afterAll, beforeEach } from 'vitest';
import { START, startTestServer } from './server';

/** One server for a test file. Each test starts at `START` with no pushes and no wrong guesses. */
export async function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  beforeEach(async () => {
    server.clock.set(START);
    await server.sql('delete from guesses; delete from pushes');
    server.pushes.length = 0;
  });
  afterAll(() => server.close());
  return server;
}
