import type { PropsWithChildren, ReactNode } from 'react';

import { FieldError } from '@/components/form/FieldError';

import { DoubtNote } from './DoubtNote';

type Props = PropsWithChildren<{ error: { message?: string } | undefined; isDoubtful?: boolean }>;

/** A form row, followed by its validation error or else the parser's doubt. */
export function ReviewedField({ error, isDoubtful = false, children }: Props): ReactNode {
  return (
    <>
      {children}
      <FieldError message={error?.message} />
      <DoubtNote isVisible={isDoubtful && !error} />
    </>
  );
}
