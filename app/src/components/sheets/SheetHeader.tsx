import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import type { Action } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme';
import { commonWords } from '@/words/common';

type Props = { title: string; subtitle?: string; confirm?: Action; onClose: () => void };

export function SheetHeader({ title, subtitle, confirm, onClose }: Props): ReactNode {
  return (
    <View className="flex-row items-start gap-3 pt-1.5">
      <RoundButton label={commonWords.close} icon={X} onPress={onClose} />
      <View className="min-h-11 flex-1 justify-center">
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="subtitle"
            tone="secondary"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {confirm && <RoundButton {...confirm} icon={Check} isPrimary />}
    </View>
  );
}
