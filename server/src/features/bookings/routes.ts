import { readConfirmation, TooManyLegsError } from '@daymark/assistant/bookings/readConfirmation';
import type { Atlas } from '@daymark/atlas/atlas';
import { endpoints } from '@daymark/core/api/endpoints';
import { bookingInputSchema, type TransportBooking } from '@daymark/core/bookings/transport';
import { wallClockAt } from '@daymark/core/time/zones';

import type { Database } from '../../db/database';
import type { Caller } from '../../http/access';
import { ApiError } from '../../http/apiError';
import { parseInput } from '../../http/input';
import type { Router } from '../../http/router';
import type { Desk } from '../tripChanges/applyChange';
import type { TripChangeService } from '../tripChanges/service';
import { addBooking, removeBooking } from './changes';
import { findTripOfBooking, readBooking } from './store';

export function bookingRoutes(route: Router, db: Database, { atDesk }: TripChangeService): void {
  async function withBooking<Result>(
    caller: Caller,
    id: string,
    work: (desk: Desk, booking: TransportBooking) => Promise<Result>,
  ): Promise<Result> {
    const tripId = await findTripOfBooking(db, caller.user.id, id);
    return atDesk(caller, tripId, async (desk) => work(desk, await readBooking(desk.tx, id)));
  }

  route(endpoints.addBooking, ({ body: { tripId, extendTrip, ...input }, ...caller }) =>
    atDesk(caller, tripId, (desk) => addBooking(desk, input, { extendTrip })),
  );
  route(endpoints.reviseBooking, ({ params, body: { extendTrip, ...patch }, ...caller }) =>
    withBooking(caller, params.id, (desk, { id, source, ...old }) =>
      addBooking(desk, parseInput(bookingInputSchema, { ...old, ...patch }), {
        id,
        source,
        extendTrip,
      }),
    ),
  );
  route(endpoints.deleteBooking, ({ params, ...caller }) =>
    withBooking(caller, params.id, (desk, { id }) => removeBooking(desk, id)),
  );
}

/** What helps to fill in a booking. None of it needs a trip. */
export function bookingAidRoutes(route: Router, atlas: Atlas): void {
  route(endpoints.parseConfirmation, ({ user, body }) => {
    const today = body.today ?? wallClockAt(new Date(), user.homeTimeZone).date;
    try {
      return { legs: readConfirmation(atlas, body.text, today) };
    } catch (error) {
      if (error instanceof TooManyLegsError) throw new ApiError('invalid_request', error.message);
      throw error;
    }
  });
  route(endpoints.searchTerminals, ({ query }) => ({
    terminals: atlas.searchTerminals(query.q, query.type),
  }));
  route(endpoints.findAirline, ({ params }) => ({
    name: atlas.findAirlineName(params.code) ?? null,
  }));
}
