import { describeJourney } from '@/lib/bookingText';
import { createFormatter } from '@/lib/format';
import { readPhoneSettings } from '@/lib/settings';

describe('describeJourney', () => {
  const overnightFlight = {
    departAt: '2027-06-01T13:10+01:00',
    departTz: 'Europe/London',
    arriveAt: '2027-06-02T10:55+09:00',
    arriveTz: 'Asia/Tokyo',
  };
  const describeOn = (date: string) =>
    describeJourney(overnightFlight, date, createFormatter(readPhoneSettings()));

  it('gives the whole duration on the departure date', () => {
    expect(describeOn('2027-06-01')).toBe('13\u00a0h\u00a045 · Arrives 10:55, 2 Jun');
  });

  it('gives the departure on a later date', () => {
    expect(describeOn('2027-06-02')).toBe('Left 13:10, 1 Jun · Arrives 10:55, 2 Jun');
  });
});
