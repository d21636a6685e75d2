import { useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';

import { isSheetOpenAtom } from './useSheetStack';

export function BehindSheets({ children }: PropsWithChildren): ReactNode {
  const isCovered = useAtomValue(isSheetOpenAtom);
  return (
    <div inert={isCovered} aria-hidden={isCovered} className="flex min-h-0 flex-1 flex-col">
      {children}
    </div>
  );
}
