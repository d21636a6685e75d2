import { expect, it } from 'vitest';

import { tripRequestSchema } from '../src/trips/request';

const REQUEST = { placeId: 'lisbon', adults: 2, startDate: '2027-05-10', endDate: '2027-05-13' };
const NO_DATES = { startDate: undefined, endDate: undefined };

it.each([
  {},
  { endDate: '2027-05-10' },
  { endDate: '2027-06-09' },
  { ...NO_DATES, month: '2027-06', nights: 21 },
])('accepts %j', (change) => {
  expect(tripRequestSchema.parse({ ...REQUEST, ...change })).toMatchObject({
    pace: 'balanced',
    children: 0,
  });
});

it.each([
  [{ endDate: '2027-05-09' }, 'endDate', 'The trip must end on or after its first day'],
  [{ endDate: '2027-06-10' }, 'endDate', 'A trip can last up to 30 nights'],
  [{ startDate: '2027-02-30' }, 'startDate', 'Use a real date such as 2027-05-10'],
  [NO_DATES, 'startDate', 'Choose your dates'],
  [{ ...NO_DATES, month: '2027-06', nights: 22 }, 'nights', 'Choose 1 to 21 nights'],
  [{ adults: 13 }, 'adults', 'Choose 1 to 12 adults'],
  [
    { laterStops: [{ placeId: 'rome', nights: 3 }] },
    'laterStops',
    'Leave at least one night for each stop',
  ],
  [{ childAges: [4] }, 'childAges', 'There are more ages than children'],
  [
    { endDate: '2027-05-10', arrivalTime: '15:00', departureTime: '10:00' },
    'departureTime',
    'On a one-day trip, leave later than you arrive',
  ],
])('names the field at fault in %j', (change, field, message) => {
  expect(tripRequestSchema.safeParse({ ...REQUEST, ...change }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});
