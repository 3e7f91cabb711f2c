import {
  REFRESH_TOKEN_HEADER,
  SECOND,
  type ErrorReply,
  type Tokens,
} from '@social-care-shift/core';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { GatewayError } from './gatewayError';

const TIMEOUT = 15 * SECOND;

export interface Call<Reply> extends AxiosRequestConfig {
  /** Tells the gateway's reply from whatever else answers 200 on the way to it. */
  accepts: (reply: Reply) => boolean;
  /** Must get through at the first try, also if the access token has expired. */
  urgent?: boolean;
}

export type Request = <Reply>(call: Call<Reply>, tokens?: Tokens) => Promise<Reply>;

export function createRequest(baseURL: string, adapter?: AxiosAdapter): Request {
  const http = axios.create({ baseURL, adapter, timeout: TIMEOUT, validateStatus: null });

  return async <Reply>({ accepts, urgent, ...config }: Call<Reply>, tokens?: Tokens) => {
    const headers = tokens && {
      Authorization: `Bearer ${tokens.accessToken}`,
      ...(urgent && { [REFRESH_TOKEN_HEADER]: tokens.refreshToken }),
    };
    const { status, data } = await http.request<unknown>({ ...config, headers }).catch(() => {
      throw new GatewayError('unreachable');
    });
    if (typeof data !== 'object' || data === null) throw new GatewayError('unreachable');
    if (status === 200 && accepts(data as Reply)) return data as Reply;
    throw failureOf(status, data);
  };
}

function failureOf(status: number, { error }: Partial<ErrorReply>): GatewayError {
  if (typeof error?.code !== 'string' || typeof error.message !== 'string') {
    return new GatewayError('unreachable');
  }
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return new GatewayError(isRefusal ? 'refused' : 'unreachable', { ...error, status });
}
