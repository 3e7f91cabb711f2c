import { MINUTE, type Tokens } from '@social-care-shift/core';
import { asGatewayError } from '../backend/gatewayError';
import type { Device } from '../platform/device';
import { createTurns, succeeds } from '../utils/promises';

const KEY = 'signedOut';

/**
 * Ends sessions on the gateway that were signed out on this phone. Until there is signal for that,
 * their tokens stay in the secure store, and serve nothing else.
 */
export class OwedSignOuts {
  private owed: Tokens[] = [];
  private isLoaded = false;
  private readonly inTurn = createTurns();
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly device: Device) {
    device.watchNetwork((online) => {
      if (online && this.owed.length > 0) this.settle();
    });
  }

  /** Resolves once it is noted, without waiting for the gateway. */
  async add(tokens: Tokens): Promise<void> {
    await this.keep([...this.owed, tokens]);
    this.settle();
  }

  settle(): void {
    void this.inTurn(async () => {
      clearTimeout(this.retry);
      this.isLoaded ||= await succeeds(this.load());
      for (const tokens of this.owed) {
        if (await this.end(tokens)) await this.keep(this.owed.filter((other) => other !== tokens));
      }
      if (this.owed.length > 0) this.retry = setTimeout(() => this.settle(), MINUTE);
    });
  }

  private async load(): Promise<void> {
    const stored = await this.device.secrets.getItem(KEY);
    if (stored) this.owed = JSON.parse(stored) as Tokens[];
  }

  /** Resolves to whether the session is over, which it may have been already. */
  private end(tokens: Tokens): Promise<boolean> {
    const keeper = { tokens, onRenewed: () => Promise.resolve(), onExpired: () => undefined };
    return this.device.gateway
      .connect(keeper)
      .logout()
      .then(
        () => true,
        (error) => asGatewayError(error).kind !== 'unreachable',
      );
  }

  private async keep(owed: Tokens[]): Promise<void> {
    const { secrets } = this.device;
    this.owed = owed;
    await succeeds(
      owed.length > 0 ? secrets.setItem(KEY, JSON.stringify(owed)) : secrets.removeItem(KEY),
    );
  }
}
