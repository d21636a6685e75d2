import { randomUUID } from 'node:crypto';

import { endpoints } from '@daymark/core/api/endpoints';
import { type Stay, type StayInput, stayInputSchema } from '@daymark/core/bookings/stay';
import type { PlanItem } from '@daymark/core/plan/item';

import type { Database } from '../../db/database';
import type { Caller } from '../../http/access';
import { parseInput } from '../../http/input';
import type { Router } from '../../http/router';
import { removeBooking } from '../bookings/changes';
import { applyChange, type Desk } from '../tripChanges/applyChange';
import { withinTrip } from '../tripChanges/extendTrip';
import type { TripChangeService } from '../tripChanges/service';
import { findTripOfStay, readStay } from './store';

/** Stays that were booked elsewhere. */
export function stayRoutes(route: Router, db: Database, { atDesk }: TripChangeService): void {
  async function withStay<Result>(
    caller: Caller,
    id: string,
    work: (desk: Desk, stay: Stay) => Promise<Result>,
  ): Promise<Result> {
    const tripId = await findTripOfStay(db, caller.user.id, id);
    return atDesk(caller, tripId, async (desk) => work(desk, await readStay(desk.tx, tripId, id)));
  }

  route(endpoints.addStay, ({ body: { tripId, extendTrip, ...input }, ...caller }) =>
    atDesk(caller, tripId, (desk) => putStay(desk, { ...input, id: randomUUID() }, extendTrip)),
  );
  route(endpoints.reviseStay, ({ params, body: { extendTrip, ...patch }, ...caller }) =>
    withStay(caller, params.id, (desk, { id, ...old }) =>
      putStay(desk, { ...parseInput(stayInputSchema, { ...old, ...patch }), id }, extendTrip),
    ),
  );
  route(endpoints.deleteStay, ({ params, ...caller }) =>
    withStay(caller, params.id, (desk, { id }) => removeBooking(desk, id)),
  );
}

async function putStay(
  desk: Desk,
  stay: StayInput & { id: string },
  extendTrip: boolean,
): Promise<Stay & { leftOut: PlanItem[] }> {
  const leftOut = await applyChange(desk, withinTrip(desk.trip, { stays: [stay] }, extendTrip));
  return {
    ...(await readStay(desk.tx, desk.trip.id, stay.id)),
    leftOut: leftOut.map(({ item }) => item),
  };
}
