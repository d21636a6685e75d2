import { atom } from 'jotai';

export type TicketSelection = { bookingId: string; index: number };

/** The ticket in the full-screen viewer, or null while the viewer is closed. */
export const viewedTicketAtom = atom<TicketSelection | null>(null);
