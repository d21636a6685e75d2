import type { ClockTime } from '@daymark/core/time/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { Form } from '@/components/form/Form';
import { Sheet } from '@/components/sheets/Sheet';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useFormat } from '@/hooks/useFormat';
import type { Formatter } from '@/lib/format';
import { type Option, optionsFrom } from '@/lib/options';
import { getPlaces } from '@/lib/tripDraft';
import { commonWords } from '@/words/common';
import { logisticsWords as words } from '@/words/preferences';

import { StayAreaField } from './StayAreaField';
import type { BuilderSectionProps } from './types';

type Props = BuilderSectionProps & { onClose: () => void };

/** The neighbourhood of each stay, and the approximate arrival and departure times. */
export function LogisticsSheet({ control, draft, onChange, onClose }: Props): ReactNode {
  const format = useFormat();
  const guidedPlaces = getPlaces(draft).filter(({ guide }) => guide);
  return (
    <Sheet
      title={words.title}
      subtitle={words.subtitle}
      confirm={{ label: commonWords.done, onPress: onClose }}
      onClose={onClose}
    >
      {guidedPlaces.length > 0 && <SectionHeading>{words.stayHeading}</SectionHeading>}
      {guidedPlaces.map((place) => (
        <StayAreaField
          key={place.id}
          place={place}
          stayAreas={draft.stayAreas}
          onChange={(stayAreas) => onChange({ stayAreas })}
        />
      ))}
      <SectionHeading>{words.timesHeading}</SectionHeading>
      <Form
        control={control}
        groups={[
          [
            {
              kind: 'choice',
              name: 'arrivalTime',
              label: words.arrival,
              icon: LogIn,
              options: listTimeOptions(words.arrivalTimes, format),
            },
            {
              kind: 'choice',
              name: 'departureTime',
              label: words.departure,
              icon: LogOut,
              options: listTimeOptions(words.departureTimes, format),
            },
          ],
        ]}
      />
    </Sheet>
  );
}

function listTimeOptions(
  labels: Record<ClockTime, string>,
  format: Formatter,
): Option<ClockTime | null>[] {
  return [
    { value: null, label: words.notSure },
    ...optionsFrom(labels).map((option) => ({
      ...option,
      detail: words.about(format.time(option.value)),
    })),
  ];
}
