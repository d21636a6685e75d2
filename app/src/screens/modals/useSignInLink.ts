import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { tierAtom } from '@/atoms/user';
import type { Action } from '@/components/buttons/Tappable';
import { phoneTimeZone } from '@/lib/settings';
import { isInStack } from '@/navigation/navigator';
import { useShowTrips } from '@/navigation/useShowTrips';
import { useServices } from '@/providers/ServicesProvider';
import { signInWords } from '@/words/signIn';

type SignInLink = {
  email: string | undefined;
  isLoading: boolean;
  isConfirming: boolean;
  error: unknown;
  /** Where to go from a link that no longer works. */
  wayOn: Action;
  retry: () => void;
  confirm: () => void;
};

/** Mail scanners open links and run their pages, so only `confirm` spends one. */
export function useSignInLink(token: string): SignInLink {
  const { api, signIn } = useServices();
  const navigation = useNavigation();
  const showTrips = useShowTrips();
  const tier = useAtomValue(tierAtom);

  const confirming = useMutation({
    mutationFn: () => api.signInWithLink({ body: { token, homeTimeZone: phoneTimeZone() } }),
    onSuccess: (session) => {
      signIn(session);
      if (isInStack('SignIn')) navigation.goBack();
      else showTrips();
    },
  });
  const link = useQuery({
    queryKey: ['sign-in-link', token],
    queryFn: () => api.readSignInLink({ body: { token } }),
    enabled: confirming.isIdle,
  });

  return {
    email: link.data?.email,
    isLoading: link.isLoading,
    isConfirming: confirming.isPending,
    error: confirming.error ?? link.error,
    wayOn:
      tier === 'guest'
        ? {
            label: signInWords.link.again,
            onPress: () => navigation.dispatch(StackActions.popTo('SignIn')),
          }
        : { label: signInWords.link.toTrips, onPress: () => showTrips() },
    retry: () => (confirming.isError ? confirming.mutate() : void link.refetch()),
    confirm: () => confirming.mutate(),
  };
}
