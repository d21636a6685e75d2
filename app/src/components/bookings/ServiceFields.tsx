import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { RowGroup } from '@/components/views/RowGroup';
import type { LegValues } from '@/lib/bookingForm';
import { updateLeg } from '@/lib/bookingFormValues';
import { bookingFormWords } from '@/words/bookings';

import { ReviewedField } from './ReviewedField';
import { useAirlineName } from './useAirlineName';

type Props = {
  leg: LegValues;
  errors: FieldErrors<Pick<LegValues, 'number' | 'carrier' | 'reference'>> | undefined;
  onChange: (leg: LegValues) => void;
};

/** A leg's number, carrier and reference. */
export function ServiceFields({ leg, errors, onChange }: Props): ReactNode {
  const words = bookingFormWords;
  const airlineName = useAirlineName(leg.type === 'flight' ? leg.number : '');
  const previousAirlineName = useRef('');

  // A carrier that the user typed is never overwritten.
  const fillCarrier = useEffectEvent((carrier: string) => {
    if (leg.carrier === '' || leg.carrier === previousAirlineName.current) {
      onChange(updateLeg(leg, { carrier }));
    }
    previousAirlineName.current = carrier;
  });
  useEffect(() => {
    if (airlineName) fillCarrier(airlineName);
  }, [airlineName]);

  return (
    <RowGroup>
      <ReviewedField error={errors?.number} isDoubtful={leg.doubtfulFields.includes('number')}>
        <TextField
          {...words.number[leg.type]}
          autoCapitalize="characters"
          autoCorrect={false}
          value={leg.number}
          onChange={(number) => onChange(updateLeg(leg, { number }))}
        />
      </ReviewedField>
      <ReviewedField error={errors?.carrier} isDoubtful={leg.doubtfulFields.includes('carrier')}>
        <TextField
          label={words.carrier[leg.type]}
          placeholder={words.optional}
          autoCapitalize="words"
          value={leg.carrier}
          onChange={(carrier) => onChange(updateLeg(leg, { carrier }))}
        />
      </ReviewedField>
      <ReviewedField
        error={errors?.reference}
        isDoubtful={leg.doubtfulFields.includes('reference')}
      >
        <TextField
          label={words.reference}
          placeholder={words.optional}
          autoCapitalize="characters"
          autoCorrect={false}
          value={leg.reference}
          onChange={(reference) => onChange(updateLeg(leg, { reference }))}
        />
      </ReviewedField>
    </RowGroup>
  );
}
