import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';

import { tierAtom } from '@/atoms/user';
import { Tappable } from '@/components/buttons/Tappable';
import { Chip } from '@/components/views/Chip';
import { Icon } from '@/components/views/Icon';
import { Row } from '@/components/views/Row';
import { useGate } from '@/hooks/useGate';
import { pasteWords } from '@/words/bookings';

type Props = { onAllowed: () => void };

/** Opens Paywall first unless the user has Premium. */
export function PasteButton({ onAllowed }: Props): ReactNode {
  const passGate = useGate();
  const isPremium = useAtomValue(tierAtom) === 'premium';

  async function handlePress(): Promise<void> {
    if (await passGate({ needs: 'premium', reason: 'paste' })) onAllowed();
  }

  return (
    <Tappable
      label={pasteWords.open}
      className="rounded-card bg-card"
      onPress={() => void handlePress()}
    >
      <Row
        label={pasteWords.open}
        icon={ClipboardPaste}
        accessory={<Icon icon={ChevronRight} tone="secondary" size={16} />}
      >
        {!isPremium && <Chip label={pasteWords.premium} tone="accent" />}
      </Row>
    </Tappable>
  );
}
