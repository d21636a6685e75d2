import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { Notice } from '@/components/views/Notice';
import { Skeleton } from '@/components/views/Skeleton';
import { useFormat } from '@/hooks/useFormat';
import { describeError, isRefusal } from '@/services/api/problem';

import type { BuilderSectionProps } from './types';
import { useSuggestedDates } from './useSuggestedDates';

const CARD_HEIGHT = [61];

/** A preview only: after a temporary failure it is hidden, and the server still picks the dates. */
export function SuggestedDatesCard({ control, draft }: BuilderSectionProps): ReactNode {
  const format = useFormat();
  const { errors } = useFormState({ control });
  const { dates, isLoading, error } = useSuggestedDates(draft);
  if (isRefusal(error) && !errors.month) return <Notice isError message={describeError(error)} />;
  if (isLoading) return <Skeleton heights={CARD_HEIGHT} />;
  if (!dates) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-card bg-accent/15 px-3.5 py-2.5"
    >
      <Icon icon={CalendarCheck} tone="accent" />
      <View className="flex-1">
        <Text variant="heading">
          {`${format.dateWithWeekday(dates.startDate)} – ${format.dateWithWeekday(dates.endDate)}`}
        </Text>
        <Text variant="caption">{dates.reason}</Text>
      </View>
    </View>
  );
}
