import { randomUUID } from 'node:crypto';

import type { BookingInput, TransportBooking } from '@daymark/core/bookings/transport';
import type { PlanItem } from '@daymark/core/plan/item';

import { applyChange, type Desk } from '../tripChanges/applyChange';
import { withinTrip } from '../tripChanges/extendTrip';
import { readBooking } from './store';

export type SavedBooking = TransportBooking & { leftOut: PlanItem[] };

type Options = Partial<Pick<TransportBooking, 'id' | 'source'>> & { extendTrip?: boolean };

/** Puts a booking in a trip and its plan. With the id of one that is there, it takes that one's place. */
export async function addBooking(
  desk: Desk,
  input: BookingInput,
  { id = randomUUID(), source = 'typed', extendTrip = false }: Options = {},
): Promise<SavedBooking> {
  const change = withinTrip(desk.trip, { bookings: [{ ...input, id, source }] }, extendTrip);
  const leftOut = await applyChange(desk, change);
  return { ...(await readBooking(desk.tx, id)), leftOut: leftOut.map(({ item }) => item) };
}

/** Takes a booking or a stay out of a trip, and plans the time that it frees. */
export async function removeBooking(desk: Desk, id: string): Promise<{ leftOut: PlanItem[] }> {
  const leftOut = await applyChange(desk, { removeId: id });
  return { leftOut: leftOut.map(({ item }) => item) };
}
