import type { ErrorReply } from '@social-care-shift/core';

export type Detail = NonNullable<ErrorReply['error']['details']>[number];

/** A request that the gateway refuses. Throw it anywhere; it becomes the reply. */
export class ApiError extends Error {
  readonly headers: Record<string, string> = {};
  /** The feed has a copy of the refused outbox item, at this cursor or before it. */
  keptAt?: string;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Detail[],
  ) {
    super(message);
  }

  toReply(): ErrorReply {
    const { code, message, details, keptAt: cursor } = this;
    return { error: { code, message, details, kept: cursor ? true : undefined }, cursor };
  }
}

/** Also the answer for what is somebody else's, so that nobody learns which ids exist. */
export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `There is no such ${thing}.`);
}

export function idReused(): ApiError {
  return new ApiError(409, 'id_reused', 'This id was already used for other content.');
}

export function faulty(status: number, code: string, details: Detail[]): ApiError {
  return new ApiError(status, code, inOneLine(details.map(toLine)), details);
}

export function toLine({ path, id, message }: Detail): string {
  return path ? `${path}${id ? ` (id ${id})` : ''}: ${message}` : message;
}

/** Names the first fault, so that it is of use where only the message is shown. */
export function inOneLine([first = '', ...more]: string[]): string {
  return more.length > 0 ? `${first} (and ${more.length} more)` : first;
}
