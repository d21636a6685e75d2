import { useSetAtom } from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { ActivityIndicator, Linking, View } from 'react-native';

import { viewedTicketAtom } from '@/atoms/ticketViewer';
import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { Notice } from '@/components/views/Notice';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { ticketWords } from '@/words/tickets';

import { TicketRow } from './TicketRow';
import { useTicketEditor } from './useTicketEditor';
import { useTickets } from './useTickets';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'photos', icon: ImageIcon },
  { source: 'documents', icon: FileText },
] as const;

type Props = {
  /** The id of a transport booking or a stay. It need not be saved yet. */
  bookingId: string;
};

/** Lists, adds and removes a booking's tickets. Changes take effect immediately, also offline. */
export function TicketField({ bookingId }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const tickets = useTickets(bookingId);
  const editor = useTicketEditor(bookingId);
  const viewTicket = useSetAtom(viewedTicketAtom);

  return (
    <View className="gap-3">
      <RowGroup>
        <Row
          label={ticketWords.heading}
          detail={ticketWords.hint}
          icon={TicketIcon}
          accessory={editor.isSaving && <ActivityIndicator aria-label={ticketWords.adding} />}
        />
        {tickets.map((ticket, index) => (
          <TicketRow
            key={ticket.id}
            ticket={ticket}
            onOpen={() => viewTicket({ bookingId, index })}
            onRemove={() => editor.handleRemove(ticket)}
          />
        ))}
        <View className={`gap-2 p-2.5 ${isLargeText ? '' : 'flex-row'}`}>
          {SOURCES.map(({ source, icon }) => (
            <Tappable
              key={source}
              label={ticketWords.sources[source]}
              disabled={editor.isSaving}
              className={`items-center gap-1 rounded-xl bg-accent/10 px-1 py-2.5 ${isLargeText ? '' : 'flex-1'}`}
              onPress={() => void editor.handleAdd(source)}
            >
              <Icon icon={icon} tone="accent" />
              <Text variant="small" tone="accent" className="text-center">
                {ticketWords.sources[source]}
              </Text>
            </Tappable>
          ))}
        </View>
      </RowGroup>
      {editor.isPermissionDenied && (
        <Notice
          isError
          message={ticketWords.allowAccess}
          action={{ label: ticketWords.openSettings, onPress: () => void Linking.openSettings() }}
        />
      )}
      {editor.errorMessages.map((message) => (
        <Notice key={message} isError message={message} />
      ))}
    </View>
  );
}
