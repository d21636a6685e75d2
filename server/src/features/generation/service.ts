import type { Atlas } from '@daymark/atlas/atlas';
import type { User } from '@daymark/core/accounts/user';
import { countPicks } from '@daymark/core/trips/picks';
import type { DateSuggestionRequest, TripRequest } from '@daymark/core/trips/request';
import type { PickedDates } from '@daymark/planner/pickDates';

import type { Database, Transaction } from '../../db/database';
import { requireAccess } from '../../http/access';
import { fieldError } from '../../http/apiError';
import { insertBookings } from '../bookings/store';
import { reservePlan } from '../quota/store';
import { insertStaysBookedElsewhere } from '../stays/store';
import type { TripService } from '../trips/service';
import { insertTrip, reviseTrip } from '../trips/store';
import { lockUser } from '../users/store';
import { draftTrip, suggestDates } from './draftTrip';
import type { Runner } from './runner';
import { findByRequestKey, type Generation, queueJob } from './store';

const QUEUED = { status: 'generating', stage: 'queued', generationFailed: false } as const;

export type GenerationService = {
  suggestDates(user: User, request: DateSuggestionRequest): PickedDates;
  generate(user: User, request: TripRequest): Promise<Generation>;
  regenerate(user: User, tripId: string, requestKey?: string): Promise<Generation>;
};

type Tools = {
  db: Database;
  atlas: Atlas;
  trips: Pick<TripService, 'lock'>;
  runner: Pick<Runner, 'wake'>;
};

export function createGenerationService({ db, atlas, trips, runner }: Tools): GenerationService {
  /** A request that was seen before gets the trip that it made, whatever has changed since. */
  async function startOnce(
    user: User,
    requestKey: string | undefined,
    start: (tx: Transaction) => Promise<string>,
  ): Promise<Generation> {
    const generation = await db.transaction(async (tx) => {
      await lockUser(tx, user.id);
      const earlier = requestKey && (await findByRequestKey(tx, user.id, requestKey));
      return earlier || { id: await start(tx), status: QUEUED.status };
    });
    runner.wake();
    return generation;
  }

  return {
    suggestDates: (user, request) => suggestDates(atlas, user, request),

    generate: (user, request) =>
      startOnce(user, request.requestKey, async (tx) => {
        if (countPicks(request) > 0) requireAccess(user, 'premium');
        const draft = draftTrip(atlas, user, request);
        const reservation = await reservePlan(tx, user);
        const { id } = await insertTrip(tx, { ...draft, ...QUEUED });
        await insertBookings(tx, id, request.bookings);
        await insertStaysBookedElsewhere(tx, id, request.stays);
        await queueJob(tx, { ...reservation, tripId: id, requestKey: request.requestKey });
        return id;
      }),

    async regenerate(user, tripId, requestKey) {
      const generation = await startOnce(user, requestKey, async (tx) => {
        const { id, status } = await trips.lock({ id: tripId, ownerId: user.id }, tx);
        if (status === 'generating') return id;
        await queueJob(tx, { ...(await reservePlan(tx, user)), tripId: id, requestKey });
        await reviseTrip(tx, id, QUEUED);
        return id;
      });
      if (generation.id === tripId.toLowerCase()) return generation;
      throw fieldError('requestKey', 'That key was used for another trip', 'conflict');
    },
  };
}
