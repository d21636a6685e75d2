import { weeksOf } from '@/lib/calendar';
import { createFormatter, formatSeasons } from '@/lib/format';

const british = createFormatter({
  clock: '24',
  units: 'metric',
  dateOrder: 'day-first',
  firstWeekday: 1,
});
const american = createFormatter({
  clock: '12',
  units: 'imperial',
  dateOrder: 'month-first',
  firstWeekday: 7,
});

describe('Formatting', () => {
  it('reads both ends of the 12-hour clock rightly', () => {
    expect(['00:05', '12:05', '13:00', '24:00'].map(american.time)).toEqual([
      '12:05\u00a0AM',
      '12:05\u00a0PM',
      '1\u00a0PM',
      '12\u00a0AM',
    ]);
  });

  it('writes ranges within and across months', () => {
    expect(british.dateRange('2027-05-10', '2027-05-10')).toBe('10 May');
    expect(british.dateRange('2027-12-30', '2028-01-02')).toBe('30 Dec – 2 Jan');
    expect(american.dateRange('2027-05-10', '2027-05-14')).toBe('May 10–14');
  });

  it('converts units', () => {
    expect([british.temperature(-0.2), american.temperature(-40), american.distance(5)]).toEqual([
      '0°',
      '-40°',
      '3.1 mi',
    ]);
  });

  it('joins best months into seasons, over New Year too', () => {
    expect(formatSeasons([1, 2, 7, 11, 12])).toBe('Jul, Nov–Feb');
    expect(formatSeasons([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])).toBe('All year');
  });

  it("starts a calendar page on the phone's first weekday", () => {
    expect([1, 6, 7].map((first) => weeksOf('2027-08', first)[0]![0])).toEqual([
      '2027-07-26',
      '2027-07-31',
      '2027-08-01',
    ]);
  });
});
