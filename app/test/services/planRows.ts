import { getDisplayTime } from '@/lib/planRows';

describe('the time shown on a booking row', () => {
  const train = { id: 'train', departAt: '2027-02-12T07:01:00Z', departTz: 'Europe/London' };

  it("is the ticket's when the day is in another time zone", () => {
    const item = { bookingId: train.id, startTime: '08:01' };
    expect(getDisplayTime(item, '2027-02-12', [train])).toBe('07:01');
  });

  it("is the item's own on a later date of the journey", () => {
    const item = { bookingId: train.id, startTime: '00:00' };
    expect(getDisplayTime(item, '2027-02-13', [train])).toBe('00:00');
  });
});
