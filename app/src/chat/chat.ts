import { lookUp, type ChatMessage, type GatewayFrame } from '@social-care-shift/core';
import type { OpenChatSocket } from '../backend/chatSocket';
import type { Device } from '../platform/device';
import type { Session } from '../session/session';
import { ChatLink, type LinkStatus } from './chatLink';
import { draftActions, type Draft } from './drafts.slice';

export const CHAT_QUERY_KEY = ['chat'];
export const THREADS_QUERY_KEY = [...CHAT_QUERY_KEY, 'threads'];

export interface ChatListener {
  onStatus(status: LinkStatus): void;
  onMessage(message: ChatMessage): void;
  /** The gateway will not take a message. Its text is still the thread's draft. */
  onRefusal(): void;
}

/** The signed-in employee's chat. A message stays a draft until the gateway has echoed it. */
export class Chat {
  private readonly link: ChatLink;

  constructor(
    private readonly device: Device,
    private readonly session: Session,
    openSocket: OpenChatSocket,
    private readonly listener: ChatListener,
  ) {
    this.link = new ChatLink(device, session.api, openSocket, {
      onStatus: (status) => {
        listener.onStatus(status);
        if (status === 'open') this.catchUp();
      },
      onFrame: (frame) => this.receive(frame),
    });
  }

  /** Stays connected while the app is in front, until the returned function is called. */
  start(): () => void {
    this.link.connect();
    const unwatch = this.device.watchForeground((active) =>
      active ? this.link.connect() : this.link.disconnect(),
    );
    return () => {
      unwatch();
      this.link.disconnect();
    };
  }

  reconnect(): void {
    this.link.connect();
  }

  /** Changed text is a new message, so it gives up the id under which it may have been sent. */
  type(threadId: string, title: string, text: string): void {
    if (text) this.keep(threadId, { text, title });
    else this.session.store.dispatch(draftActions.draftCleared(threadId));
  }

  send(threadId: string): void {
    const draft = lookUp(this.drafts(), threadId);
    if (!draft?.text.trim()) return;
    const { text, clientId = this.device.newId() } = draft;
    this.keep(threadId, { ...draft, clientId });
    this.link.send({ type: 'send', threadId, text: text.trim(), clientId });
  }

  markRead(threadId: string): void {
    this.link.send({ type: 'read', threadId });
  }

  private catchUp(): void {
    void this.refetch(CHAT_QUERY_KEY);
    for (const [threadId, { clientId }] of Object.entries(this.drafts())) {
      if (clientId) this.send(threadId);
    }
  }

  private receive(frame: GatewayFrame): void {
    if (frame.type === 'message') {
      this.listener.onMessage(frame);
      const sent = this.sentAs(frame.clientId);
      if (sent) this.session.store.dispatch(draftActions.draftCleared(sent.threadId));
    }
    if (frame.type === 'error') {
      const sent = this.sentAs(frame.clientId);
      if (!sent) return;
      this.keep(sent.threadId, { ...sent.draft, clientId: undefined });
      this.listener.onRefusal();
    }
    void this.refetch(THREADS_QUERY_KEY);
  }

  /** A reply that is already under way may be older than the news. */
  private async refetch(queryKey: string[]): Promise<void> {
    await this.session.queryClient.cancelQueries({ queryKey });
    await this.session.queryClient.invalidateQueries({ queryKey });
  }

  private sentAs(clientId: string | undefined): { threadId: string; draft: Draft } | undefined {
    return Object.entries(this.drafts())
      .map(([threadId, draft]) => ({ threadId, draft }))
      .find(({ draft }) => clientId !== undefined && draft.clientId === clientId);
  }

  private keep(threadId: string, draft: Draft): void {
    this.session.store.dispatch(draftActions.draftSaved({ threadId, draft }));
  }

  private drafts(): Record<string, Draft> {
    return this.session.store.getState().drafts.byThread;
  }
}
