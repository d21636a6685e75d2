import type { ReactNode } from 'react';

import { Form } from '@/components/form/Form';
import { listPartyFields } from '@/components/form/partyFields';
import type { TripDraft } from '@/lib/tripDraft';

import type { BuilderSectionProps } from './types';

export function PartyFields({ control, draft }: BuilderSectionProps): ReactNode {
  return <Form<TripDraft> control={control} groups={[listPartyFields(draft.children)]} />;
}
