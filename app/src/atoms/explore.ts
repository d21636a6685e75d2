import { atom } from 'jotai';

/** The text in the Help me choose box. It is kept here so that leaving the screen does not lose it. */
export const moodTextAtom = atom('');

export const submittedMoodAtom = atom('');
