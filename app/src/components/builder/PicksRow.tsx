import { countPicks } from '@daymark/core/trips/picks';
import { type ReactNode, useState } from 'react';

import { PickerLinkRow } from '@/components/picks/PickerLinkRow';
import { PickerSheet } from '@/components/picks/PickerSheet';
import { listPickerStops, type TripTiming } from '@/components/picks/pickerStops';
import { getPicks, getStops, toTripRequest, type TripDraft } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';
import { commonWords } from '@/words/common';

import { DraftFieldError } from './DraftFieldError';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import type { BuilderSectionProps } from './types';

export function PicksRow({ control, draft, onChange }: BuilderSectionProps): ReactNode {
  const [sheet, setSheet] = useState<'destination' | 'picker' | null>(null);
  const handleClose = (): void => setSheet(null);

  return (
    <>
      <PickerLinkRow
        pickCount={countPicks(getPicks(draft))}
        onAllowed={() => setSheet(draft.place ? 'picker' : 'destination')}
      />
      <DraftFieldError control={control} name="selection" />
      {sheet === 'destination' && (
        <PlaceSearchSheet
          title={builderWords.whereTo}
          onChoose={(place) => {
            onChange({ place });
            setSheet('picker');
          }}
          onClose={handleClose}
        />
      )}
      {sheet === 'picker' && (
        <PickerSheet
          stops={listPickerStops(getStops(draft), getTiming(draft))}
          travellers={toTripRequest(draft)}
          selection={draft.selection}
          confirm={{ label: commonWords.done, onPress: handleClose }}
          onChange={(selection) => onChange({ selection })}
          onClose={handleClose}
        />
      )}
    </>
  );
}

function getTiming({ timing, dates, month }: TripDraft): TripTiming {
  return timing === 'dates' ? { startDate: dates?.first ?? null } : { month };
}
