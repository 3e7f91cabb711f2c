import {
  REFRESH_TOKEN_HEADER,
  SECOND,
  type ErrorReply,
  type Tokens,
} from '@social-care-shift/core';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { GatewayError } from './gatewayError';

const TIMEOUT = 15 * SECOND;

/** Enough for the cached days, two other days, catalogue and tasks. */
const TAGGED_REPLIES = 6;

/**
 * The latest replies with their ETags, by address. The gateway forbids HTTP caches to store client
 * data, so the app remembers them itself: in memory, and for one session.
 */
export type TaggedReplies = Map<string, { tag: string; data: object }>;

export interface Call<Reply> extends AxiosRequestConfig {
  /** Tells the gateway's reply from whatever else answers 200 on the way to it. */
  accepts: (reply: Reply) => boolean;
  /** Must get through at the first try, also if the access token has expired. */
  urgent?: boolean;
  /** With these, the gateway sends a body only if it has changed. */
  tagged?: TaggedReplies;
  headers?: Record<string, string>;
}

export type Request = <Reply>(call: Call<Reply>, tokens?: Tokens) => Promise<Reply>;

export function createRequest(baseURL: string, adapter?: AxiosAdapter): Request {
  const http = axios.create({ baseURL, adapter, timeout: TIMEOUT, validateStatus: null });

  return async <Reply>({ accepts, urgent, tagged, ...config }: Call<Reply>, tokens?: Tokens) => {
    const address = JSON.stringify([config.url, config.params]);
    const known = tagged?.get(address);
    const headers = {
      ...config.headers,
      ...(known && { 'If-None-Match': known.tag }),
      ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
      ...(tokens && urgent && { [REFRESH_TOKEN_HEADER]: tokens.refreshToken }),
    };
    const response = await http.request<unknown>({ ...config, headers }).catch(() => {
      throw new GatewayError('unreachable');
    });
    const { status, data } = response;
    if (status === 304 && tagged && known) return remember(tagged, address, known) as Reply;
    if (typeof data !== 'object' || data === null) throw failureOf(status, {});
    if (status !== 200 || !accepts(data as Reply)) throw failureOf(status, data);
    const tag: unknown = response.headers.etag;
    if (tagged && typeof tag === 'string') remember(tagged, address, { tag, data });
    return data as Reply;
  };
}

function remember(
  tagged: TaggedReplies,
  address: string,
  reply: { tag: string; data: object },
): object {
  tagged.delete(address);
  tagged.set(address, reply);
  for (const oldest of [...tagged.keys()].slice(0, -TAGGED_REPLIES)) tagged.delete(oldest);
  return reply.data;
}

export function failureOf(status: number, { error, cursor }: Partial<ErrorReply>): GatewayError {
  if (typeof error?.code !== 'string' || typeof error.message !== 'string') {
    // A proxy that finds a request too large will do so again. Any other stranger may go away.
    return status === 413
      ? new GatewayError('refused', { status, code: 'too_large', message: 'Too large for a proxy' })
      : new GatewayError('unreachable');
  }
  if (error.code === 'unknown_cursor') return new GatewayError('restored');
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return new GatewayError(isRefusal ? 'refused' : 'unreachable', { ...error, status, cursor });
}
