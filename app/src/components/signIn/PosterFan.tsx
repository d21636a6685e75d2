import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findPosterFile } from '@/lib/posterFiles';
import { shadows } from '@/lib/theme';

/** The last is drawn on top. */
const CARDS = [
  { poster: 'kyoto', side: -1 },
  { poster: 'lisbon', side: 1 },
  { poster: 'paris', side: 0 },
];

/** The fan takes what height the form beneath it leaves, within these bounds. */
const FORM_HEIGHT = 600;
const HEIGHTS = { least: 84, most: 164 };
const ASPECT = 0.8;
const TILT_DEGREES = 9;

export function PosterFan(): ReactNode {
  const window = useWindowDimensions();
  const height = Math.min(HEIGHTS.most, Math.max(HEIGHTS.least, window.height - FORM_HEIGHT));
  const width = height * ASPECT;
  return (
    <View aria-hidden style={{ width, height }}>
      {CARDS.map(({ poster, side }) => (
        <View
          key={poster}
          className="absolute inset-0 overflow-hidden rounded-card border-[3px] border-raised bg-fill"
          style={[
            shadows.floating,
            {
              transform: [
                { translateX: side * width * 0.68 },
                { rotate: `${side * TILT_DEGREES}deg` },
                { scale: side ? 0.86 : 1 },
              ],
            },
          ]}
        >
          <Image
            source={findPosterFile(poster)}
            alt=""
            accessibilityLabel=""
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        </View>
      ))}
    </View>
  );
}
