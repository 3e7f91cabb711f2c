import { lookUp, type ChatMessage, type GatewayFrame } from '@social-care-shift/core';
import type { OpenChatSocket } from '../backend/chatSocket';
import type { Device } from '../platform/device';
import type { Session } from '../session/session';
import { ChatLink, type LinkStatus } from './chatLink';
import { draftActions, type Drafts, type UnconfirmedMessage } from './drafts.slice';

export const CHAT_QUERY_KEY = ['chat'];
export const THREADS_QUERY_KEY = [...CHAT_QUERY_KEY, 'threads'];

export interface ChatListener {
  onStatus(status: LinkStatus): void;
  onMessage(message: ChatMessage): void;
  /** The gateway will not take a message. Its text is back in the composer. */
  onRefusal(): void;
}

/** The signed-in employee's chat, whose socket also brings word of a changed plan. */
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
      onRecovered: () => void session.refreshPlan(),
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

  type(threadId: string, title: string, text: string): void {
    this.session.store.dispatch(draftActions.draftSaved({ threadId, draft: { text, title } }));
  }

  /** The message is kept, and sent again on each new socket, until the gateway has echoed it. */
  send(threadId: string): void {
    const draft = lookUp(this.drafts().byThread, threadId);
    const text = draft?.text.trim();
    if (!text) return;
    const message = { ...draft, text, threadId, clientId: this.device.newId() };
    this.session.store.dispatch(draftActions.messageSent(message));
    this.transmit(message);
  }

  markRead(threadId: string, messageId: string): void {
    this.link.send({ type: 'read', threadId, messageId });
  }

  private transmit({ threadId, text, clientId }: UnconfirmedMessage): void {
    this.link.send({ type: 'send', threadId, text, clientId });
  }

  private catchUp(): void {
    void this.refetch(CHAT_QUERY_KEY);
    for (const message of this.drafts().unconfirmed) this.transmit(message);
  }

  private receive(frame: GatewayFrame): void {
    if (frame.type === 'pong') return;
    if (frame.type === 'plan') return this.session.planChanged();
    if (frame.type === 'message') this.listener.onMessage(frame);
    if ('clientId' in frame) this.settle(frame);
    void this.refetch(THREADS_QUERY_KEY);
  }

  private settle({ type, clientId }: Extract<GatewayFrame, { type: 'message' | 'error' }>): void {
    const sent = this.drafts().unconfirmed.find((message) => message.clientId === clientId);
    if (!sent) return;
    const outcome = type === 'error' ? draftActions.messageRefused : draftActions.messageConfirmed;
    this.session.store.dispatch(outcome(sent));
    if (type === 'error') this.listener.onRefusal();
  }

  /** A reply that is already under way may be older than the news. */
  private async refetch(queryKey: string[]): Promise<void> {
    await this.session.queryClient.cancelQueries({ queryKey });
    await this.session.queryClient.invalidateQueries({ queryKey });
  }

  private drafts(): Drafts {
    return this.session.store.getState().drafts;
  }
}
