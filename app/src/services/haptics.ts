import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function onPhones(play: () => Promise<void>): () => void {
  // A phone without a motor rejects, and nothing depends on the buzz.
  return () => void (Platform.OS !== 'web' && play().catch(() => undefined));
}

export const haptics = {
  select: onPhones(() => Haptics.selectionAsync()),
  lift: onPhones(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  succeed: onPhones(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
