import { createHttpGateway } from '../../app/src/backend/gateway.http';
import type { Session } from '../../app/src/session/session';
import { SessionManager } from '../../app/src/session/sessionManager';
import { TestDevice } from '../../app/src/testing/testDevice';
import type { Platform } from './asyncStorage';
import type { Dice } from './dice';
import { Disk } from './disk';
import type { GatewayProcess } from './gateway';
import { Link } from './link';
import { never } from './time';

interface Run {
  sessionManager: SessionManager;
  device: TestDevice;
  onDeath: Set<() => void>;
}

/** A phone, on which the app's real services can be started and killed. */
export class Handset {
  readonly disk: Disk;
  readonly keychain = new Disk();
  readonly link: Link;
  private readonly clockSettings = [{ at: 0, offset: 0 }];
  private reportsOnline = true;
  private run: Run | undefined;

  constructor(
    gateway: GatewayProcess,
    private readonly dice: Dice,
    platform: Platform,
    /** Called whenever the screens would be drawn again. */
    private readonly onChange: (session: Session) => void,
  ) {
    this.disk = new Disk(platform);
    this.link = new Link(gateway);
  }

  /** Unset while the app is not running. */
  get sessionManager(): SessionManager | undefined {
    return this.run?.sessionManager;
  }

  /** How far its clock is ahead of the true time. */
  get clockOffset(): number {
    return this.clockSettings.at(-1)?.offset ?? 0;
  }

  set clockOffset(offset: number) {
    this.clockSettings.push({ at: Date.now(), offset });
  }

  /** The most by which its clock was put forward within this time. */
  clockGainBetween(from: number, to: number): number {
    const settings = this.clockSettings.filter(({ at }) => at <= to);
    const first = settings.findLastIndex(({ at }) => at < from);
    const offsets = settings.slice(first).map(({ offset }) => offset);
    return Math.max(...offsets.map((offset, index) => Math.max(...offsets.slice(index)) - offset));
  }

  now = (): number => Date.now() + this.clockOffset;

  /** Kills the app if it is running, and starts it from what is on disk. */
  async launch(): Promise<void> {
    await this.unlessKilled(this.boot().start());
  }

  /** A new process, in which nothing has been read yet. */
  boot(): SessionManager {
    this.kill();
    const isAlive = (): boolean => this.run?.device === device;
    const device: TestDevice = new TestDevice(
      createHttpGateway('https://gateway.test', (config) =>
        isAlive() ? this.link.adapter(config) : never(),
      ),
      this.disk.mount(isAlive),
      this.keychain.mount(isAlive),
    );
    device.online = this.reportsOnline;
    device.now = this.now;
    device.newId = this.dice.uuid;
    device.random = this.dice.fraction;
    const sessionManager = new SessionManager(device);
    this.run = { sessionManager, device, onDeath: new Set() };
    this.watchSessions(sessionManager);
    return sessionManager;
  }

  kill(): void {
    const { run } = this;
    this.run = undefined;
    // Only its timers are left to stop: it can no longer reach the disk or the network.
    run?.sessionManager.session?.stop();
    for (const notify of run?.onDeath ?? []) notify();
  }

  killAfterWrites(writes: number): void {
    this.disk.fuse = { writes, blow: () => this.kill() };
  }

  unlessKilled<Result>(work: Promise<Result>): Promise<Result | 'killed'> {
    const { run } = this;
    if (!run) return Promise.resolve('killed');
    return new Promise((resolve, reject) => {
      const notify = (): void => resolve('killed');
      run.onDeath.add(notify);
      void work.then(resolve, reject).finally(() => run.onDeath.delete(notify));
    });
  }

  /** `reported` is what the phone's system tells the app, which need not be true. */
  setSignal(hasSignal: boolean, reported = hasSignal): void {
    this.link.hasSignal = hasSignal;
    this.reportsOnline = reported;
    this.run?.device.setOnline(reported);
  }

  bringToForeground(): void {
    this.run?.device.bringToForeground();
  }

  private watchSessions(sessionManager: SessionManager): void {
    let watched: Session | undefined;
    sessionManager.store.subscribe(() => {
      const { session } = sessionManager;
      if (!session || session === watched) return;
      watched = session;
      this.link.heardAt = 0;
      session.store.subscribe(() => {
        if (this.sessionManager?.session === session) this.onChange(session);
      });
    });
  }
}
