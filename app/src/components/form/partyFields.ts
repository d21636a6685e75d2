import { MAX_ADULTS, MAX_CHILD_AGE, MAX_CHILDREN } from '@daymark/core/trips/limits';
import Baby from 'lucide-react-native/icons/baby';
import Cake from 'lucide-react-native/icons/cake';
import Users from 'lucide-react-native/icons/users';

import { builderWords } from '@/words/builder';

import type { FormField } from './Form';

const AGE_OPTIONS = [
  { value: null, label: builderWords.ageNotGiven },
  ...Array.from({ length: MAX_CHILD_AGE + 1 }, (_, age) => ({
    value: age,
    label: builderWords.age(age),
  })),
];

export type PartyValues = { adults: number; children: number; childAges: (number | null)[] };

/** The fields for the numbers of adults and children, and for each child's age. */
export function listPartyFields(childCount: number): FormField<PartyValues>[] {
  const ageFields = Array.from({ length: childCount }, (_, index): FormField<PartyValues> => ({
    kind: 'choice',
    name: `childAges.${index}`,
    label: builderWords.childAge(index + 1),
    icon: Cake,
    options: AGE_OPTIONS,
  }));
  return [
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
  ];
}
