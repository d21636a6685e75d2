import { Platform, Share } from 'react-native';

import type { ShareOutcome } from './types';

/** Opens the phone's share sheet. Android ignores the `url` field, so there the link is the message. */
export async function shareLink(title: string, url: string): Promise<ShareOutcome> {
  const content = Platform.OS === 'ios' ? { url } : { title, message: url };
  try {
    await Share.share(content, { subject: title, dialogTitle: title });
    return 'handled';
  } catch {
    return 'failed';
  }
}
