import { createHash, randomUUID } from 'node:crypto';
import type { Gateway } from '../backend/gateway';
import type { Device } from '../platform/device';
import { MemoryStorage } from './memoryStorage';

type Listener = (value: boolean) => void;

/** A phone's surroundings, under a test's control. */
export class TestDevice<Remote extends Gateway = Gateway> implements Device {
  online = true;
  /** How far the phone's clock is ahead of the true time. */
  clockOffset = 0;
  private readonly networkListeners = new Set<Listener>();
  private readonly foregroundListeners = new Set<Listener>();

  constructor(
    readonly gateway: Remote,
    readonly storage = new MemoryStorage(),
    readonly secrets = new MemoryStorage(),
  ) {}

  now = (): number => Date.now() + this.clockOffset;
  timeZone = (): string => 'Europe/Berlin';
  newId = (): string => randomUUID();
  random = (): number => 0.5;
  sha256 = (text: string): Promise<string> =>
    Promise.resolve(createHash('sha256').update(text).digest('hex'));

  watchNetwork = (listener: Listener): (() => void) => {
    this.networkListeners.add(listener);
    listener(this.online);
    return () => this.networkListeners.delete(listener);
  };

  watchForeground = (listener: Listener): (() => void) => {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  };

  setOnline(online: boolean): void {
    this.online = online;
    for (const listener of this.networkListeners) listener(online);
  }

  /** As when the app has ended. */
  forgetListeners(): void {
    this.networkListeners.clear();
    this.foregroundListeners.clear();
  }

  bringToForeground(): void {
    for (const listener of this.foregroundListeners) listener(true);
  }

  sendToBackground(): void {
    for (const listener of this.foregroundListeners) listener(false);
  }
}
