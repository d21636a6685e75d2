import { type Place, placeSchema } from '@daymark/core/places/place';
import { useNavigation } from '@react-navigation/native';
import { useAtom } from 'jotai';

import { tripDraftAtom } from '@/atoms/builder';

/** Opens the builder with its destination filled in, and the rest of the draft as it was. */
export function usePlanTripTo(): (place: Place) => void {
  const navigation = useNavigation();
  const [draft, setDraft] = useAtom(tripDraftAtom);
  return (place) => {
    if (place.id !== draft.place?.id)
      setDraft({ ...draft, place: placeSchema.parse(place), requestKey: undefined });
    navigation.navigate('Builder');
  };
}
