import { setStringAsync } from 'expo-clipboard';

import type { ShareOutcome } from './types';

/** Uses the Web Share API, and falls back to the clipboard where it is missing or not allowed. */
export async function shareLink(title: string, url: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ title, url });
    return 'handled';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'handled';
    return (await setStringAsync(url)) ? 'copied' : 'failed';
  }
}
