import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { pasteWords } from '@/words/bookings';

type Props = { isVisible: boolean };

/** Marks a field that the confirmation parser was unsure of. */
export function DoubtNote({ isVisible }: Props): ReactNode {
  if (!isVisible) return null;
  return (
    <View className="flex-row items-center gap-1.5 px-3.5 pb-2.5">
      <Icon icon={TriangleAlert} tone="meal" size={14} />
      <Text variant="caption" tone="meal" className="flex-1">
        {pasteWords.doubtful}
      </Text>
    </View>
  );
}
