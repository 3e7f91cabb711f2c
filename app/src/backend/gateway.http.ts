import type {
  Employee,
  Instant,
  LoginReply,
  OpenTakeovers,
  StoredState,
} from '@social-care-shift/core';
import type { AxiosAdapter } from 'axios';
import type { Gateway, GatewayApi } from './gateway';
import { cursorHeader, sendItems } from './httpOutbox';
import { createRequest, type Request, type TaggedReplies } from './httpRequest';
import { createHttpSession, hasTokens, type HttpSession } from './httpSession';

export function createHttpGateway(baseUrl: string, adapter?: AxiosAdapter): Gateway {
  const request = createRequest(baseUrl, adapter);
  return {
    login: (data) =>
      request<LoginReply>({ method: 'post', url: '/auth/login', data, accepts: hasTokens }),
    connect: (keeper) => createApi(baseUrl, request, createHttpSession(request, keeper)),
  };
}

function createApi(baseUrl: string, anonymous: Request, session: HttpSession): GatewayApi {
  const { request } = session;
  const tagged: TaggedReplies = new Map();
  const list = <Item>(url: string, params?: object): Promise<Item[]> =>
    request<Item[]>({ url, params, accepts: Array.isArray });

  return {
    async checkHealth() {
      await anonymous<{ status: string }>({ url: '/health', accepts: has('status') });
    },
    getEmployee: () => request<Employee>({ url: '/auth/me', accepts: has('displayName') }),
    async getTime() {
      const { now } = await anonymous<{ now: Instant }>({ url: '/time', accepts: has('now') });
      return now;
    },
    getDay: (date, cursor, signal) =>
      request({
        url: '/tours',
        params: { date },
        headers: cursorHeader(cursor),
        signal,
        tagged,
        accepts: (day) => day.date === date,
      }),
    getState: ({ entity, entityId }, cursor, signal) =>
      request<StoredState>({
        url: `/states/${entity}/${encodeURIComponent(entityId)}`,
        headers: cursorHeader(cursor),
        signal,
        accepts: has('payload'),
      }),
    getCatalogue: (signal) =>
      request({ url: '/catalogue', signal, tagged, accepts: Array.isArray }),
    getTasks: (signal) => request({ url: '/tasks', signal, tagged, accepts: Array.isArray }),
    send: (items, cursor, signal) => sendItems(session, items, cursor, signal),
    getOpenTakeovers: () =>
      request<OpenTakeovers>({ url: '/takeovers/open', accepts: has('assignments') }),
    takeOver: (data) =>
      request({ method: 'post', url: '/takeovers', data, accepts: ({ id }) => id === data.id }),
    getTakeover: (id) => request({ url: `/takeovers/${id}`, accepts: (reply) => reply.id === id }),
    getThreads: () => list('/chat/threads'),
    getMessages: (threadId, before) =>
      list(`/chat/threads/${encodeURIComponent(threadId)}/messages`, { before }),
    tokens: session.tokens,
    chatUrl: () =>
      `${baseUrl.replace(/^http/, 'ws')}/chat?token=${encodeURIComponent(session.tokens().accessToken)}`,
    renewTokens: session.renew,
    async logout() {
      await request({ method: 'post', url: '/auth/logout', data: {}, accepts: () => true });
    },
  };
}

function has(field: string): (reply: object) => boolean {
  return (reply) => field in reply;
}
