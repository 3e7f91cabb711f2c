import type { ErrorReply } from '@social-care-shift/core';

/** The gateway's own error reply. */
export class Refusal extends Error {
  constructor(readonly error: ErrorReply['error']) {
    super(error.message);
  }
}

/** No answer, a stranger's answer or a failing gateway: the same request may work later. */
export class Unreachable extends Error {}

/** One caller of the gateway's public routes, in Node or in a browser. */
export class GatewayClient {
  private readonly address: string;

  constructor(
    address: string,
    private readonly token?: string,
  ) {
    this.address = address.replace(/\/+$/, '');
  }

  /** GETs `path`, or POSTs `body` to it, and returns the successful response unread. */
  async request(path: string, body?: unknown): Promise<Response> {
    const headers = new Headers();
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    if (body !== undefined) headers.set('content-type', 'application/json');
    const response = await fetch(this.address + path, {
      method: body === undefined ? 'GET' : 'POST',
      body: JSON.stringify(body),
      headers,
    }).catch((error: Error) => {
      const { message, code } = (error.cause ?? error) as Error & { code?: string };
      throw new Unreachable(`Cannot reach the gateway at ${this.address}: ${message || code}.`);
    });
    if (response.ok) return response;
    const { error } = await this.parse<Partial<ErrorReply>>(response);
    if (!error?.code) throw this.strangeReply(response);
    throw response.status < 500 ? new Refusal(error) : new Unreachable(error.message);
  }

  async json<Reply>(path: string, body?: unknown): Promise<Reply> {
    return this.parse(await this.request(path, body));
  }

  private async parse<Reply>(response: Response): Promise<Reply> {
    return (await response.json().catch(() => {
      throw this.strangeReply(response);
    })) as Reply;
  }

  private strangeReply({ status }: Response): Error {
    // A proxy refuses a large plan before the gateway sees it, and would do so again.
    if (status === 413) return new Error(`The request is too large for ${this.address}. Split it.`);
    return new Unreachable(`${this.address} answered ${status}, but not as the gateway does.`);
  }
}
