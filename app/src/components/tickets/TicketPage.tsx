import { useAtomValue } from 'jotai';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import type { SwipeDirection } from 'react-native-zoom-toolkit';

import { tripLibraryAtom } from '@/atoms/trips';
import { EmptyState } from '@/components/views/EmptyState';
import type { Ticket } from '@/services/attachments/ticket';
import { commonWords } from '@/words/common';
import { ticketWords } from '@/words/tickets';

import { PdfPage } from './PdfPage';
import { useTicketUri } from './useTickets';
import { ZoomableImage } from './ZoomableImage';

type Props = { ticket: Ticket; onSwipe: (direction: SwipeDirection) => void };

export function TicketPage({ ticket, onSwipe }: Props): ReactNode {
  const library = useAtomValue(tripLibraryAtom);
  const { data: uri, isError: hasReadError } = useTicketUri(ticket);
  const [hasDecodeError, setHasDecodeError] = useState(false);

  if (!ticket.isOnDevice) {
    return (
      <EmptyState
        icon={CloudDownload}
        title={ticketWords.status.downloadPending}
        message={ticketWords.notOnDevice}
        action={{ label: commonWords.retry, onPress: () => void library?.tickets.sync() }}
      />
    );
  }
  if (hasReadError || hasDecodeError) {
    return <EmptyState {...ticketWords.damaged} isError icon={ImageOff} />;
  }
  if (!uri) return null;
  if (ticket.mime === 'application/pdf') return <PdfPage ticket={ticket} uri={uri} />;
  return (
    <ZoomableImage
      uri={uri}
      label={ticket.name}
      onSwipe={onSwipe}
      onError={() => setHasDecodeError(true)}
    />
  );
}
