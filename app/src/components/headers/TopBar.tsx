import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/buttons/BackButton';
import { Text } from '@/components/text/Text';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme';

type Props = PropsWithChildren<{ title?: string; subtitle?: string; isClose?: boolean }>;

/** Back, a centred title, and its children at the end. */
export function TopBar({ title, subtitle, isClose, children }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <BackButton isClose={isClose} />
      {/* Centres the title against a second button, when there is space to spare. */}
      {Children.toArray(children).length > 1 && <View className="-ml-2 max-w-[52px] grow-[1000]" />}
      <View className="shrink grow">
        {!!title && (
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="text-center"
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="small"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className={`min-w-11 flex-row justify-end gap-2 ${title ? '' : 'shrink'}`}>
        {children}
      </View>
    </View>
  );
}
