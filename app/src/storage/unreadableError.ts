/** Stored state could not be read. It stays untouched unless the carer chooses `setAside`. */
export class UnreadableError extends Error {
  override name = 'UnreadableError';

  constructor(readonly setAside: () => Promise<void>) {
    super('Stored state could not be read');
  }
}
