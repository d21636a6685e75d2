import { useAtomValue } from 'jotai';

import { settingsAtom } from '@/atoms/settings';
import type { Settings } from '@/lib/settings';

/** How the Assistant should write times and distances. */
export function useReplyStyle(): { clock: `${Settings['clock']}h`; units: Settings['units'] } {
  const { clock, units } = useAtomValue(settingsAtom);
  return { clock: `${clock}h`, units };
}
