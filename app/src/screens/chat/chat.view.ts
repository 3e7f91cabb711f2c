import { lookUp, type ChatMessage, type ChatThread } from '@social-care-shift/core';
import type { Draft } from '../../chat/drafts.slice';
import { t } from '../../i18n';

export interface ThreadLine extends Pick<ChatThread, 'id' | 'title' | 'unread'> {
  preview: string;
  lastSentAt?: string;
}

/** A thread with a draft is listed even when the list could not be loaded. */
export function threadLines(
  threads: readonly ChatThread[],
  drafts: Record<string, Draft>,
  employeeId: string,
): ThreadLine[] {
  const draftsOnly = Object.entries(drafts)
    .filter(([id]) => !threads.some((thread) => thread.id === id))
    .map(([id, { title = '' }]): ChatThread => ({ id, title, unread: 0 }));
  return [...draftsOnly, ...threads].map(({ lastMessage, ...thread }) => ({
    ...thread,
    preview: previewOf(lookUp(drafts, thread.id), lastMessage, employeeId),
    lastSentAt: lastMessage?.sentAt,
  }));
}

function previewOf(draft: Draft | undefined, last: ChatMessage | undefined, employeeId: string) {
  if (draft) return t('chat.draft', { text: draft.text });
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
