import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonWords } from '@/words/common';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      className="pointer-events-none rounded-t-sheet border border-b-0 border-separator bg-sheet"
      style={style}
    />
  );
}

export function SheetGrip(): ReactNode {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-secondary/40" />
    </View>
  );
}

export function ClosingBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={commonWords.dismiss}
    />
  );
}

export function FixedBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}
