import { Platform } from 'react-native';

export function hasMouse(): boolean {
  return Platform.OS === 'web' && window.matchMedia('(pointer: fine)').matches;
}
