import type { PosterPlace } from '@daymark/core/places/posterNames';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { posterFor } from '@/lib/posters';
import { gradients } from '@/lib/theme';

type Props = PropsWithChildren<{
  place: PosterPlace | undefined;
  title: string;
  subtitle?: string;
  isLarge?: boolean;
  /** For a poster so narrow that a long name would break mid-word. */
  isNarrow?: boolean;
  className: string;
}>;

/** A place's picture with its name. Children sit along the top. */
export function Poster({
  place,
  title,
  subtitle,
  isLarge,
  isNarrow,
  className,
  children,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const regularVariant = isNarrow ? 'heading' : 'title';
  return (
    <View className={`justify-between overflow-hidden rounded-poster bg-scrim ${className}`}>
      <Image
        source={posterFor(place)}
        alt=""
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row flex-wrap gap-1.5 p-3 pr-14">{children}</View>
      <LinearGradient colors={gradients.posterShade}>
        <View className="px-4 pb-3.5 pt-10">
          <Text
            variant={isLarge && !isLargeText ? 'display' : regularVariant}
            tone="onPoster"
            numberOfLines={2}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="subtitle" tone="onPoster">
              {subtitle}
            </Text>
          )}
        </View>
      </LinearGradient>
    </View>
  );
}
