import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { layout } from '@/lib/theme';

type Props = PropsWithChildren<{
  /** Stays put above the content. */
  header?: ReactNode;
  /** Stays put below the content, and above the keyboard. */
  footer?: ReactNode;
  /** With large text, `footer` would cover the content, so it follows it instead. Not for `hasOwnScroll`. */
  isFooterTall?: boolean;
  /** The content brings its own list, which takes `useContentStyle()`. */
  hasOwnScroll?: boolean;
}>;

/** Owns the safe areas, the keyboard and the centred column of a wide window. */
export function Screen({ header, footer, isFooterTall, hasOwnScroll, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const { top, bottom, left, right } = useScreenEdges();
  const contentStyle = useContentStyle();
  const isFooterInline = isFooterTall && isLargeText;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        role="main"
        className="flex-1 bg-background"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {header && <Column className="z-10 gap-3 pb-2">{header}</Column>}
        {hasOwnScroll ? (
          children
        ) : (
          // Focusable, so that a keyboard can scroll a screen that has no controls.
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
            {isFooterInline && <View className="mt-auto gap-2">{footer}</View>}
          </ScrollView>
        )}
        {footer && !isFooterInline && (
          <View style={{ paddingBottom: bottom }}>
            <Column className="gap-2 pt-2">{footer}</Column>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

type ColumnProps = PropsWithChildren<{ className?: string }>;

export function Column({ className = '', children }: ColumnProps): ReactNode {
  return <View className={`w-full max-w-column self-center px-4 ${className}`}>{children}</View>;
}

/** Puts scrolling content in the column, clear of the home bar and the floating tab bar. */
export function useContentStyle(): ViewStyle {
  const { bottom } = useScreenEdges();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: layout.columnWidth,
    alignSelf: 'center',
    gap: layout.gap,
    paddingTop: 4,
    paddingHorizontal: layout.margin,
    paddingBottom: bottom + (isInTabs ? layout.tabBarHeight + layout.margin : 0),
  };
}
