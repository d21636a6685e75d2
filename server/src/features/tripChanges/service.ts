import type { Atlas } from '@daymark/atlas/atlas';
import { cacheTerminalSearches } from '@daymark/atlas/travel/terminalCache';
import type { ChangePreview, LeftOutAnswer, TripChange } from '@daymark/core/bookings/tripChange';
import { applyEdits } from '@daymark/core/plan/edits';
import { proposeEdits } from '@daymark/core/plan/proposal';

import type { Database } from '../../db/database';
import { type Caller, requireAccess } from '../../http/access';
import { ApiError } from '../../http/apiError';
import type { TripService } from '../trips/service';
import { getPlanVenues } from '../trips/surroundings';
import { applyChange, type Desk } from './applyChange';
import { workOutChange } from './workOut';

export type TripChangeService = {
  /** Does some work on one of the caller's trips, in a transaction that holds its lock. */
  atDesk<Result>(
    caller: Caller,
    tripId: string,
    work: (desk: Desk) => Promise<Result>,
  ): Promise<Result>;
  preview(caller: Caller, tripId: string, change: TripChange): Promise<ChangePreview>;
  /** Resolves to the changed trip's JSON. */
  confirm(
    caller: Caller,
    tripId: string,
    change: TripChange,
    answers: LeftOutAnswer[],
  ): Promise<Buffer>;
};

type Tools = { db: Database; atlas: Atlas; trips: Pick<TripService, 'lock' | 'read' | 'readJson'> };

export function createTripChangeService({
  db,
  atlas: uncachedAtlas,
  trips,
}: Tools): TripChangeService {
  // Each stage of a refit resolves every booking again, for the preview and then for the save.
  const atlas = cacheTerminalSearches(uncachedAtlas);
  const atDesk: TripChangeService['atDesk'] = ({ user, sessionId }, tripId, work) =>
    db.transaction(async (tx) => {
      const trip = await trips.lock({ id: tripId, ownerId: user.id }, tx);
      return work({ tx, atlas, trips, trip, stamp: { sessionId, madeAt: Date.now() } });
    });

  return {
    atDesk,

    async preview(caller, tripId, change) {
      checkAccess(caller, change);
      const trip = await trips.read({ id: tripId, ownerId: caller.user.id });
      const { carried, edits, leftOut } = workOutChange(atlas, trip, change);
      const { stops, days, departure } = carried;
      const venues = getPlanVenues(atlas, applyEdits(carried, edits).plan);
      return {
        stops,
        plan: { days, departure },
        change: proposeEdits(carried, edits, venues),
        leftOut,
      };
    },

    confirm(caller, tripId, change, answers) {
      checkAccess(caller, change);
      const takesOffer = new Map(answers.map((answer) => [answer.itemId, answer.takesOffer]));
      const moveIds = answers.flatMap((answer) => (answer.takesOffer ? answer.itemId : []));
      return atDesk(caller, tripId, async (desk) => {
        const leftOut = await applyChange(desk, change, moveIds);
        const isAgreed = leftOut.every(({ item, offer }) =>
          offer ? takesOffer.has(item.id) : takesOffer.get(item.id) === false,
        );
        // Throwing rolls the change back.
        if (!isAgreed) {
          throw new ApiError(
            'plan_changed',
            'This would take things out of the plan. Review them first',
          );
        }
        return trips.readJson(desk.trip, desk.tx);
      });
    },
  };
}

/** A guest may change their trip's dates, but bookings are for members. */
function checkAccess({ user }: Caller, { bookings, stays, removeId }: TripChange): void {
  if (bookings?.length || stays?.length || removeId) requireAccess(user, 'member');
}
