import type { Day } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { searchMap } from '@/services/directions';
import { planWords } from '@/words/plan';

type Props = { trip: TripDetail; day: Day; item: PlanItem };

/** Searches the maps app for a meal or sight whose venue the planner left open. */
export function MapSearchButton({ trip, day, item }: Props): ReactNode {
  const words = planWords.mapSearch[item.kind === 'meal' ? 'meal' : 'sight'];
  const countryName = trip.places.find(({ id }) => id === day.placeId)?.countryName;
  const location = [day.placeName, countryName].filter(Boolean).join(', ');
  return (
    <Button
      label={words.label}
      icon={Search}
      look="secondary"
      onPress={() => searchMap(words.query(location))}
    />
  );
}
