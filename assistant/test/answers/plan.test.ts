import { everyDay } from '@daymark/core/plan/day';
import { durationOf } from '@daymark/core/plan/item';
import { legBetween } from '@daymark/core/plan/legs';
import { describe, expect, it } from 'vitest';

import { type AnswerCall, answerCallSchema } from '../../src/tools/answers/answerCall';
import type { Anchor } from '../../src/tools/arguments';
import { sayDuration } from '../../src/wording/times';
import {
  ask,
  at,
  atlas,
  paris,
  sightOn,
  situationFor,
  tokyo,
  tour,
  TUESDAY,
  unguided,
} from './situations';

const louvre = atlas.findGuide('paris')!.sights.find(({ name }) => name.startsWith('Louvre'))!;

describe('aboutTrip', () => {
  it.each([
    ['dates', paris, /Monday 10 May.*Saturday 15 May.*5 nights/],
    ['dates', tour, /3 in Rome from Wednesday 12 May/],
    ['party', tour, /2 adults and 1 child \(aged 3\)/],
    ['stay', tour, /Albergo Sole.*No stay is saved for the nights of Monday 10 May/],
    ['bookings', paris, /^No flights, trains/],
    [
      'bookings',
      tour,
      /AF11 leaves New York JFK at 7:00 pm on Sunday 9 May.*8:30 am on Monday 10 May/,
    ],
    ['missing', tour, /No journey home.*getting to Rome on Wednesday 12 May/s],
    ['next', tour, /hasn't started yet. Your flight AF11/],
    ['next', at(paris, '2027-06-01T00:00Z'), /ended on Saturday 15 May/],
    ['book-ahead', paris, /must be booked ahead:.*• Louvre/s],
    ['cost', tokyo, /the equivalent of €\d+/],
    ['walking', tour, /\d miles? a day/],
    ['walking', unguided, /can't measure/],
    ['busiest', paris, /^\w+day \d+ May is the busiest/],
    ['day-trips', paris, /within reach:.*Giverny/s],
  ] as const)('answers %s', (asks, situation, expected) => {
    expect(ask(situation, { tool: 'aboutTrip', asks }).text).toMatch(expected);
  });

  it("says what is next by the destination's clock", () => {
    const next = tokyo.trip.days[1]!.items.find(({ startTime }) => startTime > '13:00')!;
    const { text } = ask(at(tokyo, '2027-05-11T04:00Z'), { tool: 'aboutTrip', asks: 'next' });
    expect(text).toMatch(new RegExp(`^Next is .* at ${next.startTime}, in `));
  });
});

describe('aboutDay', () => {
  const { items } = paris.trip.days[1]!;

  it('lists the day in order', () => {
    const { text } = ask(paris, { tool: 'aboutDay', asks: 'schedule', date: TUESDAY });
    expect(text.split('\n')).toEqual([
      'On Tuesday 11 May:',
      ...items.map((item) => `• ${item.startTime} ${item.title}`),
    ]);
  });

  it('keeps to the part of the day asked about', () => {
    const { text } = ask(paris, {
      tool: 'aboutDay',
      asks: 'meals',
      date: TUESDAY,
      partOfDay: 'evening',
    });
    expect(text).toContain(items.find(({ meal }) => meal === 'dinner')!.startTime);
    expect(text).not.toContain('lunch');
  });

  it('says when to leave the hotel, and calls the next day tomorrow', () => {
    const { text } = ask(at(paris, '2027-05-10T18:00Z'), {
      tool: 'aboutDay',
      asks: 'start',
      date: TUESDAY,
    });
    expect(text).toMatch(new RegExp(`^Tomorrow you start at ${items[0]!.startTime}.*leave by`));
  });

  it('says when a date is outside the trip', () => {
    expect(ask(paris, { tool: 'aboutDay', asks: 'end', date: '2027-05-20' }).text).toContain(
      'outside this trip',
    );
  });
});

describe('aboutThing', () => {
  it("gives the plan's own times and order", () => {
    const first = sightOn(tokyo, 2, 0);
    const about = (asks: 'when' | 'how-long' | 'after') =>
      ask(tokyo, { tool: 'aboutThing', asks, thing: first.anchor }).text;
    expect(about('when')).toContain(
      `Wednesday 12 May, from ${first.startTime} to ${first.endTime}`,
    );
    expect(about('how-long')).toContain(sayDuration(durationOf(first)));
    expect(about('after')).toContain(sightOn(tokyo, 2, 1).title);
  });

  it('gives a closing day, and a day on which it is open', () => {
    const thing = { is: 'venue', venueId: louvre.id } as const;
    const { text } = ask(paris, { tool: 'aboutThing', asks: 'hours', thing, date: TUESDAY });
    expect(text).toMatch(
      /^On Tuesday 11 May .* is usually closed. On Monday 10 May it's open 09:00/,
    );
  });

  it('asks again about an item that has gone', () => {
    const { text } = ask(paris, {
      tool: 'aboutThing',
      asks: 'when',
      thing: { is: 'item', itemId: 'gone' },
    });
    expect(text).toContain('Which place do you mean?');
  });
});

describe('route', () => {
  it('agrees with the estimate that the plan uses', () => {
    const [from, to] = [sightOn(tokyo, 1, 0), sightOn(tokyo, 1, 1)];
    const { minutes } = legBetween(
      tokyo.trip.venues[from.sightId!]!,
      tokyo.trip.venues[to.sightId!]!,
      tokyo.trip,
    );
    expect(ask(tokyo, { tool: 'route', from: from.anchor, to: to.anchor }).text).toContain(
      ` is about ${sayDuration(minutes)}`,
    );
  });

  it('starts the way to the hotel at the airport booked', () => {
    expect(ask(tour, { tool: 'route', to: { is: 'stay' } }).text).toMatch(/^Orly Airport/);
  });

  it('estimates the way to a later stop from the one before', () => {
    expect(ask(tour, { tool: 'route', to: { is: 'place', placeId: 'london' } }).text).toMatch(
      /^London is 89\d miles from Rome.*by air/,
    );
  });
});

describe('every question about a plan', { timeout: 30_000 }, () => {
  const asksOf = (tool: string) =>
    answerCallSchema.options.flatMap(({ shape }) =>
      shape.tool.value === tool && 'asks' in shape ? shape.asks.options : [],
    );

  it.each([
    ['several stops', tour],
    ['a trip under way', at(tour, '2027-05-12T09:00Z')],
    ['no guide', unguided],
    ['one day', situationFor({ stops: [['lisbon', 0]] })],
    ['day trips', situationFor({ stops: [['lisbon', 6]], dayTrips: true })],
  ])('gets whole sentences on %s', (_, situation) => {
    const days = everyDay(situation.trip);
    const things: Anchor[] = [
      { is: 'stay' },
      { is: 'place', placeId: 'rome' },
      ...days.flatMap(({ items }) => items.map(({ id }) => ({ is: 'item', itemId: id }) as const)),
    ];
    const calls = [
      ...asksOf('aboutTrip').map((asks) => ({ tool: 'aboutTrip', asks })),
      ...asksOf('aboutDay').flatMap((asks) =>
        days.map(({ date }) => ({ tool: 'aboutDay', asks, date })),
      ),
      ...asksOf('aboutThing').flatMap((asks) =>
        things.map((thing) => ({ tool: 'aboutThing', asks, thing })),
      ),
      ...things.flatMap((thing) => [
        { tool: 'route', to: thing },
        { tool: 'findSights', near: thing },
      ]),
    ] as AnswerCall[];
    const isBroken = (text: string) =>
      /^$|^\p{Ll}|undefined|null|NaN|Infinity|false|\.\.| [,.]| {2}/u.test(text);
    expect(calls.map((call) => ask(situation, call).text).filter(isBroken)).toEqual([]);
  });
});
