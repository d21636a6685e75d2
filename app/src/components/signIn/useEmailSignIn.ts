import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { phoneTimeZone } from '@/lib/settings';
import { useServices } from '@/providers/ServicesProvider';

export type EmailSignIn = {
  email: string;
  /** How many e-mails have gone to that address. */
  sentCount: number;
  isSending: boolean;
  isChecking: boolean;
  error: unknown;
  send: (email: string) => void;
  check: (code: string) => void;
  changeEmail: () => void;
};

export function useEmailSignIn(initialEmail: string): EmailSignIn {
  const { api, signIn } = useServices();
  const [sent, setSent] = useState({ email: initialEmail, ticket: '', count: 0 });

  const checking = useMutation({
    mutationFn: (code: string) =>
      api.signInWithCode({ body: { ticket: sent.ticket, code, homeTimeZone: phoneTimeZone() } }),
    onSuccess: (session) => signIn(session),
  });
  const sending = useMutation({
    // Under one ticket, the code of an e-mail that comes late still works.
    mutationFn: (email: string) =>
      api.sendSignInEmail({ body: { email, ticket: sent.ticket || undefined } }),
    onMutate: checking.reset,
    onSuccess: ({ ticket }, email) => setSent({ email, ticket, count: sent.count + 1 }),
  });

  return {
    email: sent.email,
    sentCount: sent.count,
    isSending: sending.isPending,
    isChecking: checking.isPending,
    error: checking.error ?? sending.error,
    send: (email) => sending.isPending || sending.mutate(email),
    check: checking.mutate,
    changeEmail: () => {
      checking.reset();
      sending.reset();
      setSent({ ...sent, ticket: '', count: 0 });
    },
  };
}
