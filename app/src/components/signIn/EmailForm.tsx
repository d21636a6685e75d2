import { emailSchema } from '@daymark/core/accounts/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/buttons/Button';
import { Form } from '@/components/form/Form';
import { useIsOnline } from '@/hooks/useIsOnline';
import { signInWords } from '@/words/signIn';

const resolver = zodResolver(z.object({ email: emailSchema }));

type Props = { email: string; isSending: boolean; onSend: (email: string) => void };

export function EmailForm({ email, isSending, onSend }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({ defaultValues: { email }, resolver });
  const { label, placeholder, send } = signInWords.email;
  const handleSend = (): void => {
    if (!isSending) void handleSubmit((values) => onSend(values.email))();
  };
  return (
    <>
      <Form
        control={control}
        groups={[
          [
            {
              kind: 'text',
              name: 'email',
              label,
              placeholder,
              inputMode: 'email',
              autoComplete: 'email',
              autoCapitalize: 'none',
              autoCorrect: false,
              enterKeyHint: 'send',
              onSubmitEditing: handleSend,
            },
          ],
        ]}
      />
      <Button
        label={send}
        icon={Mail}
        isBusy={isSending}
        isDisabled={!isOnline}
        onPress={handleSend}
      />
    </>
  );
}
