import type { ChatMessage } from '@daymark/core/chat/message';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { ChatHotelCards } from '@/components/hotels/ChatHotelCards';
import { Text } from '@/components/text/Text';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { openLink } from '@/services/links';
import { assistantWords } from '@/words/assistant';

import { BookingProposal } from './BookingProposal';
import { Bubble } from './Bubble';
import type { Chat } from './chat';
import { Choices } from './Choices';
import { EditProposal } from './EditProposal';
import { PlaceCards } from './PlaceCards';

type Props = {
  chat: Chat;
  message: ChatMessage;
  /** Only the latest question can still be answered. */
  isLatest: boolean;
};

export function Message({ chat, message, isLatest }: Props): ReactNode {
  const { role, text, proposal, places, hotels, choices, links, opens } = message;
  if (role === 'user') return <Bubble text={text} />;
  return (
    <View testID={isLatest ? 'latest-reply' : 'reply'} className="gap-3">
      <Text selectable className="px-1">
        {text}
      </Text>
      {proposal?.kind === 'edit' && (
        <EditProposal chat={chat} message={message} proposal={proposal} />
      )}
      {proposal?.kind === 'booking' && (
        <BookingProposal chat={chat} message={message} proposal={proposal} />
      )}
      {!!places?.length && <PlaceCards chat={chat} cards={places} />}
      {hotels && <ChatHotelCards tripId={chat.trip.id} cards={hotels} />}
      {!!links?.length && (
        <RowGroup>
          {links.map(({ label, url }) => (
            <LinkRow key={url} label={label} icon={ExternalLink} onPress={() => openLink(url)} />
          ))}
        </RowGroup>
      )}
      {opens && (
        <Button
          isCompact
          label={assistantWords.opens[opens]}
          className="self-start"
          onPress={() => chat.onOpen(opens, message)}
        />
      )}
      {isLatest && !!choices?.length && <Choices choices={choices} onChoose={chat.onSend} />}
    </View>
  );
}
