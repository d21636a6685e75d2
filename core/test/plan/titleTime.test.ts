import { describe, expect, it } from 'vitest';

import { splitTitleTime } from '../../src/plan/titleTime';

describe('a time typed into a title', () => {
  it.each([
    ['Fado at 9pm', 'Fado', '21:00'],
    ['Fado  9:30 P.M.', 'Fado', '21:30'],
    ['19:30 - Dinner', 'Dinner', '19:30'],
    ['Dinner at 8 with Ana', 'Dinner with Ana', '20:00'],
    ['Breakfast at 7', 'Breakfast', '07:00'],
    ['Cooking class @4', 'Cooking class', '16:00'],
    ['Tour at 10.15', 'Tour', '10:15'],
    ['Taxi 05:40', 'Taxi', '05:40'],
    ['Apéro 18h30', 'Apéro', '18:30'],
    ['Picnic at noon', 'Picnic', '12:00'],
    ['Club (12:05am)', 'Club', '00:05'],
    ['Tram 28 at 12:05 PM', 'Tram 28', '12:05'],
  ])('reads %s', (text, title, time) => {
    expect(splitTitleTime(text)).toEqual({ title, time });
  });

  it.each([
    'Tram 28',
    'Pier 17',
    'Tickets 12.50',
    'Meet at 10 Downing Street',
    'The 3 amigos',
    'Midnight mass',
    'Party at 25:00',
    'Lunch at 13pm',
    '9pm',
    '',
  ])('leaves "%s" alone', (text) => {
    expect(splitTitleTime(text)).toBeUndefined();
  });
});
