import type { ChatMessage } from '@daymark/core/chat/message';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';

import { useContentStyle } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { layout } from '@/lib/theme';
import { assistantWords } from '@/words/assistant';

import type { Chat } from './chat';
import { Message } from './Message';
import { UnsentMessage } from './UnsentMessage';
import type { Sender } from './useSendMessage';

const EARLIER_HEIGHTS = [layout.rowHeight];
const SCREENS_DRAWN = 7;

type Props = {
  chat: Chat;
  messages: ChatMessage[];
  sender: Sender;
  isLoadingEarlier: boolean;
  onReachEarliest: () => void;
};

/** The list is upside down, so it opens at the latest message and earlier ones load without a jump. */
export function MessageList({
  chat,
  messages,
  sender,
  isLoadingEarlier,
  onReachEarliest,
}: Props): ReactNode {
  const contentStyle = useContentStyle();
  const list = useRef<FlatList<ChatMessage>>(null);
  const listHeight = useRef(0);
  const latestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const revealed = useRef(latestFirst[0]?.position ?? 0);

  useEffect(() => {
    if (sender.isSending) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sender.isSending]);

  /** A new reply that is taller than the list is shown from its first line. */
  function handleLayout({ position }: ChatMessage, { nativeEvent }: LayoutChangeEvent): void {
    if (position <= revealed.current || position !== latestFirst[0]?.position) return;
    revealed.current = position;
    const offset = nativeEvent.layout.height + layout.gap - listHeight.current;
    list.current?.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }

  return (
    <View
      role="log"
      aria-label={assistantWords.history}
      className="flex-1"
      onLayout={({ nativeEvent }) => (listHeight.current = nativeEvent.layout.height)}
    >
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={latestFirst}
        keyExtractor={({ position }) => String(position)}
        windowSize={SCREENS_DRAWN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          ...contentStyle,
          justifyContent: 'flex-end',
          paddingBottom: contentStyle.paddingTop,
        }}
        ListHeaderComponent={sender.unsent && <UnsentMessage sender={sender} />}
        ListFooterComponent={isLoadingEarlier ? <Skeleton heights={EARLIER_HEIGHTS} /> : null}
        renderItem={({ item, index }) => (
          <View onLayout={(event) => handleLayout(item, event)}>
            <Message chat={chat} message={item} isLatest={index === 0 && !sender.isSending} />
          </View>
        )}
        onEndReached={onReachEarliest}
      />
    </View>
  );
}
