import { hash, randomBytes } from 'node:crypto';

export function sha256(text: string): string {
  return hash('sha256', text);
}

/** A token or key. It cannot be guessed, so a fast hash is enough to store it. */
export function newSecret(): string {
  return randomBytes(32).toString('hex');
}
