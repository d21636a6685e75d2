import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Notice } from '@/components/views/Notice';
import { optionsFrom } from '@/lib/options';
import { builderWords } from '@/words/builder';

import type { BuilderSectionProps } from './types';

/** Names the invalid fields, whose own messages may be scrolled out of view. */
export function ErrorSummary({ control }: BuilderSectionProps): ReactNode {
  const { errors } = useFormState({ control });
  const words = builderWords.errorSummary;
  const labels = optionsFrom(words.fields)
    .filter(({ value }) => errors[value])
    .map(({ label }) => label);
  if (labels.length === 0) return null;
  return <Notice isError message={words.message(labels)} />;
}
