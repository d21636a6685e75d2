import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spoken } from '@/words/grammar';

import { type Emblem, IconBadge } from './IconBadge';

type Props = PropsWithChildren<{
  title: string;
  detail: string;
  /** A third line. */
  note?: { text: string; tone: 'secondary' | 'danger' };
  emblem: Emblem;
  onPress: () => void;
}>;

/** A place or sight in a list. Its children sit at the end, and may be buttons of their own. */
export function ResultRow({ title, detail, note, emblem, onPress, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center pr-2">
      <Tappable
        label={spoken(title, detail, note?.text)}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-3.5 pr-1"
        onPress={onPress}
      >
        {!isLargeText && <IconBadge {...emblem} shape="tile" />}
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
          {note && (
            <Text variant="caption" tone={note.tone}>
              {note.text}
            </Text>
          )}
        </View>
      </Tappable>
      {children}
    </View>
  );
}
