import type { Provider } from '@daymark/core/accounts/signIn';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/views/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { visitProvider } from '@/services/signIn/visitProvider';
import { signInWords } from '@/words/signIn';

type Props = { providers: Provider[] };

export function ProviderButtons({ providers }: Props): ReactNode {
  const { api, signIn } = useServices();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (provider: Provider) => visitProvider(api, provider),
    onSuccess: (session) => session && signIn(session),
  });
  return (
    <>
      {error && <Notice isError message={describeError(error)} />}
      {providers.map((provider) => (
        <Button
          key={provider}
          label={signInWords.providers[provider]}
          look="secondary"
          isBusy={isPending && variables === provider}
          isDisabled={!isOnline || (isPending && variables !== provider)}
          onPress={() => mutate(provider)}
        />
      ))}
    </>
  );
}
