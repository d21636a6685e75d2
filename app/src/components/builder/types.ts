import type { Control } from 'react-hook-form';

import type { TripDraft } from '@/lib/tripDraft';

/** The props of each section of the builder. Sheets render in a portal, so this is not a context. */
export type BuilderSectionProps = {
  control: Control<TripDraft>;
  draft: TripDraft;
  onChange: (changes: Partial<TripDraft>) => void;
};
