import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { tripsSnapshotAtom } from '@/atoms/trips';
import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Notice } from '@/components/views/Notice';
import { useServices } from '@/providers/ServicesProvider';
import { showSuccessToast } from '@/services/toasts';
import { countUnsentChanges } from '@/services/trips/snapshot';
import { accountWords } from '@/words/account';

type Props = { onClose: () => void };

export function SignOutSheet({ onClose }: Props): ReactNode {
  const { signOut } = useServices();
  const unsent = countUnsentChanges(useAtomValue(tripsSnapshotAtom));
  const words = accountWords.signOut;

  function handleSignOut(): void {
    onClose();
    signOut();
    showSuccessToast(words.done);
  }

  return (
    <Sheet title={words.question} onClose={onClose}>
      {unsent > 0 && <Notice isError message={words.unsent(unsent)} />}
      <Card>
        <Text>{words.message}</Text>
      </Card>
      <Button
        label={unsent > 0 ? words.anyway : words.label}
        look={unsent > 0 ? 'danger' : 'primary'}
        onPress={handleSignOut}
      />
    </Sheet>
  );
}
