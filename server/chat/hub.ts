import { CHAT_CLOSE_UNAUTHORIZED } from '@social-care-shift/core';
import type { FastifyBaseLogger } from 'fastify';
import { liveSessionIds, type Carer } from '../auth/sessions';
import type { Context } from '../context';
import type { Notice } from '../db/engine';
import { sendFrame, type Connection } from './connection';
import { toMessage } from './present';
import { listMemberships } from './threads';

/** Asks the app to connect again, after which it fetches what it missed. */
const CLOSE_RECONNECT = 1012;

type ThreadNotice = Extract<Notice, { threadId: string }>;

/** The chat sockets of this process. It hears from the database what any process has stored. */
export class ChatHub {
  private readonly connections = new Set<Connection>();
  private queue = Promise.resolve();

  constructor(
    private readonly context: Context,
    private readonly log: FastifyBaseLogger,
  ) {}

  add(connection: Connection): void {
    this.connections.add(connection);
    connection.socket.on('close', () => this.connections.delete(connection));
  }

  /** Notices are handled one at a time, so that messages arrive in their order. */
  notify(notice: Notice): void {
    this.enqueue(() => this.deliver(notice));
  }

  checkSessions(): void {
    this.enqueue(() => this.keepSignedIn([...this.connections]));
  }

  /** Resolves once no more work is under way. */
  dropAll(): Promise<void> {
    for (const { socket } of this.connections) socket.close(CLOSE_RECONNECT);
    this.connections.clear();
    return this.queue;
  }

  /** Closes the sockets whose session has ended, and returns the others. */
  async keepSignedIn(connections: Connection[]): Promise<Connection[]> {
    if (connections.length === 0) return [];
    const sessionIds = connections.map(({ carer }) => carer.sessionId);
    const live = await liveSessionIds(this.context, sessionIds);
    for (const { carer, socket } of connections) {
      if (!live.has(carer.sessionId)) socket.close(CHAT_CLOSE_UNAUTHORIZED);
    }
    return connections.filter(({ carer }) => live.has(carer.sessionId));
  }

  private enqueue(work: () => Promise<unknown>): void {
    this.queue = this.queue.then(async () => {
      try {
        await work();
      } catch (error) {
        this.log.error({ err: error }, 'chat delivery failed');
        void this.dropAll();
      }
    });
  }

  private async deliver(notice: Notice): Promise<void> {
    const audience = await this.keepSignedIn(
      [...this.connections].filter(({ carer }) => concerns(notice, carer)),
    );
    if (audience.length === 0 || notice.type === 'sessionsEnded') return;
    if ('threadId' in notice) return this.deliverToMembers(notice, audience);
    for (const { socket } of audience) sendFrame(socket, { type: notice.type });
  }

  private async deliverToMembers(notice: ThreadNotice, audience: Connection[]): Promise<void> {
    const { query } = this.context.db;
    const employeeIds = audience.map(({ carer }) => carer.employeeId);
    const members = await listMemberships(query, notice.orgId, employeeIds, notice.threadId);
    const unread = new Map(members.map((member) => [member.employeeId, member.unread]));
    const message =
      notice.type === 'message' &&
      (await query
        .selectFrom('messages')
        .selectAll()
        .where('id', '=', notice.messageId)
        .executeTakeFirst());
    for (const { socket, carer } of audience) {
      const count = unread.get(carer.employeeId);
      if (count === undefined) continue;
      if (message) sendFrame(socket, { type: 'message', ...toMessage(message) });
      sendFrame(socket, { type: 'unread', threadId: notice.threadId, count });
    }
  }
}

function concerns(notice: Notice, { orgId, employeeId }: Carer): boolean {
  if (notice.orgId !== orgId) return false;
  if ('employeeIds' in notice) return notice.employeeIds.includes(employeeId);
  return notice.type !== 'read' || notice.employeeId === employeeId;
}
