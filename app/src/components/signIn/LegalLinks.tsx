import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { useSignInOptions } from '@/hooks/useSignInOptions';
import { openLink } from '@/services/links';
import { signInWords } from '@/words/signIn';

/** Children come first in the row. */
export function LegalLinks({ children }: PropsWithChildren): ReactNode {
  const { data } = useSignInOptions();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      {children}
      {data && (
        <>
          <TextButton
            role="link"
            label={signInWords.terms}
            onPress={() => openLink(data.termsUrl)}
          />
          <TextButton
            role="link"
            label={signInWords.privacy}
            onPress={() => openLink(data.privacyUrl)}
          />
        </>
      )}
    </View>
  );
}
