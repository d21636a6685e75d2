import { completedTasksFormat } from '@/storage/tripExtras';

import { tripAtoms } from './tripAtoms';

/** The keys of a trip's To sort tasks that were marked as done on this device. */
export const getCompletedTasksAtom = tripAtoms(completedTasksFormat, []);
