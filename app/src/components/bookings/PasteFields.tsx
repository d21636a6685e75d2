import { MAX_CONFIRMATION_LENGTH, type ParsedLeg } from '@daymark/core/bookings/parsedLeg';
import type { CalendarDate } from '@daymark/core/time/dates';
import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { TextButton } from '@/components/buttons/TextButton';
import { FieldError } from '@/components/form/FieldError';
import { Input } from '@/components/form/Input';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { pasteWords } from '@/words/bookings';

import type { BookingFormControl } from './useBookingForm';

/** A fixed height keeps the buttons in view however long the text is. */
const TEXT_AREA_STYLE = { height: 180, paddingVertical: 12, textAlignVertical: 'top' } as const;

type Props = {
  control: BookingFormControl;
  /** A date without a year is read as its next occurrence from this date. */
  referenceDate: CalendarDate;
  onParsed: (legs: ParsedLeg[]) => void;
  onCancel: () => void;
};

export function PasteFields({ control, referenceDate, onParsed, onCancel }: Props): ReactNode {
  const api = useApi();
  const { field } = useController({ control, name: 'confirmationText' });
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate: parseText, isPending } = useMutation({
    mutationFn: (text: string) => api.parseConfirmation({ body: { text, today: referenceDate } }),
  });

  function handleChangeText(text: string): void {
    setErrorMessage(undefined);
    field.onChange(text);
  }

  async function handlePasteClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text) handleChangeText(text);
    else setErrorMessage(pasteWords.clipboardFailed);
  }

  function handleParse(): void {
    if (field.value.trim() === '') return setErrorMessage(pasteWords.emptyText);
    if (field.value.length > MAX_CONFIRMATION_LENGTH) return setErrorMessage(pasteWords.tooLong);
    parseText(field.value, {
      onSuccess: ({ legs }) =>
        legs.length > 0 ? onParsed(legs) : setErrorMessage(pasteWords.nothingFound),
      onError: (error) => setErrorMessage(describeError(error)),
    });
  }

  return (
    <>
      <View className="rounded-card bg-card">
        <View className="px-3.5">
          <Input
            label={pasteWords.label}
            placeholder={pasteWords.placeholder}
            multiline
            autoCorrect={false}
            style={TEXT_AREA_STYLE}
            value={field.value}
            onChangeText={handleChangeText}
          />
        </View>
        {field.value === '' && (
          <TextButton
            label={pasteWords.fromClipboard}
            icon={ClipboardPaste}
            onPress={() => void handlePasteClipboard()}
          />
        )}
        <FieldError message={errorMessage} />
      </View>
      <Button label={pasteWords.read} isBusy={isPending} onPress={handleParse} />
      <TextButton label={pasteWords.typeInstead} onPress={onCancel} />
    </>
  );
}
