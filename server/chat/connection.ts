import { SECOND, type GatewayFrame } from '@social-care-shift/core';
import type { WebSocket } from 'ws';
import type { Carer } from '../auth/sessions';

const HEARTBEAT = 30 * SECOND;
const MAX_UNREAD_BYTES = 256 * 1024;

export interface Connection {
  socket: WebSocket;
  carer: Carer;
}

export function sendFrame(socket: WebSocket, frame: GatewayFrame): void {
  socket.send(JSON.stringify(frame));
  dropIfNotReading(socket);
}

/** The pings also keep a proxy from closing a quiet socket. */
export function dropWhenUnresponsive(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT).unref();
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(timer));
  // The library answers each ping by itself, and those answers pile up like any other.
  socket.on('ping', () => dropIfNotReading(socket));
}

/** What a phone does not read stays in the gateway's memory. It catches up when it reconnects. */
function dropIfNotReading(socket: WebSocket): void {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
}
