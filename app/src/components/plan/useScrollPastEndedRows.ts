import type { PlanItem } from '@daymark/core/plan/item';
import { useRef } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Scrolls past the rows that have ended, once, when all rows have reported their height. Returns the layout handler. */
export function useScrollPastEndedRows(
  scroller: AnimatedRef<Animated.ScrollView>,
  items: PlanItem[],
  hasEnded: (item: PlanItem) => boolean,
): (item: PlanItem, height: number) => void {
  // The sortable grid positions its rows itself, so offsets are summed from heights.
  const heights = useRef(new Map<string, number>());
  const hasScrolled = useRef(false);
  // With large text, the Next card is the first thing in the scroll view and must stay in sight.
  const isLargeText = useIsLargeText();

  return ({ id }, height) => {
    heights.current.set(id, height);
    if (hasScrolled.current || heights.current.size < items.length) return;
    hasScrolled.current = true;
    const y = items
      .filter(hasEnded)
      .reduce((offset, item) => offset + (heights.current.get(item.id) ?? 0), 0);
    if (y > 0 && !isLargeText) scroller.current?.scrollTo({ y, animated: false });
  };
}
