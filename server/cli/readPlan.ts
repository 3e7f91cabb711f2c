import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

const UNDECODABLE = '\uFFFD';

/** Reads JSON saved as UTF-8, or as UTF-16 with the byte order mark that Windows writes. */
export async function readPlan(file: string): Promise<unknown> {
  const text = legacyHookDecode(await readFile(file));
  const garbled = text.split('\n').findIndex((line) => line.includes(UNDECODABLE));
  if (garbled >= 0) {
    throw new Error(
      `${file}, line ${garbled + 1}: a character is not valid UTF-8. Save the file as UTF-8, not as ANSI.`,
    );
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${file} is not valid JSON: ${(error as Error).message}`);
  }
}
