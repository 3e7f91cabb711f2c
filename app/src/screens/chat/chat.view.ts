import type { ChatMessage, ChatThread } from '@social-care-shift/core';
import type { Draft, Drafts } from '../../chat/drafts.slice';
import { t } from '../../i18n';

export interface ThreadLine extends Pick<ChatThread, 'id' | 'title' | 'unread'> {
  preview: string;
  lastSentAt?: string;
}

/** A thread with undelivered text is listed even when the list could not be loaded. */
export function threadLines(
  threads: readonly ChatThread[],
  drafts: Drafts,
  employeeId: string,
): ThreadLine[] {
  const undelivered = undeliveredLines(drafts);
  const listed = threads.map(({ lastMessage, ...thread }) => ({
    ...thread,
    preview: undelivered.get(thread.id)?.preview ?? previewOf(lastMessage, employeeId),
    lastSentAt: lastMessage?.sentAt,
  }));
  const isListed = (line: ThreadLine): boolean => threads.some(({ id }) => id === line.id);
  return [...[...undelivered.values()].filter((line) => !isListed(line)), ...listed];
}

function undeliveredLines({ byThread, unconfirmed }: Drafts): Map<string, ThreadLine> {
  const lines = new Map<string, ThreadLine>();
  const add = (id: string, { title = '', text }: Draft, state: string): unknown =>
    lines.set(id, { id, title, unread: 0, preview: `${state}: ${text}` });
  for (const [id, draft] of Object.entries(byThread)) add(id, draft, t('chat.draft'));
  for (const message of unconfirmed) add(message.threadId, message, t('chat.unconfirmed'));
  return lines;
}

function previewOf(last: ChatMessage | undefined, employeeId: string): string {
  if (!last) return t('chat.noMessages');
  const sender = last.from.id === employeeId ? t('chat.you') : last.from.displayName;
  return `${sender}: ${last.text}`;
}

/** Newest first, like `history`, with each message once however often it was echoed. */
export function threadMessages(
  threadId: string,
  history: readonly ChatMessage[],
  pushed: readonly ChatMessage[],
): ChatMessage[] {
  const fetchedUpTo = history[0]?.sentAt ?? '';
  const seen = new Set(history.map(({ id }) => id));
  const news = pushed.filter((message) => {
    const isNew = !seen.has(message.id) && message.sentAt >= fetchedUpTo;
    seen.add(message.id);
    return isNew && message.threadId === threadId;
  });
  return [...news.reverse(), ...history];
}
