import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const downloadSchema = z.custom<Readable>().meta({ type: 'string' });

/**
 * A body that is made as the reader takes it. If that fails midway, the status has long gone out:
 * the connection is cut, so that no reader takes the part for the whole, and the log says why.
 */
export function downloadOf(
  parts: AsyncIterable<string | Uint8Array>,
  reply: FastifyReply,
): Readable {
  return Readable.from(parts, { objectMode: false }).on('error', (error) => {
    if (reply.raw.headersSent) reply.log.error({ err: error }, 'download failed');
  });
}
