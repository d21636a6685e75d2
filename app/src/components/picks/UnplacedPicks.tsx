import { everyItem } from '@daymark/core/plan/day';
import type { TripDetail } from '@daymark/core/trips/trip';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/buttons/ActionBar';
import { TextButton } from '@/components/buttons/TextButton';
import { Remark } from '@/components/text/Remark';
import { Text } from '@/components/text/Text';
import { ChangeDatesSheet } from '@/components/trips/ChangeDatesSheet';
import { Card } from '@/components/views/Card';
import { usePlanGates } from '@/hooks/usePlanGates';
import { pickWords } from '@/words/picks';

import { ExtraNightSheet } from './ExtraNightSheet';
import { TripPicker } from './TripPicker';

const COLLAPSED_ROW_COUNT = 2;

type Props = { trip: TripDetail };

/** Lists the picks that are not in the plan, each with its reason and remedy. */
export function UnplacedPicks({ trip }: Props): ReactNode {
  const { openPicksGate } = usePlanGates();
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheet, setSheet] = useState<'picker' | 'dates' | 'extra-night' | null>(null);
  const handleClose = (): void => setSheet(null);
  const words = pickWords.unplaced;

  // A local edit may have added a sight that the server still lists as unplaced.
  const plannedIds = new Set(everyItem(trip).map(({ sightId }) => sightId));
  const unplaced = trip.unplaced.filter(({ sightId }) => !plannedIds.has(sightId));
  if (unplaced.length === 0) return null;
  const visible = isExpanded ? unplaced : unplaced.slice(0, COLLAPSED_ROW_COUNT);
  const stopIndex = trip.stops.findIndex((_, index) =>
    unplaced.some(({ extendableStopIndex }) => extendableStopIndex === index),
  );
  const extendableStop = trip.stops[stopIndex];

  async function handleChangePicks(): Promise<void> {
    if (await openPicksGate()) setSheet('picker');
  }

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" role="heading" aria-level={2} className="shrink">
          {words.title(unplaced.length)}
        </Text>
        {unplaced.length > COLLAPSED_ROW_COUNT && (
          <View className="-my-2.5">
            <TextButton
              label={isExpanded ? words.showFewer : words.showAll}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        )}
      </View>
      {visible.map((pick) => (
        <Remark
          key={pick.sightId}
          icon={MapPinOff}
          label={pick.name}
          text={words.explanation(pick)}
        />
      ))}
      <View className="-m-3.5 -mt-2">
        <ActionBar
          actions={[
            ...(extendableStop
              ? [{ label: words.addNight, icon: Moon, onPress: () => setSheet('extra-night') }]
              : []),
            { label: words.changeDates, icon: CalendarDays, onPress: () => setSheet('dates') },
            { label: words.change, icon: MapPin, onPress: () => void handleChangePicks() },
          ]}
        />
      </View>
      {sheet === 'extra-night' && extendableStop && (
        <ExtraNightSheet
          trip={trip}
          stopIndex={stopIndex}
          placeName={extendableStop.place.name}
          onClose={handleClose}
        />
      )}
      {sheet === 'dates' && <ChangeDatesSheet trip={trip} onClose={handleClose} />}
      {sheet === 'picker' && <TripPicker trip={trip} onClose={handleClose} />}
    </Card>
  );
}
