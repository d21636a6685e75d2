import { useAtomValue } from 'jotai';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactNode } from 'react';

import { tierAtom } from '@/atoms/user';
import { Notice } from '@/components/views/Notice';
import { useGate } from '@/hooks/useGate';
import type { Gate } from '@/lib/gates';
import { hotelSearchWords } from '@/words/hotels';

const GATES = {
  guest: { needs: 'member', reason: 'book-hotel' },
  free: { needs: 'premium', reason: 'premium' },
} satisfies Record<string, Gate>;

export function RateUpsell(): ReactNode {
  const tier = useAtomValue(tierAtom);
  const passGate = useGate();
  if (tier === 'premium') return null;
  const { message, action } = hotelSearchWords.upsell[tier];
  return (
    <Notice
      icon={BadgePercent}
      message={message}
      action={{ label: action, onPress: () => void passGate(GATES[tier]) }}
    />
  );
}
