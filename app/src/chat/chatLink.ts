import {
  CHAT_CLOSE_UNAUTHORIZED,
  SECOND,
  type AppFrame,
  type GatewayFrame,
} from '@social-care-shift/core';
import type { ChatSocket, OpenChatSocket } from '../backend/chatSocket';
import type { GatewayApi } from '../backend/gateway';
import type { Device } from '../platform/device';
import { succeeds } from '../utils/promises';

const PATIENCE = 15 * SECOND;
const PING_AFTER = 30 * SECOND;
const LONGEST_WAIT = 30 * SECOND;
/** A socket that is closed again at once, as for a bad token, must not reset the backoff. */
const STEADY_AFTER = 10 * SECOND;

export type LinkStatus = 'connecting' | 'open' | 'down';

export interface LinkListener {
  onStatus(status: LinkStatus): void;
  /** It is open again after a failure, and what the gateway pushed meanwhile is lost. */
  onRecovered(): void;
  onFrame(frame: GatewayFrame): void;
}

/** Keeps one chat socket open from `connect` until `disconnect`. */
export class ChatLink {
  private socket: ChatSocket | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private watchdog: ReturnType<typeof setTimeout> | undefined;
  private nextPing: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private mayHaveMissedFrames = false;
  private openedAt: number | undefined;
  private renewal: Promise<boolean> | undefined;

  constructor(
    private readonly device: Pick<Device, 'now' | 'random'>,
    private readonly api: Pick<GatewayApi, 'chatUrl' | 'renewTokens'>,
    private readonly openSocket: OpenChatSocket,
    private readonly listener: LinkListener,
  ) {}

  /** Starts afresh, without waiting out a backoff. */
  connect(): void {
    // The socket that this replaces may have fallen silent unnoticed.
    if (this.socket) this.mayHaveMissedFrames = true;
    this.failures = 0;
    this.listener.onStatus('connecting');
    this.open();
  }

  disconnect(): void {
    clearTimeout(this.retry);
    this.stopWatchdog();
    this.socket?.close();
    this.socket = this.openedAt = this.renewal = undefined;
  }

  send(frame: AppFrame): void {
    if (this.openedAt === undefined) return;
    this.socket?.send(frame);
    this.startWatchdog();
  }

  private open(): void {
    this.disconnect();
    this.startWatchdog();
    this.socket = this.openSocket(this.api.chatUrl(), {
      onOpen: () => {
        this.noteSignOfLife();
        this.openedAt = this.device.now();
        this.listener.onStatus('open');
        if (this.mayHaveMissedFrames) this.listener.onRecovered();
        this.mayHaveMissedFrames = false;
      },
      onFrame: (frame) => {
        this.noteSignOfLife();
        this.listener.onFrame(frame);
      },
      onClose: (code) => void this.recover(code),
    });
  }

  private async recover(closeCode?: number): Promise<void> {
    const now = this.device.now();
    if (now - (this.openedAt ?? now) >= STEADY_AFTER) this.failures = 0;
    this.disconnect();
    this.mayHaveMissedFrames = true;
    const isFirstFailure = this.failures++ === 0;
    const needsToken = closeCode === CHAT_CLOSE_UNAUTHORIZED;
    this.listener.onStatus(needsToken && isFirstFailure ? 'connecting' : 'down');

    if (needsToken) {
      const renewal = (this.renewal = succeeds(this.api.renewTokens()));
      await renewal;
      if (this.renewal !== renewal) return;
      if (isFirstFailure) return this.open();
    }
    const wait = Math.min(SECOND * 2 ** (this.failures - 1), LONGEST_WAIT);
    this.retry = setTimeout(() => this.open(), wait * (0.75 + this.device.random() / 2));
  }

  /** Without signal a socket does not close. It only falls silent, so a quiet one is asked. */
  private noteSignOfLife(): void {
    this.stopWatchdog();
    this.nextPing = setTimeout(() => this.send({ type: 'ping' }), PING_AFTER);
  }

  private startWatchdog(): void {
    this.watchdog ??= setTimeout(() => void this.recover(), PATIENCE);
  }

  private stopWatchdog(): void {
    clearTimeout(this.nextPing);
    clearTimeout(this.watchdog);
    this.watchdog = undefined;
  }
}
