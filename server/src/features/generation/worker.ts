import { randomUUID } from 'node:crypto';

import { extendAtlas } from '@daymark/atlas/additions/extendAtlas';
import { openAtlas } from '@daymark/atlas/openAtlas';
import { daySchema, everyDay, toPlan } from '@daymark/core/plan/day';
import { addDays } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';
import { preferencesSchema } from '@daymark/core/trips/preferences';
import type { PlannedTrip } from '@daymark/planner/brief';
import { planTrip } from '@daymark/planner/planTrip';
import { workerData } from 'piscina';

import { withTransport } from '../trips/surroundings';
import type { WorkerSetup, WorkerTask } from './plannerPool';
import { reuseTerminalSearches } from './terminalSearches';

const WARM_UP_NIGHTS = 3;

const { atlasDir, additionsDirectory }: WorkerSetup = workerData;
const atlas = extendAtlas(openAtlas(atlasDir), additionsDirectory);
warmUp();

export default function plan({
  brief,
  previous,
  terminalSearches = [],
  stages,
}: WorkerTask): PlannedTrip {
  const planned = planTrip(reuseTerminalSearches(atlas, terminalSearches), brief, {
    previous,
    onStage: (stage) => stages.postMessage(stage),
  });
  // A plan that a phone would refuse to read must fail here, where it costs the traveller nothing.
  const days = daySchema.array().parse(everyDay(planned));
  return { ...toPlan(days), unplaced: planned.unplaced };
}

/** Plans a trip for nobody, so that the first traveller does not wait for code and data to load. */
function warmUp(): void {
  const { date } = wallClockAt(new Date(), 'UTC');
  const stops = atlas.destinations.slice(0, 1).map((place) => ({ place, nights: WARM_UP_NIGHTS }));
  try {
    planTrip(
      atlas,
      {
        id: randomUUID(),
        startDate: date,
        endDate: addDays(date, WARM_UP_NIGHTS),
        adults: 2,
        children: 0,
        stops: withTransport(atlas, stops),
        preferences: preferencesSchema.parse({}),
        pickedSights: [],
        ownSights: [],
        bookings: [],
        stays: [],
      },
      {},
    );
  } catch (error) {
    // One trip that cannot be planned is no reason to refuse all others.
    process.emitWarning(`The planner could not warm up. ${String(error)}`);
  }
}
