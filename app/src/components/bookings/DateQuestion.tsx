import type { DateReading } from '@daymark/core/bookings/parsedLeg';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { useFormat } from '@/hooks/useFormat';
import { pasteWords } from '@/words/bookings';

type Props = {
  readings: DateReading[];
  errorMessage: string | undefined;
  onSelect: (reading: DateReading) => void;
};

/** Asks which reading of an ambiguous date, such as 05/06/2027, is right. */
export function DateQuestion({ readings, errorMessage, onSelect }: Props): ReactNode {
  const format = useFormat();
  return (
    <Card className="gap-2 border border-meal">
      <View className="pb-1">
        <Text variant="heading">{pasteWords.whichDate}</Text>
        <Text variant="caption" tone={errorMessage ? 'danger' : 'secondary'} aria-live="polite">
          {errorMessage ?? pasteWords.whichDateDetail}
        </Text>
      </View>
      {readings.map((reading) => (
        <Button
          key={reading.date}
          label={format.fullDate(reading.date)}
          look="secondary"
          isCompact
          onPress={() => onSelect(reading)}
        />
      ))}
    </Card>
  );
}
