import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} index={index} count={rows.length}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

type GroupedRowProps = PropsWithChildren<{ index: number; count: number }>;

/** One row's share of that card, for virtualised lists. */
export function GroupedRow({ index, count, children }: GroupedRowProps): ReactNode {
  return (
    <View
      className={`overflow-hidden border-separator bg-card ${index === 0 ? 'rounded-t-card' : ''} ${index === count - 1 ? 'rounded-b-card' : ''}`}
      style={index > 0 && { borderTopWidth: StyleSheet.hairlineWidth }}
    >
      {children}
    </View>
  );
}
