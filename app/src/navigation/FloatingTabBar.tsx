import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Glass } from '@/components/views/Glass';
import { useColors } from '@/hooks/useColors';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { layout, MAX_BAR_FONT_SCALE } from '@/lib/theme';

const ICON_SIZE = 22;
const FADE_STYLE = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  pointerEvents: 'none',
} as const;

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { bottom } = useScreenEdges();
  return (
    <>
      {/* Fades the content that scrolls under the bar, which would otherwise merge with a white card. */}
      <LinearGradient
        colors={[`${colors.background}00`, `${colors.background}cc`, colors.background]}
        style={[FADE_STYLE, { height: bottom + layout.tabBarHeight + layout.margin }]}
      />
      <View role="navigation" className="absolute self-center" style={{ bottom }}>
        <Glass>
          <View role="tablist" className="flex-row p-1" style={{ height: layout.tabBarHeight }}>
            {state.routes.map(({ key, name }, index) => {
              const { title = name, tabBarIcon } = descriptors[key]?.options ?? {};
              const focused = index === state.index;
              const tone = focused ? 'accent' : 'secondary';
              return (
                <Tappable
                  key={key}
                  label={title}
                  role="tab"
                  aria-selected={focused}
                  className={`w-[92px] items-center justify-center gap-0.5 rounded-full ${focused ? 'bg-accent/[.13]' : 'bg-accent/0'}`}
                  onPress={() => {
                    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                    if (!focused) navigation.navigate(name);
                  }}
                >
                  {tabBarIcon?.({ focused, color: colors[tone], size: ICON_SIZE })}
                  <Text variant="small" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {title}
                  </Text>
                </Tappable>
              );
            })}
          </View>
        </Glass>
      </View>
    </>
  );
}
