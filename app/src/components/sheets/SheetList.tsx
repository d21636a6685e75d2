import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GroupedRow } from '@/components/views/RowGroup';
import { useScreenEdges } from '@/hooks/useScreenEdges';

type Props<Item> = {
  items: Item[];
  header?: ReactNode;
  footer?: ReactNode;
  renderRow: (item: Item) => ReactNode;
};

/** The virtualised card of rows in a tall sheet. */
export function SheetList<Item extends { id: string }>({
  items,
  header,
  footer,
  renderRow,
}: Props<Item>): ReactNode {
  const { bottom } = useScreenEdges();
  return (
    <BottomSheetFlatList<Item>
      data={items}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom }}
      ListHeaderComponent={<View className="gap-3 pb-2">{header}</View>}
      ListFooterComponent={footer ? <View className="gap-2 pt-2">{footer}</View> : null}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} count={items.length}>
          {renderRow(item)}
        </GroupedRow>
      )}
    />
  );
}
