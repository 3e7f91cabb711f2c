import { rename, rm, writeFile } from 'node:fs/promises';

/** The file appears complete or not at all, and only its owner can read it. */
export async function writeWhole(
  file: string,
  fill: (draft: string) => Promise<unknown>,
): Promise<void> {
  const draft = `${file}.${process.pid}.partial`;
  await writeFile(draft, '', { flag: 'wx', mode: 0o600 }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot write ${file}: check that its folder exists and is yours (${error.code}).`,
    );
  });
  try {
    await fill(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
