import { useAtomValue } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { tierAtom } from '@/atoms/user';
import { LinkRow } from '@/components/views/Row';
import { usePlanGates } from '@/hooks/usePlanGates';
import { pickWords } from '@/words/picks';

type Props = { pickCount: number; onAllowed: () => void };

/** The "Pick what to see" row. It opens Paywall first unless the user has Premium. */
export function PickerLinkRow({ pickCount, onAllowed }: Props): ReactNode {
  const isPremium = useAtomValue(tierAtom) === 'premium';
  const { openPicksGate } = usePlanGates();
  const emptyValue = isPremium ? undefined : pickWords.premium;

  async function handlePress(): Promise<void> {
    if (await openPicksGate()) onAllowed();
  }

  return (
    <LinkRow
      label={pickWords.title}
      icon={MapPin}
      value={pickCount > 0 ? pickWords.count(pickCount) : emptyValue}
      isDefaultValue={pickCount === 0}
      onPress={() => void handlePress()}
    />
  );
}
