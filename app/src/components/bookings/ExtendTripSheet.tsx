import type { TripDates } from '@daymark/core/bookings/dates';
import { tripDatesSchema } from '@daymark/core/bookings/tripChange';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { useFormat } from '@/hooks/useFormat';
import { tripChangeWords } from '@/words/bookings';

const words = tripChangeWords.extend;

type Props = {
  currentDates: TripDates;
  extendedDates: TripDates;
  onAnswer: (shouldExtend: boolean) => void;
  onClose: () => void;
};

export function ExtendTripSheet({
  currentDates,
  extendedDates,
  onAnswer,
  onClose,
}: Props): ReactNode {
  const format = useFormat();
  const formatDates = ({ startDate, endDate }: TripDates): string =>
    format.dateRange(startDate, endDate);
  const errorMessage = tripDatesSchema.safeParse(extendedDates).error?.issues[0]?.message;

  return (
    <Sheet title={errorMessage ? words.tooLongTitle : words.title} onClose={onClose}>
      <Card>
        <Text>
          {errorMessage
            ? words.tooLong(formatDates(currentDates), errorMessage)
            : words.message(formatDates(currentDates), formatDates(extendedDates))}
        </Text>
      </Card>
      {errorMessage ? (
        <Button label={words.checkDates} onPress={onClose} />
      ) : (
        <Button label={words.accept} onPress={() => onAnswer(true)} />
      )}
      <Button label={words.decline} look="secondary" onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
