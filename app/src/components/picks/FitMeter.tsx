import { pickLoad, type Travellers } from '@daymark/core/trips/capacity';
import { joinDetails } from '@daymark/core/wording/grammar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Meter, type MeterTone } from '@/components/views/Meter';
import { isSelected, type Selection } from '@/lib/selection';
import { pickWords } from '@/words/picks';

import type { PickerStop } from './pickerStops';
import { isClosedThroughout } from './tripHours';
import { usePickableSights } from './usePickableSights';

const EASY_LOAD = 0.7;
const PERCENT = 100;

type Props = {
  stop: PickerStop;
  travellers: Travellers;
  selection: Selection;
  /** The picks of the whole trip. The bar is this stop's alone. */
  count: number;
  isOnlyStop: boolean;
};

type Fit = { text: string; tone: MeterTone; share: number };

export function FitMeter({ stop, travellers, selection, count, isOnlyStop }: Props): ReactNode {
  const { data: sights = [] } = usePickableSights(stop.place);
  const picked = sights.filter(({ id }) => isSelected(selection, id));
  const open = picked.filter(({ hours }) => !isClosedThroughout(hours, stop.dates));
  const own = selection.ownSights.filter(
    ({ id, placeId }) => placeId === stop.place.id && isSelected(selection, id),
  );
  const local = open.filter(({ isDayTrip }) => !isDayTrip);
  const dayTripIds = new Set(open.filter(({ isDayTrip }) => isDayTrip).map(({ areaId }) => areaId));
  const requiredDays = pickLoad([...local, ...own], 1, travellers) + dayTripIds.size;
  const { text, tone, share } = describeFit(requiredDays, stop.nights);

  return (
    <Card className="gap-2">
      <View
        aria-live="polite"
        className="flex-row flex-wrap items-baseline justify-between gap-x-3"
      >
        <Text variant="heading">{pickWords.count(count)}</Text>
        <Text variant="caption" tone={tone === 'danger' ? tone : 'secondary'} className="shrink">
          {joinDetails(!isOnlyStop && stop.place.name, text)}
        </Text>
      </View>
      <Meter
        label={pickWords.fit.label}
        tone={tone}
        value={Math.round(share * PERCENT)}
        max={PERCENT}
      />
      {open.length < picked.length && (
        <Text variant="caption" tone="danger">
          {pickWords.fit.closed(picked.length - open.length)}
        </Text>
      )}
    </Card>
  );
}

function describeFit(requiredDays: number, nights: number | null): Fit {
  const words = pickWords.fit;
  const wholeDays = Math.ceil(requiredDays);
  if (nights === null) {
    return {
      text: words.undated(wholeDays),
      tone: 'accent',
      share: requiredDays / Math.max(1, wholeDays),
    };
  }
  const days = Math.max(1, nights);
  const share = requiredDays / days;
  if (share > 1) return { text: words.over(wholeDays - nights), tone: 'danger', share: 1 };
  if (share > EASY_LOAD) return { text: words.nearlyFull(days), tone: 'meal', share };
  return { text: share === 0 ? words.empty(days) : words.easy(days), tone: 'rest', share };
}
