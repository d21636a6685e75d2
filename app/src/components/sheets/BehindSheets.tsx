import { useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';

import { Coverable } from '@/components/views/Coverable';

import { isSheetOpenAtom } from './useSheetStack';

export function BehindSheets({ children }: PropsWithChildren): ReactNode {
  return <Coverable isCovered={useAtomValue(isSheetOpenAtom)}>{children}</Coverable>;
}
