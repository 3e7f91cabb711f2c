import type { Store } from '@reduxjs/toolkit';
import type { Credentials, Tokens } from '@social-care-shift/core';
import { asGatewayError } from '../backend/gatewayError';
import type { Language } from '../i18n';
import type { Device } from '../platform/device';
import { UnreadableError } from '../storage/keyValue';
import { planActions } from '../store/plan.slice';
import { runtimeChanged } from '../store/runtime.slice';
import { keyPrefixOf } from '../sync/storage/keys';
import { createTurns, succeeds } from '../utils/promises';
import { LocalStores } from './localStores';
import { OwedSignOuts } from './owedSignOuts';
import { startSession, type Session } from './session';
import {
  readDeviceSettings,
  readTokens,
  removeTokens,
  writeDeviceSettings,
  writeTokens,
} from './session.storage';
import { createSignInStore, signInChanged, type Login, type SignInState } from './signIn.slice';

export type SignInResult = 'signed_in' | 'wrong_credentials' | 'throttled' | 'unreachable';
export type SignOutResult = 'signed_out' | 'storage_failed' | { blockedBy: number };

/** A session's lifecycle: start-up, signing in and out, and expiry. */
export class SessionManager {
  readonly store: Store<SignInState> = createSignInStore();
  /** Set while the phase is `signed_in`. */
  session: Session | undefined;
  private readonly localStores: LocalStores;
  private readonly owedSignOuts: OwedSignOuts;
  private readonly inTurn = createTurns();
  private signingIn: Promise<SignInResult> | undefined;
  private unreadable: UnreadableError | undefined;

  constructor(readonly device: Device) {
    this.localStores = new LocalStores(device, () => void this.inTurn(() => this.tidy()));
    this.owedSignOuts = new OwedSignOuts(device);
    device.watchForeground((active) => {
      if (active) void this.inTurn(() => this.tidy());
    });
  }

  /** Whether a restart would lose something, of any employee. */
  get hasUnsavedWork(): boolean {
    return this.localStores.hasUnsavedBesides(undefined);
  }

  /** Also the retry after the phase `unreadable`. */
  start(): Promise<void> {
    return this.opening(async () => {
      if (this.session) return;
      const { login, language } = await readDeviceSettings(this.device.storage);
      this.update({ login, language });
      this.owedSignOuts.settle();
      const tokens = login && (await readTokens(this.device.secrets, keyPrefixOf(login.employee)));
      if (login && tokens) await this.open(login, tokens);
      else this.update({ phase: 'signed_out' });
    });
  }

  /**
   * For the system's background task. It starts the session only if all can be read and something
   * is pending, so a phone that is still locked stays as it is, and starts as usual later.
   */
  async sendInBackground(): Promise<void> {
    if (!this.session && (await this.inTurn(() => this.canSend()).catch(() => false)))
      await this.start();
    await this.session?.sendWaiting();
    await this.inTurn(() => this.tidy());
  }

  /** Goes on with what can be read. Unreadable records stay on the phone as they are. */
  async setAsideUnreadable(): Promise<void> {
    if (this.unreadable) await succeeds(this.unreadable.setAside());
    await this.start();
  }

  /** A second call while the first is under way shares its result, and opens no second session. */
  signIn(credentials: Credentials): Promise<SignInResult> {
    return (this.signingIn ??= this.logIn(credentials).finally(() => (this.signingIn = undefined)));
  }

  signOut(): Promise<SignOutResult> {
    return this.inTurn(async () => {
      const { session } = this;
      if (!session) return 'signed_out';
      const localStore = await this.localStores.take(keyPrefixOf(session.employee));
      const blockedBy = await localStore.erase().catch(() => undefined);
      if (blockedBy === undefined) return 'storage_failed';
      if (blockedBy > 0) return { blockedBy };
      await this.owedSignOuts.add(session.api.tokens());
      await this.close(session, { login: undefined });
      return 'signed_out';
    });
  }

  /** The office may have changed the name or number since the sign-in. Never rejects. */
  async refreshEmployee(): Promise<void> {
    const { login } = this.store.getState();
    const employee = await this.session?.api.getEmployee().catch(() => undefined);
    if (!login || !employee || login !== this.store.getState().login) return;
    this.update({ login: { ...login, employee } });
    await this.inTurn(() => this.saveSettings());
  }

  async setLanguage(language: Language): Promise<void> {
    this.update({ language });
    await this.inTurn(() => this.saveSettings());
  }

  private async canSend(): Promise<boolean> {
    const { login } = await readDeviceSettings(this.device.storage);
    const prefix = login && keyPrefixOf(login.employee);
    if (!prefix || !(await readTokens(this.device.secrets, prefix))) return false;
    const hasPending = await this.localStores.hasPending(prefix);
    if (!hasPending) await this.localStores.tidyAllBut(prefix);
    return hasPending;
  }

  private async logIn(credentials: Credentials): Promise<SignInResult> {
    try {
      const { employee, ...tokens } = await this.device.gateway.login(credentials);
      const login = { orgCode: credentials.orgCode, username: credentials.username, employee };
      await this.opening(async () => {
        if (this.session) return;
        this.update({ login });
        // Full storage must not keep a carer from signing in: sending is what frees it.
        await succeeds(
          writeTokens(this.device.secrets, { account: keyPrefixOf(employee), tokens }),
        );
        await this.saveSettings();
        await this.open(login, tokens);
      });
      return 'signed_in';
    } catch (error) {
      const { kind, reply } = asGatewayError(error);
      if (reply?.status === 429) return 'throttled';
      return kind === 'refused' ? 'wrong_credentials' : 'unreachable';
    }
  }

  private opening(job: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      this.unreadable = undefined;
      try {
        await job();
      } catch (error) {
        if (error instanceof UnreadableError) this.unreadable = error;
        return this.update({ phase: 'unreadable' });
      }
      await this.tidy();
    });
  }

  private async open({ employee }: Login, tokens: Tokens): Promise<void> {
    const { device } = this;
    const key = keyPrefixOf(employee);
    const localStore = await this.localStores.take(key);
    const ifCurrent = (job: () => Promise<unknown>): Promise<void> =>
      this.inTurn(async () => {
        if (this.session === session) await job();
      });
    const api = device.gateway.connect({
      tokens,
      onRenewed: (renewed) =>
        ifCurrent(() => succeeds(writeTokens(device.secrets, { account: key, tokens: renewed }))),
      onExpired: () => void ifCurrent(() => this.close(session, {})),
    });
    const session = startSession(device, localStore, api, employee);
    this.session = session;
    this.update({ phase: 'signed_in' });
  }

  /** The cached plan goes, since the phone may be lost. Work and outbox stay. */
  private async close(session: Session, change: Partial<SignInState>): Promise<void> {
    session.stop();
    this.session = undefined;
    this.update({ ...change, phase: 'signed_out' });
    session.store.dispatch(planActions.planCleared());
    session.store.dispatch(runtimeChanged({ otherDays: {} }));
    await succeeds(removeTokens(this.device.secrets));
    await this.saveSettings();
    await this.localStores.release(keyPrefixOf(session.employee));
    await this.tidy();
  }

  private async tidy(): Promise<void> {
    const { login, phase } = this.store.getState();
    if (phase !== 'signed_in' && phase !== 'signed_out') return;
    const last = login && keyPrefixOf(login.employee);
    const signedIn = this.session && last;
    const waiting = { own: 0, others: 0 };
    for (const [prefix, count] of await this.localStores.tidyAllBut(signedIn)) {
      waiting[prefix === last ? 'own' : 'others'] += count;
    }
    this.update({ waiting, hasUnsavedWork: this.localStores.hasUnsavedBesides(signedIn) });
  }

  private async saveSettings(): Promise<void> {
    await succeeds(writeDeviceSettings(this.device.storage, this.store.getState()));
  }

  private update(change: Partial<SignInState>): void {
    this.store.dispatch(signInChanged(change));
  }
}
