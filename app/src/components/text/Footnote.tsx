import type { ReactNode } from 'react';

import { Text } from './Text';

type Props = { children: string };

export function Footnote({ children }: Props): ReactNode {
  return (
    <Text variant="caption" tone="secondary" className="px-4 text-center">
      {children}
    </Text>
  );
}
