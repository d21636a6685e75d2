import { Linking } from 'react-native';

import { commonWords } from '@/words/common';

import { showErrorToast } from './toasts';

/** Hands a web address or a phone number to the app that deals with it. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast(commonWords.notOpened));
}

export function searchWeb(query: string): void {
  openLink(`https://www.google.com/search?q=${encodeURIComponent(query)}`);
}
