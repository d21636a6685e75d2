import { atom } from 'jotai';

import { createFormatter } from '@/lib/format';
import { readPhoneSettings, type Settings } from '@/lib/settings';
import { settingsFormat } from '@/storage/formats';

import { deviceAtom } from './deviceAtom';

const choicesAtom = deviceAtom(settingsFormat, {});

/** The phone's own settings, under whatever the traveller has chosen in Account. */
export const settingsAtom = atom(
  (get): Settings => ({ ...readPhoneSettings(), ...get(choicesAtom) }),
  (get, set, choices: Partial<Settings>) => set(choicesAtom, { ...get(choicesAtom), ...choices }),
);

export const formatterAtom = atom((get) => createFormatter(get(settingsAtom)));
