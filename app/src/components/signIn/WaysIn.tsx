import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/text/Footnote';
import { Text } from '@/components/text/Text';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { Skeleton } from '@/components/views/Skeleton';
import { useSignInOptions } from '@/hooks/useSignInOptions';
import { signInWords } from '@/words/signIn';

import { EmailForm } from './EmailForm';
import { LegalLinks } from './LegalLinks';
import { ProviderButtons } from './ProviderButtons';
import type { EmailSignIn } from './useEmailSignIn';

const FORM_HEIGHTS = [64, 54];

type Props = { emailSignIn: EmailSignIn };

/** Each way to sign in that the server has. */
export function WaysIn({ emailSignIn: { email, isSending, error, send } }: Props): ReactNode {
  const { data: ways, isLoading, error: loadError, refetch } = useSignInOptions();
  const { offlineAdvice } = signInWords;

  if (isLoading) return <Skeleton heights={FORM_HEIGHTS} />;
  if (!ways)
    return (
      <ConnectionNotice
        offlineAdvice={offlineAdvice}
        error={loadError}
        onRetry={() => void refetch()}
      />
    );
  const hasProviders = ways.providers.length > 0;
  if (!ways.hasEmail && !hasProviders) return <Notice message={signInWords.noWay} />;
  return (
    <>
      <ConnectionNotice offlineAdvice={offlineAdvice} error={error} />
      {ways.hasEmail && <EmailForm email={email} isSending={isSending} onSend={send} />}
      {ways.hasEmail && hasProviders && (
        <View className="flex-row items-center gap-3 px-4">
          <View className="h-px flex-1 bg-separator" />
          <Text variant="subtitle" tone="secondary">
            {signInWords.or}
          </Text>
          <View className="h-px flex-1 bg-separator" />
        </View>
      )}
      <ProviderButtons providers={ways.providers} />
      <View className="mt-auto pt-2">
        <Footnote>{signInWords.noPassword}</Footnote>
        <LegalLinks />
      </View>
    </>
  );
}
