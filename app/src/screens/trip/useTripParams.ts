import { useNavigation, useRoute } from '@react-navigation/native';

import type { ScreenProps, StackRoutes } from '@/navigation/routes';

type Params = Omit<StackRoutes['Trip'], 'tripId'>;

/** The open tab and day live in the route, so that they survive a reload and any tab can link to a day. */
export function useTripParams(): [Params, (changes: Params) => void] {
  const { params } = useRoute<ScreenProps<'Trip'>['route']>();
  const navigation = useNavigation<ScreenProps<'Trip'>['navigation']>();
  return [params, navigation.setParams];
}
