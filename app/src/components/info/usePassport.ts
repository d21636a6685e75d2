import { useMutation, useQueryClient } from '@tanstack/react-query';
import { atom, useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { unsentPassportAtom } from '@/atoms/passport';
import { userAtom } from '@/atoms/user';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useApi } from '@/providers/ServicesProvider';

const choiceAtom = atom((get) => {
  const unsent = get(unsentPassportAtom);
  return unsent?.userId === get(userAtom)?.id ? unsent?.passport : undefined;
});

export function usePassport(): string | null {
  const user = useAtomValue(userAtom);
  return useAtomValue(choiceAtom) ?? user?.passport ?? null;
}

/** A choice counts at once, and goes to the account when there is a connection. */
export function useChoosePassport(): (passport: string) => void {
  const api = useApi();
  const state = useStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const choice = useAtomValue(choiceAtom);

  const { mutate } = useMutation({
    scope: { id: 'passport' },
    mutationFn: async (passport: string) => {
      await api.changeProfile({ body: { passport } });
      if (state.get(choiceAtom) === passport) state.set(unsentPassportAtom, null);
      // The documents on the packing list follow the passport.
      await queryClient.invalidateQueries({ queryKey: ['trip'] });
    },
  });

  useEffect(() => {
    if (isOnline && choice) mutate(choice);
  }, [isOnline, choice, mutate]);

  return (passport) => {
    const user = state.get(userAtom);
    if (user) state.set(unsentPassportAtom, { userId: user.id, passport });
  };
}
