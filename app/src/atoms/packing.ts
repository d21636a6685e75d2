import { packedFormat } from '@/storage/tripExtras';

import { tripAtoms } from './tripAtoms';

/** The ids of the things that have been ticked. */
export const packedAtomOf = tripAtoms(packedFormat, []);
