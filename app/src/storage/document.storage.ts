import { createPersistoid, getStoredState, type Persistoid } from 'redux-persist';
import type { KeyValueStorage } from './keyValue';

// redux-persist's reader and writer are used without its `persistReducer`, which answers a slow or
// failed read by writing the initial state over what is stored, and which writes on a timer.

/** Raise it only together with a conversion, as in `sync/storage/format1.ts`. */
const FORMAT_VERSION = 2;
const READABLE_VERSIONS: unknown[] = [1, FORMAT_VERSION];

/** Reads a key that is known to exist. A `SyntaxError` means that its text is of no known format. */
export async function readDocument<Content>(
  storage: KeyValueStorage,
  key: string,
): Promise<Content> {
  const stored: { formatVersion?: unknown } | undefined = await getStoredState({
    key,
    keyPrefix: '',
    storage,
  });
  const { formatVersion, ...content } = stored ?? {};
  if (!READABLE_VERSIONS.includes(formatVersion))
    throw new SyntaxError(`Unknown format under ${key}`);
  return content as Content;
}

export type DocumentWriter<Content> = (content: Content) => Promise<void>;

/** Writes at once, serialising only the fields that changed. Rejects if the write failed. */
export function documentWriter<Content extends object>(
  storage: KeyValueStorage,
  key: string,
): DocumentWriter<Content> {
  let persistoid: Persistoid | undefined;
  const writeFailHandler = (error: Error): never => {
    // It believes its last state to be stored, and would never write that again.
    persistoid = undefined;
    throw error;
  };
  return async (content) => {
    persistoid ??= createPersistoid({ key, keyPrefix: '', storage, writeFailHandler });
    persistoid.update({ formatVersion: FORMAT_VERSION, ...content });
    await persistoid.flush();
  };
}
