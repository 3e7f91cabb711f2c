import type { Tokens } from '@social-care-shift/core';
import type { TokenKeeper } from './gateway';
import { asGatewayError, GatewayError } from './gatewayError';
import type { Call, Request } from './httpRequest';

export interface HttpSession {
  request<Reply>(call: Call<Reply>): Promise<Reply>;
  renew(): Promise<void>;
  tokens(): Tokens;
}

/** Adds the access token to requests, and renews it once when the gateway no longer takes it. */
export function createHttpSession(request: Request, keeper: TokenKeeper): HttpSession {
  let { tokens } = keeper;
  let renewal: Promise<void> | undefined;

  async function fetchTokens(): Promise<void> {
    try {
      const renewed = await request<Tokens>({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken: tokens.refreshToken },
        accepts: hasTokens,
      });
      // Stored before its first use, because that use retires the old refresh token.
      await keeper.onRenewed(renewed);
      tokens = renewed;
    } catch (error) {
      if (asGatewayError(error).kind !== 'refused') throw error;
      keeper.onExpired();
      throw new GatewayError('signed_out');
    } finally {
      renewal = undefined;
    }
  }

  const renew = (): Promise<void> => (renewal ??= fetchTokens());

  async function authorized<Reply>(call: Call<Reply>, mayRenew = true): Promise<Reply> {
    const used = tokens;
    try {
      return await request(call, used);
    } catch (error) {
      if (asGatewayError(error).reply?.status !== 401) throw error;
      // A fresh token that fails says nothing against the request, so it is not a refusal.
      if (!mayRenew) throw new GatewayError('unreachable');
      if (tokens === used) await renew();
      return authorized(call, false);
    }
  }

  return { request: authorized, renew, tokens: () => tokens };
}

export function hasTokens({ accessToken, refreshToken }: Partial<Tokens>): boolean {
  return typeof accessToken === 'string' && typeof refreshToken === 'string';
}
