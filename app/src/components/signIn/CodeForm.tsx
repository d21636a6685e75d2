import { signInCodeSchema } from '@daymark/core/accounts/signIn';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { TextButton } from '@/components/buttons/TextButton';
import { FieldError } from '@/components/form/FieldError';
import { Input } from '@/components/form/Input';
import { Footnote } from '@/components/text/Footnote';
import { Text } from '@/components/text/Text';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { typography } from '@/lib/theme';
import { describeError, isRefusal } from '@/services/api/problem';
import { signInWords } from '@/words/signIn';

import type { EmailSignIn } from './useEmailSignIn';

const { fontFamily, fontSize } = typography.display;
const DIGITS = {
  fontFamily,
  fontSize,
  letterSpacing: 8,
  minHeight: 60,
  textAlign: 'center',
} as const;

type Props = { emailSignIn: EmailSignIn };

export function CodeForm({ emailSignIn }: Props): ReactNode {
  const { email, sentCount, isSending, isChecking, error, send, check, changeEmail } = emailSignIn;
  const [text, setText] = useState('');
  const [hint, setHint] = useState<string>();
  const words = signInWords.code;

  function handleChange(typed: string): void {
    setText(typed);
    setHint(undefined);
    if (signInCodeSchema.safeParse(typed).success) submit(typed);
  }

  function submit(typed: string): void {
    const code = signInCodeSchema.safeParse(typed);
    if (!code.success) setHint(code.error.issues[0]?.message);
    else if (!isChecking) check(code.data);
  }

  function handleResend(): void {
    handleChange('');
    send(email);
  }

  return (
    <>
      <ConnectionNotice
        offlineAdvice={signInWords.offlineAdvice}
        error={!isRefusal(error) && error}
      />
      {sentCount > 1 && !error && !isSending && <Notice message={words.resent} />}
      <View className="rounded-card bg-card pt-3">
        <Text variant="small" tone="secondary" aria-hidden className="text-center">
          {words.label}
        </Text>
        <Input
          label={words.label}
          placeholder={words.placeholder}
          value={text}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={DIGITS}
          onChangeText={handleChange}
          onSubmitEditing={() => submit(text)}
        />
        <FieldError message={hint ?? (isRefusal(error) ? describeError(error) : undefined)} />
      </View>
      <Button label={signInWords.title} isBusy={isChecking} onPress={() => submit(text)} />
      <Footnote>{words.life}</Footnote>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <TextButton label={words.resend} onPress={handleResend} />
        <TextButton label={words.changeEmail} onPress={changeEmail} />
      </View>
    </>
  );
}
