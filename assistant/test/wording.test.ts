import { describe, expect, it } from 'vitest';

import { sayDay, sayMonthAndYear } from '../src/wording/days';
import { sayDistance, sayLeg, sayTemperature } from '../src/wording/measures';
import { bullets, sayCount, sayList, sentences } from '../src/wording/sentences';
import { sayDuration, saySpan, sayTime } from '../src/wording/times';

describe('wording', () => {
  it.each([
    ['00:05', '12:05 am'],
    ['12:00', '12:00 pm'],
    ['19:30', '7:30 pm'],
    [1500, '1:00 am'],
  ])('reads %s on a 12-hour clock', (time, said) => {
    expect(sayTime(time, { clock: '12h' })).toBe(said);
  });

  it('ends a span at midnight in words', () => {
    expect(saySpan([540, 1440], { clock: '24h' })).toBe('09:00 to midnight');
  });

  it('names days and months', () => {
    expect(sayDay('2027-05-01')).toBe('Saturday 1 May');
    expect(sayMonthAndYear('2026-02')).toBe('February 2026');
  });

  it('gives durations in hours and minutes', () => {
    expect([1, 60, 150].map(sayDuration)).toEqual(['1 minute', '1 hour', '2 hours 30 minutes']);
    expect(sayLeg({ mode: 'cable-car', minutes: 9 })).toBe('9 minutes by cable car');
  });

  it.each([
    [0.01, '50 m', '50 ft'],
    [0.99, '1 km', '0.6 miles'],
    [1.61, '1.6 km', '1 mile'],
    [1234.4, '1,234 km', '767 miles'],
  ])('rounds %s km in both units', (km, metric, imperial) => {
    expect(sayDistance(km, { units: 'metric' })).toBe(metric);
    expect(sayDistance(km, { units: 'imperial' })).toBe(imperial);
  });

  it('converts temperatures, with no minus zero', () => {
    expect(sayTemperature(20, { units: 'imperial' })).toBe('68°F');
    expect(sayTemperature(-0.2, { units: 'metric' })).toBe('0°C');
  });

  it('builds lists and paragraphs from the parts that are there', () => {
    expect(sayList(['a', 'b', 'c'], 'or')).toBe('a, b or c');
    expect(sayCount(2, 'child', 'children')).toBe('2 children');
    expect(sentences('yes', false, 'Is it far?', '')).toBe('Yes. Is it far?');
    expect(bullets(['one', undefined, 'two'])).toBe('• one\n• two');
  });
});
