import type { ChatMessage } from '@social-care-shift/core';
import type { MessageRow } from '../db/tables';

/** No employee can have this id. */
export const OFFICE_SENDER = '';

export function toMessage(row: MessageRow): ChatMessage {
  const { id, threadId, clientId, senderId, senderName, text, sentAt } = row;
  const from = { id: senderId === OFFICE_SENDER ? 'office' : senderId, displayName: senderName };
  return { id, threadId, clientId, from, text, sentAt };
}
