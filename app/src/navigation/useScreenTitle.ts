import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the browser's tab, for a screen whose title comes from its data. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
