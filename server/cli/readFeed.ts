import { Unreachable, type GatewayClient } from './gatewayClient';

const POLL_MILLIS = 1000;

export interface Reading {
  after?: string;
  /** Wait for new events, and for a gateway that is away, instead of ending. */
  follow?: boolean;
  /** Called once each time that a followed gateway goes away. */
  onOutage?: (error: Error) => void;
}

/** Yields the office feed page by page. While it follows, a page can be empty. */
export async function* readFeed<Event>(
  office: GatewayClient,
  { after = '', follow, onOutage }: Reading = {},
): AsyncGenerator<Event[]> {
  let wasAway = false;
  for (;;) {
    try {
      const { events, cursor } = await office.json<{ events: Event[]; cursor: string }>(
        `/office/feed?${new URLSearchParams({ after, limit: '1000' })}`,
      );
      [after, wasAway] = [cursor, false];
      yield events;
      if (events.length > 0) continue;
      if (!follow) return;
    } catch (error) {
      if (!follow || !(error instanceof Unreachable)) throw error;
      if (!wasAway) onOutage?.(error);
      wasAway = true;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_MILLIS));
  }
}
