import type { ChatMessage } from '@daymark/core/chat/message';
import type { TripDetail } from '@daymark/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Chat, Destination } from '@/components/assistant/chat';
import { type HistoryState, useChatHistory } from '@/components/assistant/useChatHistory';
import { type Sender, useSendMessage } from '@/components/assistant/useSendMessage';
import { useGate } from '@/hooks/useGate';
import type { Gate } from '@/lib/gates';
import type { ScreenProps } from '@/navigation/routes';

export type ChatSheet = { kind: 'picker' | 'booking' };

const SHEETS: Record<Exclude<Destination, 'explore'>, Gate & { kind: ChatSheet['kind'] }> = {
  picker: { kind: 'picker', needs: 'premium', reason: 'picks' },
  'paywall-picks': { kind: 'picker', needs: 'premium', reason: 'picks' },
  'paywall-paste': { kind: 'booking', needs: 'premium', reason: 'paste' },
  'add-booking': { kind: 'booking', needs: 'member', reason: 'add-booking' },
};

type AssistantTabState = {
  chat: Chat;
  history: HistoryState;
  sender: Sender;
  sheet: ChatSheet | null;
  handleCloseSheet: () => void;
  handleBookingSaved: () => void;
};

export function useAssistantTab(trip: TripDetail): AssistantTabState {
  const navigation = useNavigation<ScreenProps<'Trip'>['navigation']>();
  const gate = useGate();
  const history = useChatHistory(trip.id);
  const sender = useSendMessage(trip.id);
  const [sheet, setSheet] = useState<ChatSheet | null>(null);

  function handleAskAgain(reply: ChatMessage): void {
    const question = history.messages.find(({ position }) => position === reply.position - 1);
    if (question) sender.send(question.text);
  }

  async function handleOpen(destination: Destination, reply?: ChatMessage): Promise<void> {
    if (destination === 'explore') return navigation.popTo('Tabs', { screen: 'Explore' });
    const { kind, ...needed } = SHEETS[destination];
    if (!(await gate(needed))) return;
    if (destination === 'paywall-paste' && reply) handleAskAgain(reply);
    else setSheet({ kind });
  }

  return {
    chat: {
      trip,
      onSend: sender.send,
      onAskAgain: handleAskAgain,
      onOpen: (...request) => void handleOpen(...request),
    },
    history,
    sender,
    sheet,
    handleCloseSheet: () => setSheet(null),
    handleBookingSaved: () => navigation.setParams({ tab: 'bookings' }),
  };
}
