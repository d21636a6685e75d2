import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useScreenEdges } from '@/hooks/useScreenEdges';
import { layout } from '@/lib/theme';

import { RoundButton } from './RoundButton';
import type { Action } from './Tappable';

type Props = Action & { icon: LucideIcon };

/** A screen's main action, over the bottom corner of the column. */
export function FloatingAction(props: Props): ReactNode {
  const { bottom, left, right } = useScreenEdges();
  const { width } = useWindowDimensions();
  const besideColumn = Math.max(0, (width - left - right - layout.columnWidth) / 2);
  return (
    <View className="absolute" style={{ bottom, right: besideColumn + layout.margin }}>
      <RoundButton {...props} isPrimary isLarge />
    </View>
  );
}
