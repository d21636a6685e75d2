import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FilterChip } from '@/components/buttons/FilterChip';
import { Footnote } from '@/components/text/Footnote';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Column, useContentStyle } from '@/components/views/Screen';
import { Strip } from '@/components/views/Strip';
import { layout } from '@/lib/theme';

export type Section = { title: string; content: ReactNode };

type Props = { sections: Section[]; footnote: string };

/** A long page, under a strip of chips that jump to its sections. */
export function SectionedPage({ sections, footnote }: Props): ReactNode {
  const contentStyle = useContentStyle();
  const prefersStillness = useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  // A browser reports a view's new size but not its new place, so places are summed from these.
  const heights = useRef<number[]>([]);

  function handleJump(index: number): void {
    const y = heights.current.slice(0, index).reduce((sum, height) => sum + height + layout.gap, 0);
    scroller.current?.scrollTo({ y, animated: !prefersStillness });
  }

  return (
    <>
      <Column className="pb-1">
        <Strip>
          {sections.map(({ title }, index) => (
            <FilterChip
              key={title}
              role="button"
              label={title}
              isSelected={false}
              onPress={() => handleJump(index)}
            />
          ))}
        </Strip>
      </Column>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {sections.map(({ title, content }, index) => (
          <View
            key={title}
            className="gap-2"
            onLayout={({ nativeEvent }) => (heights.current[index] = nativeEvent.layout.height)}
          >
            <SectionHeading>{title}</SectionHeading>
            {content}
          </View>
        ))}
        <Footnote>{footnote}</Footnote>
      </ScrollView>
    </>
  );
}
