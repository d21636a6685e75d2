import type { TransportType } from '@daymark/core/bookings/transport';
import { roundUpToFive } from '@daymark/core/time/clock';

/** Speeds made good along the straight line, and the minutes lost at the two ends. */
const PACES: Record<
  TransportType,
  { kmh: number; slowest: number; fastest: number; lost: number }
> = {
  flight: { kmh: 800, slowest: 480, fastest: 1150, lost: 45 },
  train: { kmh: 150, slowest: 25, fastest: 320, lost: 20 },
  bus: { kmh: 62, slowest: 20, fastest: 110, lost: 20 },
  ferry: { kmh: 36, slowest: 10, fastest: 80, lost: 15 },
  cruise: { kmh: 30, slowest: 0.01, fastest: 50, lost: 120 },
};
const SLACK_MINUTES = { early: 20, late: 120 };

/** From leaving to arriving on a given vehicle. The planner's estimate is door to door, on one of its own choice. */
export function usualMinutesAboard(type: TransportType, km: number): number {
  return roundUpToFive(PACES[type].lost + (km / PACES[type].kmh) * 60);
}

export function isBelievable(type: TransportType, km: number, minutes: number): boolean {
  const { slowest, fastest } = PACES[type];
  return (
    minutes > Math.max(0, (km / fastest) * 60 - SLACK_MINUTES.early) &&
    minutes <= (km / slowest) * 60 + SLACK_MINUTES.late
  );
}
