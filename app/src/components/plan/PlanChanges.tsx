import type { Plan } from '@daymark/core/plan/day';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Clock from 'lucide-react-native/icons/clock';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { Text } from '@/components/text/Text';
import type { Emblem } from '@/components/views/IconBadge';
import { useFormat } from '@/hooks/useFormat';
import {
  type BookingChange,
  changedDaysOf,
  type ChangeKind,
  collapseRetimedRows,
  isLeaving,
  type ItemChange,
} from '@/lib/changeRows';
import { changeWords } from '@/words/changes';

import { TimedRow } from './TimedRow';

const DAYS_SHOWN_AT_FIRST = 4;

const EMBLEMS: Record<ChangeKind, Emblem> = {
  removed: { icon: Minus, tone: 'danger' },
  'moved-away': { icon: ArrowRight, tone: 'travel' },
  added: { icon: Plus, tone: 'rest' },
  'moved-here': { icon: CornerDownRight, tone: 'travel' },
  retimed: { icon: Clock, tone: 'accent' },
  reworded: { icon: Pencil, tone: 'accent' },
};

type Props = {
  /** Names the days. It may be from before the change or after it. */
  plan: Plan;
  change: ItemChange;
  bookings: BookingChange;
  /** Sits beside the first day's name. */
  badge?: ReactNode;
};

/** A change to the plan, day by day. It goes inside a card. */
export function PlanChanges({ plan, change, bookings, badge }: Props): ReactNode {
  const format = useFormat();
  const allDays = changedDaysOf(plan, change, bookings, format);
  const [showsRetimed, setShowsRetimed] = useState(false);
  const { days, hiddenCount } = showsRetimed
    ? { days: allDays, hiddenCount: 0 }
    : collapseRetimedRows(allDays);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? days : days.slice(0, DAYS_SHOWN_AT_FIRST);

  return (
    <View className="gap-4">
      {shown.map(({ id, title, rows }, index) => (
        <View key={id} className="gap-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {index === 0 && badge}
          </View>
          {rows.map((row) => (
            <TimedRow
              key={row.item.id}
              time={row.time}
              emblem={EMBLEMS[row.kind]}
              title={row.item.title}
              detail={row.detail}
              isStruckOut={isLeaving(row)}
            />
          ))}
        </View>
      ))}
      {shown.length < days.length && (
        <TextButton
          label={changeWords.moreDays(days.length - shown.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
      {hiddenCount > 0 && (
        <TextButton
          label={changeWords.showRetimed(hiddenCount)}
          onPress={() => setShowsRetimed(true)}
        />
      )}
    </View>
  );
}
