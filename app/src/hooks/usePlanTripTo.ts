import { type Place, placeSchema } from '@daymark/core/places/place';
import { useNavigation } from '@react-navigation/native';
import { useAtom } from 'jotai';

import { tripDraftAtom } from '@/atoms/builder';

/** Opens the builder with `place` as its destination. A new destination replaces every stop. */
export function usePlanTripTo(): (place: Place) => void {
  const navigation = useNavigation();
  const [draft, setDraft] = useAtom(tripDraftAtom);
  return (place) => {
    if (place.id !== draft.place?.id)
      setDraft({
        ...draft,
        place: placeSchema.parse(place),
        laterStops: [],
        requestKey: undefined,
      });
    navigation.navigate('Builder');
  };
}
