import type { Hours } from '@daymark/core/places/hours';
import type { CalendarDate } from '@daymark/core/time/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isWithin, weekAround } from '@/lib/calendar';
import { describeWeek } from '@/lib/openingHours';
import { venueWords } from '@/words/venue';

/** Opening hours are written from Monday everywhere, which keeps the weekend together. */
const MONDAY = 1;

type Props = { hours: Hours; date: CalendarDate };

export function HoursCard({ hours, date }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" role="heading" aria-level={3}>
          {venueWords.usualHours}
        </Text>
        <Text variant="small" tone="secondary">
          {venueWords.weekOf(format.date(date))}
        </Text>
      </View>
      {describeWeek(hours, weekAround(date, MONDAY), format).map((line) => {
        const tone = isWithin(date, line.dates) ? 'accent' : 'secondary';
        return (
          <View key={line.days} accessible className={isLargeText ? '' : 'flex-row gap-3'}>
            <Text variant="subtitle" tone={tone}>
              {line.days}
            </Text>
            <Text variant="subtitle" tone={tone} className={isLargeText ? '' : 'flex-1 text-right'}>
              {line.hours}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
