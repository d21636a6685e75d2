import { countPicks } from '@daymark/core/trips/picks';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { tierAtom } from '@/atoms/user';
import { Notice } from '@/components/views/Notice';
import { EMPTY_DRAFT, getPicks } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';

import type { BuilderSectionProps } from './types';

/** Renders only when the draft still has picks after Premium has ended. */
export function PicksTierNotice({ draft, onChange }: BuilderSectionProps): ReactNode {
  const tier = useAtomValue(tierAtom);
  if (tier === 'premium' || countPicks(getPicks(draft)) === 0) return null;
  return (
    <Notice
      message={builderWords.picksNeedPremium}
      action={{
        label: builderWords.clearPicks,
        onPress: () => onChange({ selection: EMPTY_DRAFT.selection }),
      }}
    />
  );
}
