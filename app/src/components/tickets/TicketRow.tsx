import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import type { Ticket } from '@/services/attachments/ticket';
import { spoken } from '@/words/grammar';
import { ticketWords } from '@/words/tickets';

import { TicketPreview } from './TicketPreview';

type Props = { ticket: Ticket; onOpen: () => void; onRemove: () => void };

export function TicketRow({ ticket, onOpen, onRemove }: Props): ReactNode {
  const status = describeStatus(ticket);
  return (
    <View className="flex-row items-center pr-2">
      <Tappable
        label={spoken(ticketWords.open(ticket.name), status)}
        className="flex-1 flex-row items-center gap-2.5 py-2 pl-3.5"
        onPress={onOpen}
      >
        <TicketPreview ticket={ticket} />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
            {ticket.name}
          </Text>
          <Text variant="caption" tone={ticket.uploadError ? 'danger' : 'secondary'}>
            {status}
          </Text>
        </View>
      </Tappable>
      <SmallRoundButton label={ticketWords.remove(ticket.name)} icon={Trash} onPress={onRemove} />
    </View>
  );
}

function describeStatus({ isOnDevice, isUploaded, uploadError }: Ticket): string {
  const { status } = ticketWords;
  if (!isOnDevice) return status.downloadPending;
  if (uploadError) return status.uploadRefused(uploadError);
  return isUploaded ? status.saved : status.uploadPending;
}
