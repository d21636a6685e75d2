import { StackActions, useNavigation } from '@react-navigation/native';

import type { Action } from '@/components/buttons/Tappable';
import { exploreWords } from '@/words/explore';

/** The action of an empty state whose link has no target. */
export function useExploreAction(): Action {
  const navigation = useNavigation();
  return {
    label: exploreWords.title,
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Explore' })),
  };
}
