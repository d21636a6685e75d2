import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { viewedTicketAtom } from '@/atoms/ticketViewer';
import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { spoken } from '@/words/grammar';
import { ticketWords } from '@/words/tickets';

import { TicketPreview } from './TicketPreview';
import { useTickets } from './useTickets';

type Props = { bookingId: string };

/** A button for a booking's row that opens its tickets. Renders nothing if there are none. */
export function TicketThumbnails({ bookingId }: Props): ReactNode {
  const tickets = useTickets(bookingId);
  const viewTicket = useSetAtom(viewedTicketAtom);
  const [first] = tickets;
  if (!first) return null;

  const hasSeveral = tickets.length > 1;
  return (
    <Tappable
      label={spoken(
        ticketWords.open(first.name),
        hasSeveral && ticketWords.position(0, tickets.length),
      )}
      onPress={() => viewTicket({ bookingId, index: 0 })}
    >
      <TicketPreview ticket={first} />
      {hasSeveral && (
        <View className="absolute -right-1 -top-1 min-w-[18px] items-center rounded-full bg-accent px-1 py-px">
          <Text variant="small" tone="onAccent">
            {tickets.length}
          </Text>
        </View>
      )}
    </Tappable>
  );
}
