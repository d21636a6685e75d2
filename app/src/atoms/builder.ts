import type { Place } from '@daymark/core/places/place';
import { atom } from 'jotai';

import { EMPTY_DRAFT } from '@/lib/tripDraft';
import { draftFormat } from '@/storage/formats';

import { deviceAtom } from './deviceAtom';

export const tripDraftAtom = deviceAtom(draftFormat, EMPTY_DRAFT);

/** The trip that was just asked for, so that its progress shows before the server first reports on it. */
export const requestedTripAtom = atom<{ id: string; place: Place } | null>(null);
