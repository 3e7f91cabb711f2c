import type { ChatMessage, ChatThread } from '@social-care-shift/core';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { CHAT_QUERY_KEY, THREADS_QUERY_KEY } from '../../chat/chat';
import { useAppSelector, useSession } from '../../hooks/useSession';

const MESSAGES_PER_PAGE = 100;

export function useThreads(): UseQueryResult<ChatThread[]> {
  const { api } = useSession();
  const enabled = useAppSelector((state) => state.runtime.online);
  return useQuery({ queryKey: THREADS_QUERY_KEY, queryFn: () => api.getThreads(), enabled });
}

export function useUnreadCount(): number {
  const { data = [] } = useThreads();
  return data.reduce((sum, { unread }) => sum + unread, 0);
}

/** Newest first. The next page holds earlier messages. */
export function useHistory(threadId: string): UseInfiniteQueryResult<ChatMessage[]> {
  const { api } = useSession();
  const enabled = useAppSelector((state) => state.runtime.online);
  return useInfiniteQuery({
    queryKey: [...CHAT_QUERY_KEY, 'messages', threadId],
    queryFn: ({ pageParam }) => api.getMessages(threadId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.length < MESSAGES_PER_PAGE ? undefined : page[0]?.id),
    select: ({ pages }) => pages.flatMap((page) => [...page].reverse()),
    enabled,
  });
}
