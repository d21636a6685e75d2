import { countPicks } from '@daymark/core/trips/picks';
import { useAtomValue } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { tierAtom } from '@/atoms/user';
import { PickerSheet } from '@/components/picks/PickerSheet';
import { listPickerStops, type TripTiming } from '@/components/picks/pickerStops';
import { LinkRow } from '@/components/views/Row';
import { usePlanGates } from '@/hooks/usePlanGates';
import { getPicks, getStops, toTripRequest, type TripDraft } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';
import { commonWords } from '@/words/common';
import { pickWords } from '@/words/picks';

import { DraftFieldError } from './DraftFieldError';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import type { BuilderSectionProps } from './types';

export function PicksRow({ control, draft, onChange }: BuilderSectionProps): ReactNode {
  const isPremium = useAtomValue(tierAtom) === 'premium';
  const { openPicksGate } = usePlanGates();
  const [sheet, setSheet] = useState<'destination' | 'picker' | null>(null);
  const handleClose = (): void => setSheet(null);
  const pickCount = countPicks(getPicks(draft));
  const emptyValue = isPremium ? builderWords.optional : builderWords.premium;

  async function handleOpen(): Promise<void> {
    if (await openPicksGate()) setSheet(draft.place ? 'picker' : 'destination');
  }

  return (
    <>
      <LinkRow
        label={pickWords.title}
        icon={MapPin}
        value={pickCount > 0 ? pickWords.count(pickCount) : emptyValue}
        isDefaultValue={pickCount === 0}
        onPress={() => void handleOpen()}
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
