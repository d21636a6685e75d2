import { useColorScheme } from 'react-native';

import { type Palette, palettes } from '@/lib/theme';

/** For props that take no class name. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
