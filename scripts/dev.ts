// Runs the server and both apps from source. A web app expects the API on its own origin, so each
// gets a port that passes the API's paths to the server and everything else to its Metro.
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { endpoints } from '@chores/core';
import getPort, { portNumbers } from 'get-port';
import { createProxyServer } from 'httpxy';
import { APP_NAMES, APP_PATHS, type AppName } from '../server/src/web/apps';
import { expoOptions } from './lib/expo';
import { runAloud } from './lib/run';

const HOST = process.env.HOST || '127.0.0.1';
const apiPort = Number(process.env.PORT || 3000);
const freePortFrom = (first: number) => getPort({ port: portNumbers(first, first + 100) });

const firstSegment = (path = '/') => path.split(/[/?]/)[1];
const API_SEGMENTS = new Set(
  [...Object.values(endpoints).map(({ path }) => path), '/live', '/health', '/care'].map(
    firstSegment,
  ),
);

function serveOnOneOrigin(port: number, metroPort: number): void {
  const proxy = createProxyServer({});
  const route = ({ url }: IncomingMessage) => ({
    target: API_SEGMENTS.has(firstSegment(url))
      ? `http://${HOST}:${apiPort}`
      : `http://localhost:${metroPort}`,
  });
  createServer((request, response) =>
    proxy.web(request, response, route(request)).catch(() => response.destroy()),
  )
    .on('upgrade', (request, socket: Socket, head) =>
      proxy.ws(request, socket, route(request), head).catch(() => socket.destroy()),
    )
    .listen(port, HOST);
}

async function runApp(app: AppName, index: number) {
  const port = await freePortFrom(apiPort + 1 + index);
  const metroPort = await freePortFrom(8081 + index);
  serveOnOneOrigin(port, metroPort);
  console.log(`Live ${app} app: http://${HOST}:${port}${APP_PATHS[app]} (Metro: ${metroPort})`);
  const { cwd, env } = expoOptions(app, 'development');
  await runAloud('expo', ['start', '--port', String(metroPort)], {
    cwd,
    env: { ...env, EXPO_UNSTABLE_HEADLESS: '1' },
    reject: false,
  });
}

await Promise.race([
  runAloud('tsx', ['watch', '--clear-screen=false', 'server/src/cli/main.ts'], { reject: false }),
  ...APP_NAMES.map(runApp),
]);
process.exit(1);
