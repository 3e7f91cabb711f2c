import type { ChatMessage } from '@social-care-shift/core';
import { threadLines, threadMessages } from './chat.view';

const message = (minute: number, threadId = 'office', senderId = 'ben'): ChatMessage => ({
  id: `${threadId}-${minute}`,
  clientId: `client-${minute}`,
  threadId,
  from: { id: senderId, displayName: 'Ben' },
  text: `Text ${minute}`,
  sentAt: `2027-01-06T08:0${minute}:00.000Z`,
});

test('a preview shows the draft, or else the last message and who wrote it', () => {
  const threads = [
    { id: 'a', title: 'A', unread: 0, lastMessage: message(1) },
    { id: 'b', title: 'B', unread: 0, lastMessage: message(2, 'b', 'me') },
    { id: 'c', title: 'C', unread: 0, lastMessage: message(3) },
    { id: 'constructor', title: 'D', unread: 0 },
  ];
  const lines = threadLines(threads, { byThread: { c: { text: 'Late' } }, unconfirmed: [] }, 'me');
  expect(lines.map(({ preview }) => preview)).toEqual([
    'Ben: Text 1',
    'You: Text 2',
    'Draft: Late',
    'No messages yet',
  ]);
});

test('a draft and an unconfirmed message can be reached without the list', () => {
  const byThread = { office: { text: 'Late', title: 'Office' } };
  const unconfirmed = [{ threadId: 'team', title: 'Team', text: 'Here', clientId: 'c-1' }];
  expect(threadLines([], { byThread, unconfirmed }, 'me')).toEqual([
    { id: 'office', title: 'Office', unread: 0, preview: 'Draft: Late' },
    { id: 'team', title: 'Team', unread: 0, preview: 'Not confirmed yet: Here' },
  ]);
});

test('pushed messages join their own thread once, and none from before its newest', () => {
  const pushed = [message(1), message(3), message(4), message(4), message(5, 'team'), message(6)];
  const shown = threadMessages('office', [message(3), message(2)], pushed);
  expect(shown.map(({ id }) => id)).toEqual(['office-6', 'office-4', 'office-3', 'office-2']);
});
