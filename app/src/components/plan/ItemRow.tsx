import type { LucideIcon } from 'lucide-react-native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/text/Text';
import { TimeText } from '@/components/text/TimeText';
import { Icon } from '@/components/views/Icon';
import { IconBadge } from '@/components/views/IconBadge';
import { LineIcon } from '@/components/views/LineIcon';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MODE_ICONS } from '@/lib/emblems';
import { describeLeg, type PlanRow } from '@/lib/planRows';
import type { Tone } from '@/lib/theme';
import { spoken } from '@/words/grammar';
import { planWords } from '@/words/plan';

import { DottedLine } from './DottedLine';
import { useTimeColumnWidth } from './useTimeColumnWidth';

type Props = {
  row: PlanRow;
  hasEnded: boolean;
  isLast: boolean;
  onLayout: (height: number) => void;
  onPressIn: () => void;
  onPress: () => void;
};

export function ItemRow({ row, hasEnded, isLast, onLayout, onPressIn, onPress }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const { item, time, emblem, detail, warnings, isPicked, onward } = row;
  const format = useFormat();
  const timeWidth = useTimeColumnWidth();
  const timeText = <TimeText time={time} tone={hasEnded ? 'secondary' : 'accent'} />;

  return (
    <Pressable
      role="button"
      aria-label={spoken(
        item.title,
        format.time(time),
        detail,
        ...warnings,
        item.notes,
        isPicked && planWords.picked,
        onward && planWords.onward(describeLeg(onward)),
      )}
      testID="plan-item"
      className="flex-row gap-2 rounded-2xl bg-card px-3.5 pt-1 active:bg-fill"
      onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout.height)}
      onPressIn={onPressIn}
      onPress={onPress}
    >
      {!isLargeText && (
        <View className="pt-2.5" style={{ width: timeWidth }}>
          {timeText}
        </View>
      )}
      <View className="items-center gap-1 pt-1">
        <View className={hasEnded ? 'opacity-50' : 'opacity-100'}>
          <IconBadge {...emblem} />
        </View>
        {!isLast && <DottedLine />}
      </View>
      <View className="min-h-12 flex-1 pb-2.5 pl-0.5">
        <View className="min-h-10 justify-center">
          {isLargeText && timeText}
          <Text variant="rowTitle" tone={hasEnded ? 'secondary' : 'label'} numberOfLines={3}>
            {item.title}
          </Text>
          {!!detail && (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
        {!!item.notes && <Aside icon={NotebookPen} tone="label" text={item.notes} />}
        {warnings.map((warning, index) => (
          <Aside key={index} icon={TriangleAlert} tone="danger" text={warning} />
        ))}
        {onward && (
          <Aside icon={MODE_ICONS[onward.mode]} tone="secondary" text={describeLeg(onward)} />
        )}
      </View>
      {isPicked && (
        <View className="pt-3">
          <Icon icon={Star} tone="sun" size={16} />
        </View>
      )}
    </Pressable>
  );
}

type AsideProps = { icon: LucideIcon; tone: Tone; text: string };

function Aside({ icon, tone, text }: AsideProps): ReactNode {
  return (
    <View className="flex-row gap-1.5 pt-2">
      <LineIcon textVariant="caption" icon={icon} tone={tone} size={13} />
      <Text variant="caption" tone={tone} numberOfLines={3} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
