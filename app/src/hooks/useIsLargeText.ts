import { useWindowDimensions } from 'react-native';

/** Android's 150% setting. The accessibility sizes of iOS are all above it. */
const MIN_LARGE_FONT_SCALE = 1.5;

/** True when the system's text is so large that columns of text must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
