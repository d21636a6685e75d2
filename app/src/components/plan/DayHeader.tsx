import type { Day } from '@daymark/core/plan/day';
import { walkingKm } from '@daymark/core/plan/legs';
import { MINUTES_A_DAY } from '@daymark/core/time/clock';
import { weekdayOf } from '@daymark/core/time/dates';
import { daysUntil } from '@daymark/core/trips/timeline';
import type { TripDetail } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Route from 'lucide-react-native/icons/route';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Chip } from '@/components/views/Chip';
import { useFormat } from '@/hooks/useFormat';
import { weekdayName } from '@/lib/format';
import { nameOfDay } from '@/lib/planRows';
import { measureWords } from '@/words/measures';
import { planWords } from '@/words/plan';

import { WeatherAverages } from './WeatherAverages';

const SHORTEST_WALK_KM = 0.2;

type Props = { trip: TripDetail; day: Day; now: Date };

export function DayHeader({ trip, day, now }: Props): ReactNode {
  const format = useFormat();
  const daysAway = daysUntil(day, now);
  const km = walkingKm(day.items, trip);
  const [sunrise, sunset] = day.daylight;
  const hasSunset = sunrise < sunset && sunset - sunrise < MINUTES_A_DAY;

  return (
    <View className="gap-2 px-3.5 pb-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title" role="heading" aria-level={2}>
            {weekdayName(weekdayOf(day.date))}
          </Text>
          {day.climate && <WeatherAverages climate={day.climate} />}
        </View>
        <Text variant="subtitle" tone="secondary">
          {joinDetails(nameOfDay(trip, day), day.summary)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1">
        <Chip
          tone={daysAway >= 0 ? 'accent' : 'secondary'}
          label={measureWords.daysAway(daysAway)}
        />
        {trip.stops.length > 1 && <Chip icon={MapPin} label={day.placeName} />}
        {day.items.some(({ dayTrip }) => dayTrip) && (
          <Chip icon={Route} label={planWords.dayTrip} />
        )}
        {km >= SHORTEST_WALK_KM && (
          <Chip icon={Footprints} label={planWords.onFoot(format.distance(km))} />
        )}
        {hasSunset && (
          <Chip icon={Sunset} label={planWords.sunset(format.timeAt(Math.round(sunset)))} />
        )}
        {!!day.holiday && (
          <Chip icon={PartyPopper} tone="meal" label={planWords.holiday(day.holiday)} />
        )}
      </View>
    </View>
  );
}
