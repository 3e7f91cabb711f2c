import type { InjectOptions } from 'fastify';
import type { Server } from '../http/server';

export interface Reply {
  status: number;
  headers: Record<string, unknown>;
  text: string;
  /** Parsed, if the reply is JSON. */
  body: unknown;
}

/** Calls the gateway with one token or key, or with none. */
export class Client {
  constructor(
    private readonly app: Server,
    readonly token?: string,
  ) {}

  get(url: string): Promise<Reply> {
    return this.request({ url });
  }

  /** A string is sent as it is, and anything else as JSON. */
  post(url: string, body?: unknown): Promise<Reply> {
    const payload = typeof body === 'string' ? body : JSON.stringify(body);
    return this.request({
      method: 'POST',
      url,
      payload,
      headers: { 'content-type': 'application/json' },
    });
  }

  /** The body of a GET that must succeed. */
  async read<Body>(url: string): Promise<Body> {
    return bodyOf(await this.get(url));
  }

  /** The body of a POST that must succeed. */
  async send<Body>(url: string, body?: unknown): Promise<Body> {
    return bodyOf(await this.post(url, body));
  }

  async request(options: InjectOptions): Promise<Reply> {
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const reply = await this.app.inject({
      ...options,
      headers: { ...authorization, ...options.headers },
    });
    const isJson = String(reply.headers['content-type']).includes('json');
    const { statusCode: status, headers, body: text } = reply;
    return { status, headers, text, body: isJson ? JSON.parse(text) : undefined };
  }
}

/** For `toMatchObject`. */
export function refusal(status: number, code: string, fields: object = {}): object {
  return { status, body: { error: { code, ...fields } } };
}

function bodyOf<Body>({ status, text, body }: Reply): Body {
  if (status !== 200) throw new Error(`The gateway answered ${status}: ${text}`);
  return body as Body;
}
