import type { Sight } from '@daymark/core/places/venue';
import type { Travellers } from '@daymark/core/trips/capacity';
import { countPicks, type OwnSight } from '@daymark/core/trips/picks';
import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import type { Action } from '@/components/buttons/Tappable';
import { Sheet } from '@/components/sheets/Sheet';
import { VenueSheet } from '@/components/venues/VenueSheet';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import {
  exceedsPickLimits,
  isSelected,
  saveOwnSight,
  type Selection,
  setSelected,
  toPicks,
} from '@/lib/selection';
import { haptics } from '@/services/haptics';
import { showErrorToast } from '@/services/toasts';
import { pickWords } from '@/words/picks';

import { FitMeter } from './FitMeter';
import { OwnSightSheet } from './OwnSightSheet';
import type { PickerStop } from './pickerStops';
import { SightList } from './SightList';
import { StopTabs } from './StopTabs';

const DEFAULT_VISIT_MINUTES = 60;

type Props = PropsWithChildren<{
  stops: PickerStop[];
  travellers: Travellers;
  selection: Selection;
  confirm: Action;
  hasUnsavedInput?: boolean;
  onChange: (selection: Selection) => void;
  onClose: () => void;
}>;

/** Pick what to see. Its children sit just above the meter. */
export function PickerSheet({
  stops,
  travellers,
  selection,
  onChange,
  children,
  ...sheet
}: Props): ReactNode {
  const { bottom } = useScreenEdges();
  // On a small phone, the meter and the keyboard together would hide the search results.
  const isMeterHidden = useIsKeyboardVisible();
  const [chosenId, setChosenId] = useState<string>();
  const [opened, setOpened] = useState<Sight | OwnSight | null>(null);
  const stop = stops.find(({ place }) => place.id === chosenId) ?? stops[0];
  if (!stop) return null;

  const placeId = stop.place.id;
  const places = stops.map(({ place }) => place);

  function handleChange(next: Selection): void {
    if (exceedsPickLimits(toPicks(next, places))) return showErrorToast(pickWords.full);
    haptics.select();
    onChange(next);
  }

  function handleToggle(id: string): void {
    setOpened(null);
    handleChange(setSelected(selection, { id, placeId }, !isSelected(selection, id)));
  }

  function handleAddOwn(name: string): void {
    setOpened({ id: randomUUID(), name, minutes: DEFAULT_VISIT_MINUTES, placeId, areaId: null });
  }

  return (
    <>
      <Sheet {...sheet} isTall title={pickWords.title} subtitle={pickWords.subtitle}>
        {stops.length > 1 && <StopTabs places={places} value={placeId} onChange={setChosenId} />}
        <SightList
          key={placeId}
          stop={stop}
          selection={selection}
          onToggle={handleToggle}
          onOpen={setOpened}
          onAddOwn={handleAddOwn}
          onClear={() => handleChange({ ...selection, entries: [] })}
        />
        <View className="gap-2" style={{ paddingBottom: bottom }}>
          {children}
          {!isMeterHidden && (
            <FitMeter
              stop={stop}
              travellers={travellers}
              selection={selection}
              count={countPicks(toPicks(selection, places))}
              isOnlyStop={stops.length === 1}
            />
          )}
        </View>
      </Sheet>
      {opened && 'kind' in opened && (
        <VenueSheet venue={opened} date={stop.dates[0]} onClose={() => setOpened(null)}>
          <Button
            {...(isSelected(selection, opened.id)
              ? { label: pickWords.remove, look: 'secondary' }
              : { label: pickWords.add })}
            onPress={() => handleToggle(opened.id)}
          />
        </VenueSheet>
      )}
      {opened && !('kind' in opened) && (
        <OwnSightSheet
          sight={opened}
          onSave={(sight) => handleChange(saveOwnSight(selection, sight))}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
