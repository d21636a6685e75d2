import type { ReactNode } from 'react';

import { Text } from './Text';

type Props = { children: string };

export function SectionHeading({ children }: Props): ReactNode {
  return (
    <Text variant="heading" role="heading" aria-level={2} className="pt-1">
      {children}
    </Text>
  );
}
