import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { ROOT, runExpo } from '../run';

export interface Part {
  /** Its folder in the build. */
  name: string;
  sources: string[];
  build: (folder: string) => Promise<unknown>;
}

export const PARTS: Part[] = [
  { name: 'cli', sources: ['server', 'core', 'package.json'], build: bundleCommand },
  { name: 'demo', sources: ['server/demo', 'core'], build: bundleDemoPage },
  { name: 'web', sources: ['app', 'core'], build: buildWebApp },
];

/** `core` is a private workspace, so it is bundled in. Libraries are installed beside the bundle. */
function bundleCommand(outdir: string): Promise<unknown> {
  return build({
    entryPoints: [join(ROOT, 'server/cli/main.ts')],
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}

function bundleDemoPage(outdir: string): Promise<unknown> {
  const files = ['index.html', 'page.ts', 'page.css', 'radio.ts'];
  return build({
    entryPoints: files.map((file) => join(ROOT, 'server/demo/page', file)),
    outdir,
    bundle: true,
    minify: true,
    target: 'es2022',
    loader: { '.html': 'copy', '.ttf': 'file' },
  });
}

async function buildWebApp(folder: string): Promise<void> {
  await exportWebApp(folder);
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],

    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    // No navigation fallback: only "/" and the app's own files come from the cache.
    ignoreURLParametersMatching: [/.*/],
    skipWaiting: true,
    clientsClaim: true,
  });
}

/** Expo exports only to a folder inside the app. */
async function exportWebApp(folder: string): Promise<void> {
  const scratch = join(ROOT, 'app/.expo');
  mkdirSync(scratch, { recursive: true });
  const exported = mkdtempSync(join(scratch, 'web-'));
  try {
    await runExpo(['export', '--platform', 'web', '--output-dir', exported], { EXPO_OFFLINE: '1' });
    cpSync(exported, folder, { recursive: true });
  } finally {
    rmSync(exported, { recursive: true, force: true });
  }
}
