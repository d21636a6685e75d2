import { openSpansOn } from '@daymark/core/places/hours';
import { expect, it } from 'vitest';

import { parseHours } from '../src/guides/parseHours';

it.each([
  ['24/7', { spans: [[0, 1440]] }],
  ['Tu-Th 10:00-18:00', { weekdays: [2, 3, 4], spans: [[600, 1080]] }],
  ['Sa-Mo,We 10:00-24:00', { weekdays: [6, 7, 1, 3], spans: [[600, 1440]] }],
  ['20:00-02:00', { spans: [[1200, 1560]] }],
  ['Nov-Mar 15 10:00-17:00', { dates: [['11-01', '03-15']], spans: [[600, 1020]] }],
  ['May 10:00-17:00', { dates: [['05-01', '05-31']], spans: [[600, 1020]] }],
  ['Dec 25 off', { dates: [['12-25', '12-25']], spans: [] }],
])('reads %j', (text, rule) => {
  expect(parseHours(text)).toEqual([rule]);
});

it('is not put off by case, spacing, dashes or a short hour', () => {
  expect(parseHours(' tu – SU  9:00 - 13:00 , 15:00-18:00 ; ')).toEqual(
    parseHours('Tu-Su 09:00-13:00,15:00-18:00'),
  );
});

it('lets a later rule override an earlier one', () => {
  const hours = parseHours('Tu-Su 10:00-18:00; Nov-Mar Tu-Su 10:00-17:00; Dec 25,Jan 1 off');
  expect(openSpansOn(hours, '2027-06-01')).toEqual([[600, 1080]]);
  expect(openSpansOn(hours, '2027-01-05')).toEqual([[600, 1020]]);
  expect(openSpansOn(hours, '2027-01-04')).toEqual([]);
  expect(openSpansOn(hours, '2027-01-01')).toEqual([]);
});

it.each([
  ['', 'no hours are given'],
  ['daily 10-6', 'is not like'],
  ['Dec 32 off', 'is not like'],
  ['10:00', 'needs an opening and a closing time'],
  ['10:00-25:00', '"25:00" is not a time'],
  ['10:00-12:00-14:00', 'more than two ends'],
  ['10:00-14:00,13:00-18:00', 'overlap'],
])('refuses %j', (text, message) => {
  expect(() => parseHours(text)).toThrow(message);
});
