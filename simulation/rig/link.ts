import { MINUTE, SECOND, type Snapshot } from '@social-care-shift/core';
import axios, {
  type AxiosAdapter,
  type AxiosHeaders,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { InjectOptions } from 'light-my-request';
import { bytesOfHeaders, Channel } from './channel';
import type { GatewayProcess, Reply } from './gateway';
import { never, sleep } from './time';

/** Answers that do not come from the gateway. */
const STRANGERS = {
  unavailable: { status: 503, body: '<html><h1>503 Service Unavailable</h1></html>' },
  portal_200: { status: 200, body: '<html><h1>Welcome to our Wi-Fi</h1></html>' },
  portal_403: { status: 403, body: '<html><h1>Accept the terms first</h1></html>' },
  portal_json: { status: 200, body: '{"id":"hotspot-7","login":"required"}' },
} satisfies Record<string, Reply>;

/** What becomes of one request. */
export type Fate =
  | 'delivered'
  | 'no_signal'
  | 'request_lost'
  | 'reply_lost'
  | 'slow_reply'
  | 'duplicated'
  | 'arrives_late'
  | 'corrupted'
  | 'request_cut'
  | 'reply_cut'
  | 'breakdown'
  | keyof typeof STRANGERS;

export interface Call {
  path: string;
  /** The outbox items that it carries. */
  items: Snapshot[];
}

export interface LoggedCall extends Call {
  sentAt: number;
  /** Unset if no answer came. */
  status?: number;
}

export const LONGEST_DETOUR = 3 * MINUTE;

/** The network between one phone and the gateway. */
export class Link {
  hasSignal = true;
  fateOf: (call: Call) => Fate = () => 'delivered';
  roundTrip = (): number => 150;
  /** How long a late request, or the copy of a duplicated one, is under way. */
  detour = (): number => LONGEST_DETOUR;
  /** The share of a request, of its reply or of the work on it after which that is cut off. */
  cutAt = (): number => 0.5;
  /** When the last request left for which the gateway then took items or gave a day. */
  heardAt = 0;
  readonly up = new Channel();
  readonly down = new Channel();
  readonly log: LoggedCall[] = [];

  constructor(private readonly gateway: GatewayProcess) {}

  /** Timing out and aborting are an adapter's job. Neither calls back what has left in full. */
  readonly adapter: AxiosAdapter = async (config: InternalAxiosRequestConfig<string>) => {
    let isOver = false;
    const { status, body, headers } = await new Promise<Reply>((resolve, reject) => {
      const timeout = setTimeout(() => reject(new Error('Timed out')), config.timeout);
      const abort = (): void => reject(new Error('Aborted'));
      config.signal?.addEventListener?.('abort', abort);
      void this.send(config, () => isOver || !this.hasSignal)
        .then(resolve, reject)
        .finally(() => {
          clearTimeout(timeout);
          config.signal?.removeEventListener?.('abort', abort);
        });
    }).finally(() => (isOver = true));
    return { status, statusText: '', data: body, headers: { ...headers } as AxiosHeaders, config };
  };

  throttle(bitsPerSecond: number, roundTrip: number): void {
    this.up.bitsPerSecond = this.down.bitsPerSecond = bitsPerSecond;
    this.roundTrip = () => roundTrip;
  }

  /** The calls that carried outbox items. */
  get posts(): LoggedCall[] {
    return this.log.filter(({ items }) => items.length > 0);
  }

  callsTo(path: string): LoggedCall[] {
    return this.log.filter((call) => call.path === path);
  }

  async carry(request: InjectOptions, fate: Fate, isCutOff = () => false): Promise<Reply> {
    const oneWay = this.roundTrip() / 2;
    const cut = (text: string): string => text.slice(0, this.cutAt() * text.length);
    const breakdown = fate === 'breakdown' ? this.cutAt() : undefined;
    const deliver = async (delay: number, payload = request.payload): Promise<Reply> => {
      await this.up.carry(
        bytesOfHeaders(request.headers) + Buffer.byteLength(String(payload ?? '')),
        isCutOff,
      );
      await sleep(delay);
      const reply: Reply = this.gateway.isDown
        ? STRANGERS.unavailable
        : await this.gateway.answer({ ...request, payload }, breakdown);
      await sleep(fate === 'slow_reply' ? 12 * SECOND : oneWay);
      await this.down.carry(bytesOfHeaders(reply.headers) + (reply.bytes ?? 0), isCutOff);
      return reply;
    };
    switch (fate) {
      case 'no_signal':
        throw new Error('No route to the gateway');
      case 'request_lost':
        return never();
      case 'delivered':
      case 'slow_reply':
      case 'breakdown':
        return deliver(oneWay);
      case 'request_cut':
        return deliver(oneWay, cut(String(request.payload ?? ''))).then(never);
      case 'reply_cut':
        return deliver(oneWay).then((reply) => ({ ...reply, body: cut(reply.body) }));
      case 'reply_lost':
        return deliver(oneWay).then(never);
      case 'arrives_late':
        return deliver(this.detour()).then(never);
      case 'duplicated':
        void deliver(this.detour());
        return deliver(oneWay);
      case 'corrupted':
        return deliver(oneWay, String(request.payload).replace('"quantity":1', '"quantity":2'));
      default:
        await sleep(oneWay);
        return STRANGERS[fate];
    }
  }

  private async send(
    config: InternalAxiosRequestConfig<string>,
    isCutOff: () => boolean,
  ): Promise<Reply> {
    const { url: path = '', data } = config;
    const call: LoggedCall = { path, items: itemsIn(path, data), sentAt: Date.now() };
    this.log.push(call);
    const request: InjectOptions = {
      method: config.method === 'post' ? 'POST' : 'GET',
      url: axios.getUri({ url: path, params: config.params as unknown }),
      headers: { ...config.headers.toJSON(true), 'accept-encoding': 'gzip' },
      payload: data,
    };
    const fate = this.hasSignal ? this.fateOf(call) : 'no_signal';
    const reply = await this.carry(request, fate, isCutOff);
    call.status = reply.status;
    const isAnswered = reply.status < 400 && !(fate in STRANGERS) && !isCutOff();
    if (isAnswered && (path === '/tours' || call.items.length > 0)) this.heardAt = call.sentAt;
    return reply;
  }
}

function itemsIn(path: string, body = ''): Snapshot[] {
  if (path === '/outbox') return [JSON.parse(body) as Snapshot];
  return path === '/outbox/batch' ? (JSON.parse(body) as { items: Snapshot[] }).items : [];
}
