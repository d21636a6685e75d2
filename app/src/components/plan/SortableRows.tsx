import { isFixed, type PlanItem } from '@daymark/core/plan/item';
import { type ReactNode, useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import type { PlanEditor } from '@/hooks/usePlanEditor';
import type { PlanRow } from '@/lib/planRows';
import { hasMouse } from '@/lib/pointer';
import { motion } from '@/lib/theme';
import { haptics } from '@/services/haptics';

import { ItemRow } from './ItemRow';

/** A finger must rest first, or it means to scroll. A mouse never scrolls by dragging, so it may set off at once. */
const TOUCH_PICK_UP = { dragActivationDelay: 280, dragActivationFailOffset: 8 };
const MOUSE_PICK_UP = { dragActivationDelay: 120, dragActivationFailOffset: Infinity };

type Props = {
  rows: PlanRow[];
  scroller: AnimatedRef<Animated.ScrollView>;
  hasEnded: (item: PlanItem) => boolean;
  onRowLayout: (item: PlanItem, height: number) => void;
  onOpenItem: (item: PlanItem) => void;
  onReorder: PlanEditor['reorder'];
};

export function SortableRows({
  rows,
  scroller,
  hasEnded,
  onRowLayout,
  onOpenItem,
  onReorder,
}: Props): ReactNode {
  // Letting go after a drag also counts as a press.
  const wasDragged = useRef(false);
  // The grid keeps a dropped order until its data changes, so a refused move starts it afresh.
  const [refusals, setRefusals] = useState(0);

  function handleDrop({ key, fromIndex, toIndex }: SortableGridDragEndParams<PlanRow>): void {
    const row = rows.find(({ item }) => item.id === key);
    if (row && fromIndex !== toIndex && !onReorder(row.item, toIndex)) setRefusals(refusals + 1);
  }

  return (
    <Sortable.Grid
      key={refusals}
      {...(hasMouse() ? MOUSE_PICK_UP : TOUCH_PICK_UP)}
      data={rows}
      keyExtractor={({ item }) => item.id}
      scrollableRef={scroller}
      customHandle
      overDrag="vertical"
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      inactiveItemOpacity={0.6}
      activationAnimationDuration={motion.quickMs}
      itemEntering={null}
      itemExiting={null}
      renderItem={({ item: row }) => (
        <Sortable.Handle mode={isFixed(row.item) ? 'non-draggable' : 'draggable'}>
          <ItemRow
            row={row}
            hasEnded={hasEnded(row.item)}
            isLast={row === rows.at(-1)}
            onLayout={(height) => onRowLayout(row.item, height)}
            onPressIn={() => (wasDragged.current = false)}
            onPress={() => !wasDragged.current && onOpenItem(row.item)}
          />
        </Sortable.Handle>
      )}
      onDragStart={haptics.lift}
      onOrderChange={() => {
        wasDragged.current = true;
        haptics.select();
      }}
      onDragEnd={handleDrop}
      onActiveItemDropped={() => (wasDragged.current = false)}
    />
  );
}
