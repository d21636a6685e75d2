import { MAX_STOPS } from '@daymark/core/trips/limits';
import { joinWithAnd } from '@daymark/core/wording/grammar';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { FieldError } from '@/components/form/FieldError';
import { Poster } from '@/components/views/Poster';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { changeStopNights, getMaxStopNights } from '@/lib/draftStops';
import { getStopDateRange } from '@/lib/stops';
import { getFixedDates, getPlaces, getStops, getTotalNights } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';

import { DraftFieldError } from './DraftFieldError';
import { StopRow } from './StopRow';
import { StopSheet } from './StopSheet';
import type { BuilderSectionProps } from './types';

type Props = BuilderSectionProps & { onAddStop: () => void };

export function StopList({ control, draft, onChange, onAddStop }: Props): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const words = builderWords.stops;
  const stops = getStops(draft);
  const totalNights = getTotalNights(draft);
  const hasEnoughNights = totalNights >= stops.length;
  const startDate = hasEnoughNights ? getFixedDates(draft)?.first : undefined;

  return (
    <>
      <Poster
        place={stops[0]?.place}
        title={joinWithAnd(getPlaces(draft).map(({ name }) => name))}
        subtitle={words.summary(stops.length, totalNights)}
        className="min-h-[132px]"
      />
      <RowGroup>
        {stops.map((stop, index) => (
          <StopRow
            key={index}
            stop={stop}
            stopNumber={index + 1}
            stopCount={stops.length}
            dates={startDate ? getStopDateRange(stops, index, startDate) : undefined}
            maxNights={getMaxStopNights(draft, index)}
            onOpen={() => setOpenIndex(index)}
            onChangeNights={(nights) =>
              onChange(changeStopNights(draft, index, nights - stop.nights))
            }
          />
        ))}
        {stops.length < MAX_STOPS && <LinkRow label={words.add} icon={Plus} onPress={onAddStop} />}
      </RowGroup>
      {hasEnoughNights ? (
        <DraftFieldError control={control} name="laterStops" />
      ) : (
        <FieldError message={words.tooFewNights(stops.length)} />
      )}
      {openIndex !== null && (
        <StopSheet
          draft={draft}
          index={openIndex}
          onChange={onChange}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
