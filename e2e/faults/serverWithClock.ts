// A server process with its real timers, whose clock follows the messages of its parent.
import { MovableClock } from '../../server/src/clock';
import { readConfig } from '../../server/src/config';
import { startServer } from '../../server/src/server';

const clock = new MovableClock(process.argv[2]!);
const server = await startServer(readConfig(process.env), { clock });

process.on('message', async (now: string) => {
  clock.set(now);
  await server.sweep();
  process.send!('swept');
});
process.send!(server.url);
