import { useAtomValue } from 'jotai';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';

import { userAtom } from '@/atoms/user';
import { TopBar } from '@/components/headers/TopBar';
import { CodeForm } from '@/components/signIn/CodeForm';
import { PosterFan } from '@/components/signIn/PosterFan';
import { useEmailSignIn } from '@/components/signIn/useEmailSignIn';
import { WaysIn } from '@/components/signIn/WaysIn';
import { Welcome } from '@/components/signIn/Welcome';
import { IconBadge } from '@/components/views/IconBadge';
import { Screen } from '@/components/views/Screen';
import { useCloseWhenPassed } from '@/hooks/useCloseWhenPassed';
import { leadFor } from '@/lib/gates';
import type { ScreenProps } from '@/navigation/routes';
import { signInWords } from '@/words/signIn';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  useCloseWhenPassed('member');
  const emailSignIn = useEmailSignIn(useAtomValue(userAtom)?.email ?? '');
  const { code, leads } = signInWords;
  return (
    <Screen header={<TopBar isClose />}>
      {emailSignIn.sentCount > 0 ? (
        <>
          <Welcome title={code.title} message={code.message(emailSignIn.email)}>
            <IconBadge icon={MailOpen} tone="accent" shape="hero" />
          </Welcome>
          <CodeForm emailSignIn={emailSignIn} />
        </>
      ) : (
        <>
          <Welcome {...leadFor(leads, route.params?.reason)}>
            <PosterFan />
          </Welcome>
          <WaysIn emailSignIn={emailSignIn} />
        </>
      )}
    </Screen>
  );
}
