import { joinDetails } from '@daymark/core/wording/grammar';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';

import { LinkRow } from '@/components/views/Row';
import { EMPTY_DRAFT, type TripDraft } from '@/lib/tripDraft';
import { preferenceWords } from '@/words/preferences';

import { PreferencesSheet } from './PreferencesSheet';
import type { BuilderSectionProps } from './types';

export function PreferencesRow(props: BuilderSectionProps): ReactNode {
  const { draft } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={preferenceWords.title}
        detail={describePreferences(draft)}
        icon={SlidersHorizontal}
        value={preferenceWords.paces[draft.pace]}
        isDefaultValue={draft.pace === EMPTY_DRAFT.pace}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PreferencesSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function describePreferences({
  interests,
  diets,
  budget,
  lessWalking,
  dayTrips,
}: TripDraft): string {
  const words = preferenceWords;
  return joinDetails(
    ...interests.map((tag) => words.tags[tag]),
    ...diets.map((diet) => words.diets[diet]),
    budget !== EMPTY_DRAFT.budget && words.budgets[budget],
    lessWalking && words.lessWalking.label,
    !dayTrips && words.noDayTrips,
  );
}
