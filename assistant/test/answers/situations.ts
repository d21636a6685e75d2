import { fileURLToPath } from 'node:url';

import { openAtlas } from '@daymark/atlas/openAtlas';
import { replySchema } from '@daymark/core/chat/message';

import { booking, stay, tripFor, type Wish } from '../../../planner/test/support/trips';
import type { Situation, Traveller } from '../../src/situation';
import { type LocalAnswerCall, runAnswer } from '../../src/tools/answers/runAnswer';

export const atlas = openAtlas(fileURLToPath(new URL('../../../dist/atlas', import.meta.url)));

export const MONDAY = '2027-05-10';
export const TUESDAY = '2027-05-11';

/** A planned trip that starts on `MONDAY`, seen from London in January. */
export function situationFor(wish: Wish, traveller: Partial<Traveller> = {}): Situation {
  return {
    atlas,
    trip: tripFor(atlas, { startDate: MONDAY, dayTrips: false, ...wish }),
    traveller: {
      tier: 'free',
      homeTimeZone: 'Europe/London',
      passport: null,
      clock: '24h',
      units: 'metric',
      ...traveller,
    },
    now: new Date('2027-01-07T10:00Z'),
  };
}

function fiveNightsIn(placeId: string) {
  return situationFor({
    stops: [[placeId, 5]],
    stays: [stay('Hotel Central', MONDAY, '2027-05-15', atlas.findPlace(placeId))],
  });
}

export const paris = fiveNightsIn('paris');
export const tokyo = fiveNightsIn('tokyo');

/** A town with no guide, in a country with no facts. */
export const unguided = withoutFacts(situationFor({ stops: [['Darkhan, Mongolia', 3]] }));

export const tour = situationFor(
  {
    stops: [
      ['paris', 2],
      ['rome', 3],
      ['london', 2],
    ],
    children: 1,
    childAges: [3],
    stays: [stay('Albergo Sole', '2027-05-12', '2027-05-14')],
    bookings: [
      {
        ...booking(
          'flight',
          ['New York JFK', '2027-05-09T19:00', 'America/New_York', 'JFK'],
          ['Paris Orly', '2027-05-10T08:30', 'Europe/Paris', 'ORY'],
        ),
        carrier: 'Air France',
        number: 'AF11',
        reference: 'ABC123',
      },
    ],
  },
  { homeTimeZone: 'America/New_York', passport: 'US', clock: '12h', units: 'imperial' },
);

function withoutFacts(situation: Situation): Situation {
  const { country } = situation.trip.places[0]!;
  const bare = {
    ...atlas.findCountry(country)!,
    facts: null,
    phrasebook: null,
    entryPolicy: { country, rules: [], source: null },
  };
  return {
    ...situation,
    atlas: { ...atlas, findCountry: (code) => (code === country ? bare : atlas.findCountry(code)) },
  };
}

export function at(situation: Situation, instant: string): Situation {
  return { ...situation, now: new Date(instant) };
}

export function ask(situation: Situation, call: LocalAnswerCall) {
  const answer = runAnswer(situation, call);
  replySchema.parse(answer);
  return answer;
}

export function sightOn({ trip }: Situation, dayIndex: number, index: number) {
  const item = trip.days[dayIndex]!.items.filter(({ kind }) => kind === 'sight')[index]!;
  return { ...item, anchor: { is: 'item', itemId: item.id } as const };
}
