import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { tierAtom } from '@/atoms/user';
import { Button } from '@/components/buttons/Button';
import { isUpcomingStay, useBookedStays } from '@/components/checkout/useBookedStays';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhoneDate } from '@/hooks/useNow';
import { useServices } from '@/providers/ServicesProvider';
import { showSuccessToast } from '@/services/toasts';
import { accountWords } from '@/words/account';
import { stayWords } from '@/words/checkout';

type Props = { title: string; onClose: () => void };

export function DeleteAccountSheet({ title, onClose }: Props): ReactNode {
  const { api, signOut } = useServices();
  const tier = useAtomValue(tierAtom);
  const isOnline = useIsOnline();
  const today = usePhoneDate();
  const hasUpcomingStay = useBookedStays().data?.some((stay) => isUpcomingStay(stay, today));
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.deleteAccount({}),
    onSuccess: () => {
      onClose();
      signOut();
      showSuccessToast(words.done);
    },
  });
  const words = accountWords.deletion;

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        <Text>{words.message}</Text>
      </Card>
      {tier === 'premium' && <Notice message={words.subscription} />}
      {hasUpcomingStay && <Notice message={stayWords.accountDeletion} />}
      <ConnectionNotice offlineAdvice={words.offlineAdvice} error={error} />
      <Button
        label={words.confirm}
        look="danger"
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={() => mutate()}
      />
      <Button label={words.cancel} look="secondary" onPress={onClose} />
    </Sheet>
  );
}
