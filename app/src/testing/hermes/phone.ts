import type { Snapshot } from '@social-care-shift/core';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { FakeGateway, type Fixtures } from '../../backend/gateway.fake';
import { createHttpGateway } from '../../backend/gateway.http';
import type { Device } from '../../platform/device';
import { MemoryStorage } from '../memoryStorage';
import { report } from './host';

/** A phone that reports what it hashes and posts. It leaves nothing to chance. */
export class ReportingPhone implements Device {
  hasSignal = true;
  readonly storage = new MemoryStorage();
  readonly secrets = new MemoryStorage();
  readonly gateway = createHttpGateway('https://gateway.test', (config) => this.adapter(config));
  private ids = 0;

  constructor(private readonly fixtures: Fixtures) {}

  watchNetwork = () => () => undefined;
  watchForeground = () => () => undefined;
  now = () => Date.now();
  timeZone = () => 'Europe/Berlin';
  newId = () => `00000000-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`;
  random = () => 0.5;

  /** On a phone the digest is native code, so only its input depends on the engine. */
  sha256 = async (text: string) => {
    report('hashed', text);
    return '0'.repeat(64);
  };

  private readonly adapter: AxiosAdapter = async (config) => {
    if (!this.hasSignal) throw new Error('No signal');
    const data = JSON.stringify(await this.answer(config));
    return { status: 200, statusText: '', headers: {}, data, config };
  };

  private answer({ url, params, data = '{}' }: InternalAxiosRequestConfig) {
    const fake = new FakeGateway(this.fixtures);
    const api = fake.connect({
      tokens: { accessToken: '', refreshToken: '' },
      onRenewed: async () => undefined,
      onExpired: () => undefined,
    });
    const body = JSON.parse(data);
    if (url?.startsWith('/outbox')) report(`posted to ${url}`, data);
    switch (url) {
      case '/auth/login':
        return fake.login(body);
      case '/health':
        return { status: 'ok' };
      case '/time':
        return { now: new Date(Date.now()) };
      case '/tours':
        return api.getDay(params.date);
      case '/catalogue':
        return api.getCatalogue();
      case '/tasks':
        return api.getTasks();
      case '/outbox':
        return { id: body.id };
      case '/outbox/batch':
        return { results: body.items.map(({ id }: Snapshot) => ({ id, status: 200 })) };
      default:
        throw new Error(`${url} is not served`);
    }
  }
}
