import type { StayEntry } from '@daymark/core/bookings/schedule';

import { describeCheckIn } from '@/components/bookings/scheduleText';

describe('describeCheckIn', () => {
  it.each([
    ['10:55', 'Drop bags'],
    ['15:00', 'Check in'],
    ['01:30', 'Check in'],
    [undefined, 'Check in'],
  ])('labels an arrival at %s "%s"', (time, expected) => {
    expect(describeCheckIn({ time } as StayEntry)).toBe(expected);
  });
});
