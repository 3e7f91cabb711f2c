import websocket from '@fastify/websocket';
import { CHAT_CLOSE_UNAUTHORIZED, SECOND } from '@social-care-shift/core';
import { authenticate } from '../auth/sessions';
import type { Context } from '../context';
import { ApiError } from '../http/apiError';
import type { Server } from '../http/server';
import { dropWhenUnresponsive } from './connection';
import { answerFrames } from './frames';
import { ChatHub } from './hub';

const SESSION_CHECK = 30 * SECOND;
const MAX_FRAME_BYTES = 64 * 1024;

export async function allowSockets(app: Server): Promise<void> {
  // A phone without signal never answers a close, and must not hold up a shutdown.
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: SECOND };
  await app.register(websocket, { options });
}

export function chatSocketRoute(app: Server, context: Context): void {
  const hub = runHub(app, context);
  app.decorateRequest('carer');
  app.route<{ Querystring: { token?: string } }>({
    method: 'GET',
    url: '/chat',
    schema: {
      summary: 'The chat WebSocket, opened with ?token=<accessToken>',
      description: `Closes with ${CHAT_CLOSE_UNAUTHORIZED} for a bad token or an ended session.`,
    },
    // A refused handshake looks like a network error to the app, so it is accepted and closed.
    preHandler: async (request) => {
      try {
        request.carer = await authenticate(context, String(request.query.token));
      } catch (error) {
        if (!(request.ws && error instanceof ApiError)) throw error;
      }
    },
    handler: () => {
      throw new ApiError(426, 'upgrade_required', 'This route is a WebSocket.');
    },
    wsHandler: (socket, request) => {
      if (!request.carer) return socket.close(CHAT_CLOSE_UNAUTHORIZED);
      const connection = { socket, carer: request.carer };
      hub.add(connection);
      dropWhenUnresponsive(socket);
      answerFrames(context, hub, connection, request);
    },
  });
}

function runHub(app: Server, context: Context): ChatHub {
  const hub = new ChatHub(context, app.log);
  let stopListening: (() => Promise<void>) | undefined;
  let expiryCheck: NodeJS.Timeout | undefined;
  app.addHook('onReady', async () => {
    stopListening = await context.db.listen({
      onNotice: (notice) => hub.notify(notice),
      onGap: () => void hub.dropAll(),
    });
    expiryCheck = setInterval(() => hub.checkSessions(), SESSION_CHECK).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(expiryCheck);
    await stopListening?.();
    await hub.dropAll();
  });
  return hub;
}
