import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Composer } from '@/components/assistant/Composer';
import { MessageList } from '@/components/assistant/MessageList';
import { Suggestions } from '@/components/assistant/Suggestions';
import { Welcome } from '@/components/assistant/Welcome';
import { TripBookingSheet } from '@/components/bookings/TripBookingSheet';
import { TripPicker } from '@/components/picks/TripPicker';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Column, useContentStyle } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { assistantWords } from '@/words/assistant';

import type { TripTabProps } from './TripTabs';
import { useAssistantTab } from './useAssistantTab';

const MESSAGE_HEIGHTS = [44, 160, 44];

export function AssistantTab({ trip }: TripTabProps): ReactNode {
  const { chat, history, sender, sheet, handleCloseSheet, handleBookingSaved } =
    useAssistantTab(trip);
  const contentStyle = useContentStyle();
  const { bottom } = useScreenEdges();
  const isOnline = useIsOnline();

  return (
    <>
      {history.messages.length > 0 || sender.unsent ? (
        <MessageList
          chat={chat}
          messages={history.messages}
          sender={sender}
          isLoadingEarlier={history.isLoadingEarlier}
          onReachEarliest={history.loadEarlier}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={{ ...contentStyle, paddingBottom: 0 }}>
          {history.isLoading ? (
            <Skeleton heights={MESSAGE_HEIGHTS} />
          ) : (
            <Welcome placeName={trip.placeName} />
          )}
        </ScrollView>
      )}
      <View style={{ paddingBottom: bottom }}>
        <Column className="gap-1.5 pt-1">
          <ConnectionNotice
            offlineAdvice={assistantWords.offlineAdvice}
            error={history.error}
            onRetry={history.retry}
          />
          {isOnline && <Suggestions chat={chat} />}
          <Composer tripId={trip.id} onSend={chat.onSend} />
        </Column>
      </View>
      {sheet?.kind === 'picker' && <TripPicker trip={trip} onClose={handleCloseSheet} />}
      {sheet?.kind === 'booking' && (
        <TripBookingSheet
          trip={trip}
          defaults={{}}
          onSaved={handleBookingSaved}
          onClose={handleCloseSheet}
        />
      )}
    </>
  );
}
