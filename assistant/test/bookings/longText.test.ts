import { addDays } from '@daymark/core/time/dates';
import { expect, it } from 'vitest';

import { readConfirmation, TooManyLegsError } from '../../src/bookings/readConfirmation';
import { atlas } from '../answers/situations';

const readText = (text: string) => readConfirmation(atlas, text, '2027-03-01');

const buildItinerary = (legCount: number) =>
  Array.from(
    { length: legCount },
    (_, index) =>
      `Flight TP1351, ${addDays('2027-05-06', index)}\nLondon (LHR) 07:10\nLisbon (LIS) 09:55\n`,
  ).join('');

it('reads as many legs as a trip holds', () => {
  expect(readText(buildItinerary(100))).toHaveLength(100);
});

it.each([101, 1000])('refuses %i distinct legs', (legCount) => {
  expect(() => readText(buildItinerary(legCount))).toThrow(TooManyLegsError);
});

it('reads a leg that follows many copies of other legs', () => {
  const lastLeg = 'Flight TP1364, 2027-06-01\nLisbon (LIS) 16:05\nLondon (LHR) 18:50';
  const legs = readText(buildItinerary(2).repeat(500) + lastLeg);
  expect(legs.map(({ number }) => number)).toEqual(['TP1351', 'TP1351', 'TP1364']);
});

it('reads a group booking that repeats its legs for every passenger', () => {
  const tickets = Array.from(
    { length: 55 },
    (_, index) => `Passenger ${index + 1}\n${buildItinerary(4)}`,
  );
  expect(readText(tickets.join(''))).toHaveLength(4);
});
