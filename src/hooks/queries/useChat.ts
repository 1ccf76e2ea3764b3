import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Reply } from '../../../contract/api';
import type { Message } from '../../../contract/api/chat';
import { useAccount } from '../useAccount';
import { useForeground } from '../useForeground';
import type { Loading } from './loading';
import { useApiQuery } from './useApiQuery';

export function useThreads(): UseQueryResult<Reply<'GET /threads'>> {
  return useApiQuery('GET /threads', {}, { keep: true });
}

export function useGroup(id: string): UseQueryResult<Reply<'GET /groups/:id'>> {
  return useApiQuery('GET /groups/:id', { params: { id } }, { staleTime: 0 });
}

export function useBlocks(): UseQueryResult<Reply<'GET /blocks'>> {
  return useApiQuery('GET /blocks', {}, { staleTime: 0 });
}

export function useSlots(id: string): UseQueryResult<Reply<'GET /modules/:id/slots'>> {
  return useApiQuery('GET /modules/:id/slots', { params: { id } }, { staleTime: 0 });
}

/** A thread's messages, live for as long as its screen is open. What is seen is marked as read. */
export function useConversation(threadId: string): Loading<Message[]> {
  const { chat } = useAccount();
  const { conversations } = chat;
  const conversation = useStore(conversations.state, state => state[threadId]);
  const lastSeq = conversation?.messages?.at(-1)?.seq;
  useEffect(() => conversations.open(threadId), [conversations, threadId]);
  const markRead = useCallback(() => {
    // Android keeps the socket open while the phone is in a pocket.
    if (lastSeq && AppState.currentState !== 'background') chat.markRead(threadId, lastSeq);
  }, [chat, threadId, lastSeq]);
  useEffect(markRead, [markRead]);
  useForeground(markRead);
  return {
    data: conversation?.messages,
    error: conversation?.error,
    refetch: () => conversations.reload(threadId),
  };
}
