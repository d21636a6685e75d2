import type { ChatMessage } from '@daymark/core/chat/message';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';

import { chatAtomOf } from '@/atoms/chat';
import { tierAtom } from '@/atoms/user';
import { useApi } from '@/providers/ServicesProvider';
import { type ChatHistory, mergeHistory } from '@/services/chat/history';

export type HistoryState = {
  messages: ChatMessage[];
  isLoading: boolean;
  isLoadingEarlier: boolean;
  error: unknown;
  retry: () => void;
  loadEarlier: () => void;
};

export function chatQueryKey(tripId: string): string[] {
  return ['chat', tripId];
}

export function useMergeMessages(
  tripId: string,
): (messages: ChatMessage[], hasEarlier?: boolean) => void {
  const state = useStore();
  const chatAtom = chatAtomOf(tripId);
  return (messages, hasEarlier = true) =>
    state.set(chatAtom, mergeHistory(state.get(chatAtom), { messages, hasEarlier }));
}

/** The chat as it is on the device, refreshed behind the scenes. */
export function useChatHistory(tripId: string): HistoryState {
  const api = useApi();
  const merge = useMergeMessages(tripId);
  const { messages, hasEarlier } = useAtomValue(chatAtomOf(tripId));
  const isMember = useAtomValue(tierAtom) !== 'guest';

  async function fetchPage(before?: number): Promise<ChatHistory> {
    const page = await api.listMessages({ params: { id: tripId }, query: { before } });
    merge(page.messages, page.hasEarlier);
    return page;
  }
  const latest = useQuery({
    queryKey: chatQueryKey(tripId),
    queryFn: () => fetchPage(),
    enabled: isMember,
  });
  const earlier = useMutation({ mutationFn: () => fetchPage(messages[0]?.position) });

  return {
    messages,
    isLoading: latest.isLoading && messages.length === 0,
    isLoadingEarlier: earlier.isPending,
    error: latest.error ?? earlier.error,
    retry: () => (latest.error ? void latest.refetch() : earlier.mutate()),
    loadEarlier: () => {
      if (hasEarlier && isMember && !earlier.isPending) earlier.mutate();
    },
  };
}
