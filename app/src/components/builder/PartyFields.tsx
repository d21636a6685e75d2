import { MAX_ADULTS, MAX_CHILD_AGE, MAX_CHILDREN } from '@daymark/core/trips/limits';
import Baby from 'lucide-react-native/icons/baby';
import Cake from 'lucide-react-native/icons/cake';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Form, type FormField } from '@/components/form/Form';
import type { TripDraft } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';

import type { BuilderSectionProps } from './types';

const AGE_OPTIONS = [
  { value: null, label: builderWords.ageNotGiven },
  ...Array.from({ length: MAX_CHILD_AGE + 1 }, (_, age) => ({
    value: age,
    label: builderWords.age(age),
  })),
];

export function PartyFields({ control, draft }: BuilderSectionProps): ReactNode {
  const ageFields = Array.from({ length: draft.children }, (_, index): FormField<TripDraft> => ({
    kind: 'choice',
    name: `childAges.${index}`,
    label: builderWords.childAge(index + 1),
    icon: Cake,
    options: AGE_OPTIONS,
  }));
  return (
    <Form
      control={control}
      groups={[
        [
          {
            kind: 'stepper',
            name: 'adults',
            label: builderWords.adults,
            icon: Users,
            min: 1,
            max: MAX_ADULTS,
          },
          {
            kind: 'stepper',
            name: 'children',
            label: builderWords.children,
            icon: Baby,
            min: 0,
            max: MAX_CHILDREN,
          },
          ...ageFields,
        ],
      ]}
    />
  );
}
