import type { Leg } from '@daymark/core/geo/travel';

import type { Traveller } from '../situation';
import { sayCount } from './sentences';
import { sayDuration } from './times';

const KM_A_MILE = 1.609;
const FEET_A_MILE = 5280;
/** Short distances are estimates, so they are rounded to this many metres or feet. */
const SHORT_STEP = 50;

type Reader = Pick<Traveller, 'units'>;

/** "350 m", "2.4 km", "500 ft" or "1.5 miles". */
export function sayDistance(km: number, { units }: Reader): string {
  if (units === 'metric') {
    const metres = roundShort(km * 1000);
    return metres < 1000 ? `${metres} m` : `${roundLong(km).toLocaleString('en')} km`;
  }
  const miles = km / KM_A_MILE;
  const feet = roundShort(miles * FEET_A_MILE);
  return feet < 1000 ? `${feet} ft` : sayCount(roundLong(miles), 'mile');
}

export function sayTemperature(celsius: number, { units }: Reader): string {
  return units === 'metric' ? `${Math.round(celsius)}°C` : `${Math.round(celsius * 1.8 + 32)}°F`;
}

/** "12 minutes on foot" or "25 minutes by metro". */
export function sayLeg({ mode, minutes }: Pick<Leg, 'mode' | 'minutes'>): string {
  const means = mode === 'walk' ? 'on foot' : `by ${mode.replace('-', ' ')}`;
  return `${sayDuration(Math.max(minutes, 1))} ${means}`;
}

function roundShort(length: number): number {
  return Math.max(Math.round(length / SHORT_STEP), 1) * SHORT_STEP;
}

function roundLong(length: number): number {
  return Number(length.toFixed(length < 10 ? 1 : 0));
}
