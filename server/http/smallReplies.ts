import compress from '@fastify/compress';
import etag from '@fastify/etag';
import type { Server } from './server';

/** Gzip is what every phone and office program can read. Requests are never decompressed. */
export async function compressReplies(scope: Server): Promise<void> {
  await scope.register(compress, { encodings: ['gzip'], globalDecompression: false });
}

/** The replies stay `no-store`: the app remembers their tags, and no HTTP cache their content. */
export function tagReplies(scope: Server): void {
  void scope.register(etag, { weak: true });
}
