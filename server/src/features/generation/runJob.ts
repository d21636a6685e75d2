import type { Atlas } from '@daymark/atlas/atlas';
import type { Stage, TripDetail } from '@daymark/core/trips/trip';
import type { Brief } from '@daymark/planner/brief';

import type { Database } from '../../db/database';
import type { Log } from '../../log';
import { refreshTripInfo } from '../info/store';
import { hasPlan, replacePlan } from '../plans/store';
import { releasePlan } from '../quota/store';
import type { TripService } from '../trips/service';
import { reviseTrip } from '../trips/store';
import { withTransport } from '../trips/surroundings';
import { withPlan } from '../trips/views';
import type { GuideDrafter } from './guideDrafter';
import type { Planner, PlanTask } from './plannerPool';
import { endJob, type Job, LEASE_MS, renewLease, saveStage } from './store';
import { searchBookedTerminals } from './terminalSearches';

/** Only a crash or a database fault earns another try: the planner would fail the same way again. */
export const MAX_TRIES = 3;
const RENEWALS_A_LEASE = 4;

export type JobTools = {
  db: Database;
  atlas: Atlas;
  trips: Pick<TripService, 'read'>;
  planner: Planner;
  draftMissingGuides?: GuideDrafter;
  log: Log;
};

/** Takes a claimed job to its end. If this throws, the lease runs out and the job is claimed again. */
export async function runJob(tools: JobTools, job: Job): Promise<void> {
  const { db } = tools;
  const log = tools.log.child({ tripId: job.tripId });
  if (job.tries > MAX_TRIES) {
    log.error(`A generation was cut short ${MAX_TRIES} times`);
    return giveUp(db, job);
  }
  const heartbeat = setInterval(() => {
    renewLease(db, job).catch((err: unknown) => log.warn({ err }, 'A lease was not renewed'));
  }, LEASE_MS / RENEWALS_A_LEASE);
  try {
    await generate({ ...tools, log }, job);
  } finally {
    clearInterval(heartbeat);
  }
}

async function generate(
  { db, atlas, trips, planner, draftMissingGuides, log }: JobTools,
  job: Job,
): Promise<void> {
  let trip = await trips.read({ id: job.tripId, ownerId: job.userId });
  if (draftMissingGuides) {
    await draftMissingGuides(trip.places);
    // A guide that was just drafted changes its stop's transport.
    trip = { ...trip, stops: withTransport(atlas, trip.stops) };
  }

  let stagesSaved = Promise.resolve();
  let currentStage: Stage | undefined;
  const onStage = (stage: Stage): void => {
    currentStage = stage;
    // In order, but leaving out a stage that was over before its turn came.
    stagesSaved = stagesSaved
      .then(() => (stage === currentStage ? saveStage(db, job, stage) : undefined))
      .catch((err: unknown) => log.warn({ err }, 'A stage was not saved'));
  };
  const planned = await planner
    .plan(toTask(atlas, trip), onStage)
    .catch((err: unknown) => log.error({ err }, 'A trip could not be planned'));
  currentStage = undefined;
  await stagesSaved;
  if (!planned) return giveUp(db, job);

  await endJob(db, job, async (tx, { userId }) => {
    await replacePlan(tx, trip, planned);
    // The owner changes if a guest signs in meanwhile.
    await refreshTripInfo(tx, atlas, withPlan(atlas, { ...trip, ownerId: userId }, planned));
    await reviseTrip(tx, trip.id, { status: 'ready', stage: null });
  });
}

function giveUp(db: Database, job: Job): Promise<void> {
  return endJob(db, job, async (tx, ended) => {
    const status = (await hasPlan(tx, job.tripId)) ? 'ready' : 'failed';
    await reviseTrip(tx, job.tripId, { status, stage: null, generationFailed: true });
    // If a guest has signed in meanwhile, it is now their account that paid.
    await releasePlan(tx, ended);
  });
}

function toTask(atlas: Atlas, trip: TripDetail): PlanTask {
  const brief: Brief = {
    id: trip.id,
    startDate: trip.startDate,
    endDate: trip.endDate,
    adults: trip.adults,
    children: trip.children,
    stops: trip.stops,
    preferences: trip.preferences,
    pickedSights: trip.pickedSights,
    ownSights: trip.ownSights,
    bookings: trip.bookings,
    stays: trip.stays,
  };
  const { days, departure } = trip;
  return {
    brief,
    previous: days.length > 0 ? { days, departure } : undefined,
    terminalSearches: searchBookedTerminals(atlas, trip),
  };
}
