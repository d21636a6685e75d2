import type { ChatMessage } from '@daymark/core/chat/message';
import { onlineManager, useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAtomValue, useStore } from 'jotai';
import { AccessibilityInfo } from 'react-native';

import { chatDraftAtomOf, unsentAtomOf } from '@/atoms/chat';
import { useGate } from '@/hooks/useGate';
import { useTripInStep } from '@/hooks/useTripInStep';
import { useApi } from '@/providers/ServicesProvider';
import type { Unsent } from '@/services/chat/outbox';
import { showErrorToast } from '@/services/toasts';
import { commonWords } from '@/words/common';

import { useMergeMessages } from './useChatHistory';
import { useReplyStyle } from './useReplyStyle';

export type Sender = {
  unsent: Unsent | null;
  isSending: boolean;
  error: unknown;
  send: (text: string) => void;
  retry: () => void;
  /** Puts the unsent message back where it can be edited. */
  takeBack: () => void;
};

/** Its state is in atoms, since Sign-in or a change of tab may unmount the chat in mid-send. */
export function useSendMessage(tripId: string): Sender {
  const state = useStore();
  const gate = useGate();
  const [draftAtom, unsentAtom] = [chatDraftAtomOf(tripId), unsentAtomOf(tripId)];
  const unsent = useAtomValue(unsentAtom);
  const mutationKey = ['send-message', tripId];
  const isSending = useIsMutating({ mutationKey }) > 0;
  const { mutate, error } = useMutation({ mutationKey, mutationFn: useDelivery(tripId) });

  function takeBack(): void {
    const texts = [state.get(unsentAtom)?.text, state.get(draftAtom)];
    state.set(draftAtom, texts.filter(Boolean).join('\n'));
    state.set(unsentAtom, null);
  }

  async function send(text: string): Promise<void> {
    if (!onlineManager.isOnline()) return showErrorToast(commonWords.offline);
    if (isSending || !(await gate({ needs: 'member', reason: 'assistant' }))) return;
    if (state.get(draftAtom).trim() === text) state.set(draftAtom, '');
    const earlier = state.get(unsentAtom);
    const message = earlier?.text === text ? earlier : { key: randomUUID(), text };
    if (message !== earlier) takeBack();
    state.set(unsentAtom, message);
    mutate(message);
  }

  return {
    unsent,
    isSending,
    error,
    takeBack,
    send: (text) => void send(text),
    retry: () => unsent && mutate(unsent),
  };
}

function useDelivery(tripId: string): (message: Unsent) => Promise<void> {
  const api = useApi();
  const state = useStore();
  const style = useReplyStyle();
  const merge = useMergeMessages(tripId);
  const { sendEdits, refresh } = useTripInStep(tripId);

  return async (message) => {
    await sendEdits();
    const { actedOn, ...reply } = await api.sendMessage({
      params: { id: tripId },
      body: { ...message, ...style },
    });
    // A typed "yes" or "undo that" has changed the trip, and a passport its info.
    if (!reply.proposal && (reply.topic === 'edit' || reply.topic === 'visa')) await refresh();
    merge([...(actedOn ? [actedOn] : []), questionOf(reply, message), reply]);
    state.set(unsentAtomOf(tripId), null);
    AccessibilityInfo.announceForAccessibility(reply.text);
  };
}

function questionOf(
  { tripId, position, createdAt }: ChatMessage,
  { key, text }: Unsent,
): ChatMessage {
  return {
    id: key,
    tripId,
    position: position - 1,
    role: 'user',
    text,
    proposalState: 'none',
    isUndone: false,
    createdAt,
  };
}
