import { useAtomValue } from 'jotai';
import { useWindowDimensions } from 'react-native';

import { settingsAtom } from '@/atoms/settings';

const TIME_WIDTHS = { '12': 62, '24': 46 };

export function useTimeColumnWidth(): number {
  return TIME_WIDTHS[useAtomValue(settingsAtom).clock] * useWindowDimensions().fontScale;
}
