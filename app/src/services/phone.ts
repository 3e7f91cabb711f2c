import type { Store } from '@reduxjs/toolkit';
import type { Credentials, Tokens } from '@social-care-shift/core';
import { asGatewayError } from '../backend/gatewayError';
import { accountOf } from '../storage/accountKeys';
import { readDeviceSettings, writeDeviceSettings } from '../storage/device.storage';
import { readTokens, removeTokens, writeTokens } from '../storage/tokens.storage';
import { UnreadableError } from '../storage/unreadableError';
import { planActions } from '../store/plan.slice';
import {
  createSessionStore,
  sessionChanged,
  type Language,
  type Login,
  type Session,
} from '../store/session.slice';
import { startAccount, type Account } from './account';
import type { Device } from './device';
import { Ledgers } from './ledgers';
import { createTurns, succeeds } from './promises';

export type SignInResult = 'signed_in' | 'wrong_credentials' | 'throttled' | 'unreachable';
export type SignOutResult = 'signed_out' | 'storage_failed' | { blockedBy: number };

/** The session's lifecycle: start-up, signing in and out, and expiry. */
export class Phone {
  readonly session: Store<Session> = createSessionStore();
  /** Set while the phase is `signed_in`. */
  account: Account | undefined;
  private readonly ledgers: Ledgers;
  private readonly inTurn = createTurns();
  private unreadable: UnreadableError | undefined;

  constructor(readonly device: Device) {
    this.ledgers = new Ledgers(device);
    device.watchForeground((active) => {
      if (active) void this.inTurn(() => this.tidy());
    });
  }

  /** Also the retry after the phase `unreadable`. */
  start(): Promise<void> {
    return this.opening(async () => {
      if (this.account) return;
      const { login, language } = await readDeviceSettings(this.device.storage);
      this.update({ login, language });
      const tokens = login && (await readTokens(this.device.secrets, accountOf(login.employee)));
      if (login && tokens) await this.open(login, tokens);
      else this.update({ phase: 'signed_out' });
    });
  }

  /** Goes on with what can be read. Unreadable records stay on the phone as they are. */
  async setAsideUnreadable(): Promise<void> {
    if (this.unreadable) await succeeds(this.unreadable.setAside());
    await this.start();
  }

  async signIn(credentials: Credentials): Promise<SignInResult> {
    try {
      const { employee, ...tokens } = await this.device.gateway.login(credentials);
      const login = { orgCode: credentials.orgCode, username: credentials.username, employee };
      await this.opening(async () => {
        if (this.account) return;
        this.update({ login });
        // Full storage must not keep a carer from signing in: sending is what frees it.
        await succeeds(writeTokens(this.device.secrets, { account: accountOf(employee), tokens }));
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

  signOut(): Promise<SignOutResult> {
    return this.inTurn(async () => {
      const { account } = this;
      if (!account) return 'signed_out';
      const ledger = await this.ledgers.take(accountOf(account.employee));
      const blockedBy = await ledger.erase().catch(() => undefined);
      if (blockedBy === undefined) return 'storage_failed';
      if (blockedBy > 0) return { blockedBy };
      void succeeds(account.api.logout());
      await this.close(account, { login: undefined });
      return 'signed_out';
    });
  }

  async setLanguage(language: Language): Promise<void> {
    this.update({ language });
    await this.inTurn(() => this.saveSettings());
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
    const key = accountOf(employee);
    const ledger = await this.ledgers.take(key);
    const ifCurrent = (job: () => Promise<unknown>): Promise<void> =>
      this.inTurn(async () => {
        if (this.account === account) await job();
      });
    const api = device.gateway.connect({
      tokens,
      onRenewed: (renewed) =>
        ifCurrent(() => succeeds(writeTokens(device.secrets, { account: key, tokens: renewed }))),
      onExpired: () => void ifCurrent(() => this.close(account, {})),
    });
    const account = startAccount(device, ledger, api, employee);
    this.account = account;
    this.update({ phase: 'signed_in' });
  }

  /** The cached plan goes, since the phone may be lost. Work and outbox stay. */
  private async close(account: Account, session: Partial<Session>): Promise<void> {
    account.stop();
    this.account = undefined;
    this.update({ ...session, phase: 'signed_out' });
    account.store.dispatch(planActions.planCleared());
    await succeeds(removeTokens(this.device.secrets));
    await this.saveSettings();
    await this.ledgers.release(accountOf(account.employee));
    await this.tidy();
  }

  private async tidy(): Promise<void> {
    const { login, phase } = this.session.getState();
    if (phase !== 'signed_in' && phase !== 'signed_out') return;
    const last = login && accountOf(login.employee);
    const waiting = { own: 0, others: 0 };
    for (const [account, count] of await this.ledgers.tidyAllBut(this.account && last)) {
      waiting[account === last ? 'own' : 'others'] += count;
    }
    this.update({ waiting });
  }

  private async saveSettings(): Promise<void> {
    await succeeds(writeDeviceSettings(this.device.storage, this.session.getState()));
  }

  private update(change: Partial<Session>): void {
    this.session.dispatch(sessionChanged(change));
  }
}
