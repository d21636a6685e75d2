import type { ChatMessage, Reply } from '@daymark/core/chat/message';
import type { TripDetail } from '@daymark/core/trips/trip';

export type Destination = NonNullable<Reply['opens']>;

/** What a message's cards and buttons are given. */
export type Chat = {
  trip: TripDetail;
  onSend: (text: string) => void;
  /** Repeats the request that a reply answered. */
  onAskAgain: (reply: ChatMessage) => void;
  onOpen: (destination: Destination, reply?: ChatMessage) => void;
};
