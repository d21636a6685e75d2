import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/views/Icon';
import type { Ticket } from '@/services/attachments/ticket';

import { useTicketUri } from './useTickets';

type Props = { ticket: Ticket };

export function TicketPreview({ ticket }: Props): ReactNode {
  const { data: uri } = useTicketUri(ticket);
  return (
    <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-[10px] border border-separator bg-fill">
      {uri && ticket.mime !== 'application/pdf' ? (
        <Image
          source={{ uri }}
          alt=""
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={ticket.isOnDevice ? FileText : CloudDownload} tone="secondary" />
      )}
    </View>
  );
}
