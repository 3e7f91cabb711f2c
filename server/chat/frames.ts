import { appFrameSchema, idSchema } from '@social-care-shift/core/wire';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { toApiError } from '../http/errors';
import { parseJson, validate } from '../http/input';
import { sendFrame, type Connection } from './connection';
import type { ChatHub } from './hub';
import { postAsCarer } from './messages';
import { markRead } from './threads';

const sentBySchema = z.object({ clientId: idSchema });

/** Answers a socket's frames in their order. One that fails gets an error, and the socket stays. */
export function answerFrames(
  context: Context,
  hub: ChatHub,
  connection: Connection,
  request: FastifyRequest,
): void {
  const { socket } = connection;
  let last = Promise.resolve();

  async function answer(bytes: Buffer): Promise<void> {
    let input: unknown;
    try {
      input = parseJson(bytes);
      const [signedIn] = await hub.keepSignedIn([connection]);
      if (signedIn) await obey(context, connection, input);
    } catch (error) {
      const clientId = sentBySchema.safeParse(input).data?.clientId;
      sendFrame(socket, { type: 'error', clientId, ...toApiError(error, request).toReply() });
    }
  }

  socket.on('message', (bytes: Buffer) => {
    // Reading waits for the answers, so that a fast sender cannot fill the memory.
    socket.pause();
    const current = last.then(async () => {
      await answer(bytes);
      if (last === current) socket.resume();
    });
    last = current;
  });
}

async function obey(
  context: Context,
  { socket, carer }: Connection,
  input: unknown,
): Promise<void> {
  const frame = validate(appFrameSchema, input);
  if (frame.type === 'ping') return sendFrame(socket, { type: 'pong' });
  if (frame.type === 'read') return markRead(context.db, carer, frame);
  const { message, repeated } = await postAsCarer(context, carer, frame);
  if (repeated) sendFrame(socket, { type: 'message', ...message });
}
