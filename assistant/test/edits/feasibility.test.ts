import { findConflicts } from '@daymark/core/plan/conflicts';
import { everyDay, everyItem } from '@daymark/core/plan/day';
import { toClockTime } from '@daymark/core/time/clock';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Situation } from '../../src/situation';
import { partOfDaySchema } from '../../src/tools/arguments';
import { editCallSchema } from '../../src/tools/edits/editCall';
import { runEdits } from '../../src/tools/edits/runEdits';
import { at, paris, situationFor, tour, unguided } from '../answers/situations';
import { applyProposal } from '../support/conversation';

const SEED = 4;
const RUN_COUNT = Number(process.env.EDIT_RUN_COUNT ?? 15);
const MESSAGES_PER_RUN = 3;
const TIMEOUT_MS = RUN_COUNT * 3000;

/** Any edit call that refers to the items, venues and dates of the situation's trip. */
function arbitraryCall({ trip }: Situation) {
  const itemId = fc.constantFrom(...everyItem(trip).map(({ id }) => id));
  const date = fc.constantFrom(...everyDay(trip).map((day) => day.date));
  const time = fc
    .integer({ min: 28, max: 92 })
    .map((quarterHours) => toClockTime(quarterHours * 15));
  const minutes = fc.constantFrom(15, 60, 180);
  const partOfDay = fc.constantFrom(...partOfDaySchema.options);
  const museums = { words: 'museums', categories: ['museum'], tags: [] };
  const activity = fc.oneof(
    fc
      .constantFrom('unknown', ...Object.keys(trip.venues))
      .map((venueId) => ({ is: 'venue', venueId })),
    fc.constantFrom<object>(
      { is: 'kind', ...museums },
      { is: 'food', words: 'pizza', diets: [] },
      { is: 'own', title: 'Cooking class', kind: 'sight' },
      { is: 'anything' },
    ),
  );
  const when = fc.oneof(
    fc.record({ date, time }, { requiredKeys: [] }),
    fc.record({ date, partOfDay }),
    fc.record({ afterItemId: itemId }),
    fc.record({ position: fc.constantFrom('first', 'last') }),
  );
  const reshaping = fc.oneof(
    fc.record({
      is: fc.constantFrom(
        'slower',
        'fuller',
        'different',
        'rain',
        'children',
        'less-walking',
        'cheaper',
      ),
    }),
    fc.record({
      is: fc.constantFrom('late-start', 'early-start', 'early-finish', 'early-night'),
      time,
    }),
    fc.record({ is: fc.constant('free'), partOfDay }),
    fc.record({
      is: fc.constantFrom('more-of', 'fewer-of', 'none-of'),
      kind: fc.constant(museums),
    }),
  );
  const argumentsByTool: Record<string, Record<string, fc.Arbitrary<unknown>>> = {
    add: { activity, when },
    swap: { itemId, activity },
    remove: { itemId },
    move: { itemId, when },
    shift: { itemId, minutes, direction: fc.constantFrom('earlier', 'later') },
    resize: { itemId, minutes, direction: fc.constantFrom('longer', 'shorter', 'exactly') },
    exchangeItems: { itemId, otherItemId: itemId },
    reshape: { reshaping, dates: fc.uniqueArray(date, { minLength: 1, maxLength: 2 }) },
    exchangeDays: { date, otherDate: date },
    runLate: { minutes },
    dayTrip: { date },
    cancelDayTrip: { date },
  };
  const calls = Object.entries(argumentsByTool).map(([tool, fields]) =>
    fc.record({ ...fields, tool: fc.constant(tool) }),
  );
  return fc.oneof(...calls).map((call) => editCallSchema.parse(call));
}

const arbitraryMessage = (situation: Situation) =>
  fc.array(arbitraryCall(situation), { minLength: 1, maxLength: 2 });

it.each([
  ['one city', paris],
  ['several stops with a flight', tour],
  ['a town with no guide', unguided],
  ['a trip with day trips', situationFor({ stops: [['tokyo', 7]], dayTrips: true })],
  ['a trip that is under way', at(paris, '2027-05-11T11:00Z')],
])(
  'every proposal for %s applies and leaves feasible days',
  { timeout: TIMEOUT_MS },
  (_, initial) => {
    let proposalCount = 0;
    const property = fc.property(fc.gen(), (generate) => {
      let situation = initial;
      for (let index = 0; index < MESSAGES_PER_RUN; index += 1) {
        const reply = runEdits(situation, generate(arbitraryMessage, situation));
        if (!reply.proposal) continue;
        proposalCount += 1;
        situation = applyProposal(situation, reply);
        const { trip } = situation;
        expect(everyDay(trip).flatMap((day) => findConflicts(day, trip))).toEqual([]);
      }
    });
    fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
    expect(proposalCount).toBeGreaterThan(RUN_COUNT / 2);
  },
);
