import type { ShareTarget } from '@daymark/core/sharing/shareLink';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useGate } from '@/hooks/useGate';
import { shareWords } from '@/words/sharing';

import { ShareSheet } from './ShareSheet';

type Props = { target: ShareTarget; title: string };

/** A header button that shares a trip, a hotel or a stay. A guest is asked to sign in first. */
export function ShareButton({ target, title }: Props): ReactNode {
  const passGate = useGate();
  const [isOpen, setIsOpen] = useState(false);

  async function handlePress(): Promise<void> {
    if (await passGate({ needs: 'member', reason: 'share' })) setIsOpen(true);
  }

  return (
    <>
      <RoundButton label={shareWords.share} icon={Share} onPress={() => void handlePress()} />
      {isOpen && <ShareSheet target={target} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
