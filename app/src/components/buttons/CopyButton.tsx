import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useEffect, useState } from 'react';

import { showErrorToast } from '@/services/toasts';
import { commonWords } from '@/words/common';

import { TextButton } from './TextButton';

const CONFIRMATION_MS = 2000;

type Props = { text: string };

/** Copies `text` to the clipboard, and confirms it in its own label. */
export function CopyButton({ text }: Props): ReactNode {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function handleCopy(): Promise<void> {
    if (await setStringAsync(text).catch(() => false)) setIsCopied(true);
    else showErrorToast(commonWords.notCopied);
  }

  return (
    <TextButton
      label={isCopied ? commonWords.copied : commonWords.copy}
      icon={isCopied ? Check : Copy}
      onPress={() => void handleCopy()}
    />
  );
}
