import {
  hasAssumedAges,
  MAX_ROOMS,
  parseAges,
  type StayQuery,
  stayQuerySchema,
  toStayCriteria,
} from '@daymark/core/hotels/criteria';
import { MAX_CHILDREN, MAX_NIGHTS } from '@daymark/core/trips/limits';
import Calendar from 'lucide-react-native/icons/calendar';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/buttons/Button';
import { Form } from '@/components/form/Form';
import { listPartyFields, type PartyValues } from '@/components/form/partyFields';
import { Sheet } from '@/components/sheets/Sheet';
import { usePhoneDate } from '@/hooks/useNow';
import { type DateRange, getBookableRange } from '@/lib/calendar';
import { hotelWords } from '@/words/hotels';

const words = hotelWords.criteria;

type CriteriaValues = PartyValues & { dates: DateRange | null; roomCount: number };

type Props = { query: StayQuery; onChange: (query: StayQuery) => void; onClose: () => void };

export function CriteriaSheet({ query, onChange, onClose }: Props): ReactNode {
  const today = usePhoneDate();
  const { control, getValues, setError, clearErrors } = useForm({
    defaultValues: toFormValues(query),
  });
  const childCount = useWatch({ control, name: 'children' });

  function handleConfirm(): void {
    const { data, error } = stayQuerySchema.safeParse(toQueryInput(getValues()));
    clearErrors();
    for (const { path, message } of error?.issues ?? [])
      setError(path[0] === 'rooms' ? 'roomCount' : 'dates', { message });
    if (!data) return;
    onChange(data);
    onClose();
  }

  return (
    <Sheet
      title={words.title}
      subtitle={hasAssumedAges(query) ? words.agesNeeded : undefined}
      onClose={onClose}
    >
      <Form<CriteriaValues>
        control={control}
        groups={[
          [
            {
              kind: 'dateRange',
              name: 'dates',
              label: words.dates,
              icon: Calendar,
              bounds: getBookableRange(today),
              maxNights: MAX_NIGHTS,
            },
          ],
          listPartyFields(childCount),
          [
            {
              kind: 'stepper',
              name: 'roomCount',
              label: words.rooms,
              icon: DoorOpen,
              min: 1,
              max: MAX_ROOMS,
            },
          ],
        ]}
      />
      <Button label={words.confirm} onPress={handleConfirm} />
    </Sheet>
  );
}

function toFormValues(query: StayQuery): CriteriaValues {
  const { checkIn, checkOut, adults, childAges, roomCount } = toStayCriteria(query);
  const givenAges = parseAges(query.ages);
  return {
    dates: { first: checkIn, last: checkOut },
    adults,
    children: childAges.length,
    childAges: Array.from({ length: MAX_CHILDREN }, (_, index) => givenAges[index] ?? null),
    roomCount,
  };
}

function toQueryInput({
  dates,
  adults,
  children,
  childAges,
  roomCount,
}: CriteriaValues): Partial<StayQuery> {
  const givenAges = childAges.slice(0, children).filter((age) => age !== null);
  return {
    in: dates?.first,
    out: dates?.last,
    adults,
    children,
    ages: givenAges.join(','),
    rooms: roomCount,
  };
}
