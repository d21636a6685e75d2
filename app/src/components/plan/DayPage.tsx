import type { Day } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import { hasEndedToday } from '@daymark/core/trips/timeline';
import type { TripDetail } from '@daymark/core/trips/trip';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Footnote } from '@/components/text/Footnote';
import { Text } from '@/components/text/Text';
import { useContentStyle } from '@/components/views/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PlanEditor } from '@/hooks/usePlanEditor';
import { planRowsOf } from '@/lib/planRows';
import { planWords } from '@/words/plan';

import { DayHeader } from './DayHeader';
import { SortableRows } from './SortableRows';
import { useScrollPastEndedRows } from './useScrollPastEndedRows';

type Props = PropsWithChildren<{
  trip: TripDetail;
  day: Day;
  now: Date;
  onOpenItem: (item: PlanItem) => void;
  onReorder: PlanEditor['reorder'];
}>;

/** One day's scrolling card, under any notices given as children. */
export function DayPage({ trip, day, now, onOpenItem, onReorder, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const contentStyle = useContentStyle();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const rows = useMemo(() => planRowsOf(trip, day, format), [trip, day, format]);
  const hasEnded = (item: PlanItem): boolean => hasEndedToday(item, day, now);
  const handleRowLayout = useScrollPastEndedRows(scroller, day.items, hasEnded);

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={contentStyle}>
      {children}
      <View className="rounded-card bg-card pb-2 pt-3">
        <DayHeader trip={trip} day={day} now={now} />
        {rows.length > 0 ? (
          <SortableRows
            rows={rows}
            scroller={scroller}
            hasEnded={hasEnded}
            onRowLayout={handleRowLayout}
            onOpenItem={onOpenItem}
            onReorder={onReorder}
          />
        ) : (
          <Text tone="secondary" className="px-8 py-8 text-center">
            {planWords.emptyDay}
          </Text>
        )}
      </View>
      <View className={isLargeText ? 'pb-16' : 'min-h-14 justify-center px-12'}>
        {rows.length > 1 && <Footnote>{planWords.dragHint}</Footnote>}
      </View>
    </Animated.ScrollView>
  );
}
