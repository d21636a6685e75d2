import { latestOf, NO_HISTORY } from '@/services/chat/history';
import { chatDraftFormat, chatFormat, unsentFormat } from '@/storage/tripExtras';

import { tripAtoms } from './tripAtoms';

const MESSAGES_KEPT_OFFLINE = 100;

export const chatAtomOf = tripAtoms(chatFormat, NO_HISTORY, (history) =>
  latestOf(history, MESSAGES_KEPT_OFFLINE),
);

export const chatDraftAtomOf = tripAtoms(chatDraftFormat, '');

export const unsentAtomOf = tripAtoms(unsentFormat, null);
