import {
  Children,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { hasMouse } from '@/lib/pointer';
import { layout } from '@/lib/theme';

const CONTENT = { flexGrow: 1, paddingHorizontal: layout.margin };

type Props = PropsWithChildren<{
  /** The child to keep in view. */
  focusIndex?: number;
  role?: 'tablist' | 'radiogroup';
  label?: string;
  className?: string;
}>;

/** A row that scrolls sideways, out to the edges of the screen. */
export function Strip({
  focusIndex,
  role,
  label,
  className = 'gap-2',
  children,
}: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState<Record<number, number>>({});
  const centre = focusIndex === undefined ? undefined : centres[focusIndex];

  useEffect(() => {
    if (centre !== undefined && width > 0)
      scroller.current?.scrollTo({ x: Math.max(0, layout.margin + centre - width / 2) });
  }, [centre, width]);

  return (
    <View className="-mx-4" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={hasMouse()}
        contentContainerStyle={CONTENT}
      >
        <View role={role} aria-label={label} className={`grow flex-row ${className}`}>
          {Children.map(children, (child, index) => (
            <View
              onLayout={({ nativeEvent: { layout: box } }) =>
                setCentres((known) => ({ ...known, [index]: box.x + box.width / 2 }))
              }
            >
              {child}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
