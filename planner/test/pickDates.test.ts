import { weekdayOf } from '@daymark/core/time/dates';
import { describe, expect, it } from 'vitest';

import { pickDates } from '../src/pickDates';
import { atlas } from './support/plans';
import { briefFor } from './support/trips';

function pick(month: string, nights: number, today = '2027-01-07', pickedSights: string[] = []) {
  const { stops } = briefFor(atlas, { stops: [['london', nights]] });
  return pickDates(atlas, { stops, month, nights, today, pickedSights });
}

describe('pickDates', () => {
  it('takes in a weekend, and says so', () => {
    const { startDate, reason } = pick('2027-10', 1)!;
    expect(weekdayOf(startDate)).toBe(6);
    expect(reason).toMatch(/^Takes in a weekend.*avoids public holidays$/);
  });

  it('keeps clear of Christmas and of the past', () => {
    const { startDate, endDate } = pick('2027-12', 4, '2027-12-15')!;
    expect([startDate >= '2027-12-15', endDate <= '2027-12-24']).toEqual([true, true]);
  });

  it('waits for a pick to come into season', () => {
    expect(
      pick('2027-04', 2, '2027-01-07', ['london:shakespeares-globe'])!.endDate > '2027-04-23',
    ).toBe(true);
  });

  it('stays inside the month, or gives up', () => {
    expect(pick('2027-02', 21, '2027-02-07')).toMatchObject({
      startDate: '2027-02-07',
      endDate: '2027-02-28',
    });
    expect(pick('2027-02', 21, '2027-02-08')).toBeUndefined();
    expect(pick('2026-12', 1)).toBeUndefined();
  });
});
