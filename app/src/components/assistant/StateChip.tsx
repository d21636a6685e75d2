import type { ChatMessage } from '@daymark/core/chat/message';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Chip } from '@/components/views/Chip';
import { assistantWords } from '@/words/assistant';

type Props = { message: ChatMessage };

export function StateChip({ message: { proposal, proposalState, isUndone } }: Props): ReactNode {
  const { states, booking } = assistantWords;
  if (proposalState === 'pending') return <Chip tone="accent" label={states.pending} />;
  if (proposalState !== 'applied')
    return <Chip label={isUndone ? states.undone : states.discarded} />;
  return (
    <Chip
      tone="rest"
      icon={Check}
      label={proposal?.kind === 'booking' ? booking.added : states.applied}
    />
  );
}
