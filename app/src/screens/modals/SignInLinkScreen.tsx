import { useAtomValue } from 'jotai';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { userAtom } from '@/atoms/user';
import { Button } from '@/components/buttons/Button';
import { TopBar } from '@/components/headers/TopBar';
import { PosterFan } from '@/components/signIn/PosterFan';
import { Welcome } from '@/components/signIn/Welcome';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { Notice } from '@/components/views/Notice';
import { Screen } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import type { ScreenProps } from '@/navigation/routes';
import { isRefusal } from '@/services/api/problem';
import { signInWords } from '@/words/signIn';

import { useSignInLink } from './useSignInLink';

const SKELETON_HEIGHTS = [260, 54];

export function SignInLinkScreen({ route }: ScreenProps<'SignInLink'>): ReactNode {
  const { email, isLoading, isConfirming, error, wayOn, retry, confirm } = useSignInLink(
    route.params.token,
  );
  const currentEmail = useAtomValue(userAtom)?.email;
  const words = signInWords.link;

  if (isRefusal(error)) {
    return (
      <Screen header={<TopBar isClose />}>
        <EmptyState {...words.spent} icon={Unlink} action={wayOn} />
      </Screen>
    );
  }
  return (
    <Screen header={<TopBar isClose />}>
      {isLoading && <Skeleton heights={SKELETON_HEIGHTS} />}
      {!!email && (
        <>
          <Welcome title={words.title} message={words.message(email)}>
            <PosterFan />
          </Welcome>
          {!!currentEmail && currentEmail !== email && (
            <Notice message={words.replaces(currentEmail)} />
          )}
          <Button label={words.confirm} isBusy={isConfirming} onPress={confirm} />
        </>
      )}
      <ConnectionNotice offlineAdvice={signInWords.offlineAdvice} error={error} onRetry={retry} />
    </Screen>
  );
}
