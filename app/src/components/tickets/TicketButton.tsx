import { joinDetails } from '@daymark/core/wording/grammar';
import { useSetAtom } from 'jotai';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { viewedTicketAtom } from '@/atoms/ticketViewer';
import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { spoken } from '@/words/grammar';
import { ticketWords } from '@/words/tickets';

import { useTickets } from './useTickets';

type Props = { bookingId: string; className?: string };

/** The Next card's button that opens a booking's tickets. Renders nothing if there are none. */
export function TicketButton({ bookingId, className = '' }: Props): ReactNode {
  const tickets = useTickets(bookingId);
  const viewTicket = useSetAtom(viewedTicketAtom);
  if (tickets.length === 0) return null;

  const isSaved = tickets.every(({ isOnDevice }) => isOnDevice);
  const count = ticketWords.count(tickets.length);
  const status = ticketWords.status[isSaved ? 'saved' : 'downloadPending'].toLowerCase();
  return (
    <Tappable
      label={spoken(count, status)}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-full bg-onPoster/15 px-4 py-2 ${className}`}
      onPress={() => viewTicket({ bookingId, index: 0 })}
    >
      <Icon icon={isSaved ? QrCode : CloudDownload} tone="onPoster" size={16} />
      <Text variant="control" tone="onPoster" className="shrink">
        {joinDetails(count, status)}
      </Text>
    </Tappable>
  );
}
