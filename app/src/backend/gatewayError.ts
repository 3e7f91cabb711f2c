import type { ErrorReply } from '@social-care-shift/core';

/**
 * `unreachable` is worth another try: no answer, an overloaded gateway, or an answer from something
 * else, such as a Wi-Fi portal. `refused` is the gateway's own no. `signed_out` needs a sign-in.
 * `restored`: the gateway runs on a backup that lacks something which it had acknowledged.
 */
export type GatewayErrorKind = 'unreachable' | 'refused' | 'signed_out' | 'restored';

export class GatewayError extends Error {
  override name = 'GatewayError';

  constructor(
    readonly kind: GatewayErrorKind,
    /** Present only if the gateway itself answered. */
    readonly reply?: ErrorReply['error'] & { status: number; cursor?: string },
  ) {
    super(reply?.message ?? kind);
  }
}

export function asGatewayError(error: unknown): GatewayError {
  return error instanceof GatewayError ? error : new GatewayError('unreachable');
}
