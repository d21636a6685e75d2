import { useAtomValue } from 'jotai';

import { formatterAtom } from '@/atoms/settings';
import type { Formatter } from '@/lib/format';

export function useFormat(): Formatter {
  return useAtomValue(formatterAtom);
}
