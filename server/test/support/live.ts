import { once } from 'node:events';
import type { LiveMessage } from '@chores/core';
import WebSocket from 'ws';

/** Opens a live connection and waits for its first message or its end. */
export async function connectLive({ url, token }: { url: string; token?: string }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const messages: LiveMessage[] = [];
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString()) as LiveMessage));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, messages, closed, close: () => socket.close() };
}
