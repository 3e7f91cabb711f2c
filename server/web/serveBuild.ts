import { existsSync } from 'node:fs';
import { join } from 'node:path';
import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import type { Server } from '../http/server';

/** No upgrade-insecure-requests: the demo runs on plain http. */
export const PAGE_POLICY = [
  "default-src 'self'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

const HAS_CONTENT_HASH = /[.-]([0-9a-f]{32}|[0-9A-Z]{8})(@\dx)?\.\w+$/;

/** Serves a folder of the build under `prefix`. */
export async function serveBuild(app: Server, prefix: string, root: string): Promise<void> {
  if (!existsSync(join(root, 'index.html'))) {
    throw new Error(`${root} has not been built. Run "npm run build" first.`);
  }
  await app.register(async (scope) => {
    await scope.register(compress);
    await scope.register(serveStatic, {
      root,
      prefix,
      dotfiles: 'ignore',
      cacheControl: false,
      setHeaders(response, path) {
        const lifetime = HAS_CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', lifetime);
        response.setHeader('content-security-policy', PAGE_POLICY);
      },
    });
  });
}
