import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildFolder } from '../../server/cli/buildFolder';
import { fingerprint } from './fingerprint';
import { PARTS, type Part } from './parts';

/** Builds the named parts, or all of them, unless their sources are unchanged. */
export async function buildParts(names: string[] = []): Promise<void> {
  const unknown = names.find((name) => !PARTS.some((part) => part.name === name));
  if (unknown)
    throw new Error(`No part "${unknown}": ${PARTS.map(({ name }) => name).join(', ')}.`);
  for (const part of PARTS) {
    if (names.length === 0 || names.includes(part.name)) await buildIfChanged(part);
  }
}

async function buildIfChanged({ name, sources, build }: Part): Promise<void> {
  const folder = buildFolder(name);
  const current = fingerprint([...sources, 'scripts/build', 'package-lock.json']);
  const stamp = join(folder, '.fingerprint');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.log(`Building ${folder}…`);
  // A failed build leaves the last good one in place.
  const draft = `${folder}.${process.pid}`;
  try {
    await build(draft);
    rmSync(folder, { recursive: true, force: true });
    renameSync(draft, folder);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
  writeFileSync(stamp, current);
}
