import { CommonActions, useNavigation } from '@react-navigation/native';

/** Goes to Trips, or to one trip with Trips behind it, leaving whatever led there. */
export function useShowTrips(): (tripId?: string) => void {
  const navigation = useNavigation();
  return (tripId) => {
    const tabs = { name: 'Tabs', state: { routes: [{ name: 'Trips' }] } };
    navigation.dispatch(
      CommonActions.reset({
        routes: tripId ? [tabs, { name: 'Trip', params: { tripId } }] : [tabs],
      }),
    );
  };
}
