import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { typography } from '@/lib/theme';

import { Icon } from './Icon';

type Props = ComponentProps<typeof Icon> & { textVariant: keyof typeof typography };

/** An icon that is centred on the first line of the adjacent text, at any font scale. */
export function LineIcon({ textVariant, ...iconProps }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className="justify-center"
      style={{ height: typography[textVariant].lineHeight * fontScale }}
    >
      <Icon {...iconProps} />
    </View>
  );
}
