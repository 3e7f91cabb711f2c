import { on, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { GatewayFrame } from '@social-care-shift/core';
import { WebSocket } from 'ws';
import { cleanUp } from './cleanUp';
import type { Instance } from './gateway';

export interface ChatSocket {
  socket: WebSocket;
  /** A string is sent as it is, and anything else as JSON. */
  send: (frame: unknown) => void;
  /** The next frames, once that many have arrived. */
  receive: (count: number) => Promise<GatewayFrame[]>;
  closeCode: Promise<number>;
}

/** A real WebSocket to the instance, which starts listening on loopback for it. */
export async function openChat(
  { app }: Instance,
  token: string,
  path = '/chat',
): Promise<ChatSocket> {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const { port } = app.server.address() as AddressInfo;
  const socket = new WebSocket(`ws://127.0.0.1:${port}${path}?token=${token}`);
  cleanUp(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    closeCode,
    send: (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame)),
    receive: async (count) => {
      const frames: GatewayFrame[] = [];
      while (frames.length < count) {
        const [data] = (await messages.next()).value;
        frames.push(JSON.parse(String(data)));
      }
      return frames;
    },
  };
}
