import { describe, expect, it } from 'vitest';

import { estimateLeg, TAXI_TRANSPORT } from '../src/geo/travel';
import { north } from './plan/sampleTrip';

function estimateWithWalkLink(minutes: number) {
  const links = [
    { areaIds: ['gate', 'ruins'] as [string, string], mode: 'walk' as const, minutes },
  ];
  return estimateLeg(
    { ...north(0), areaId: 'gate' },
    { ...north(1), areaId: 'ruins' },
    { transport: { ...TAXI_TRANSPORT, links }, lessWalking: false },
  );
}

describe('estimateLeg', () => {
  it('replaces a 25-minute walk link with a faster ride', () => {
    expect(estimateWithWalkLink(25).mode).toBe('taxi');
  });

  it('treats a 45-minute walk link as the only route', () => {
    expect(estimateWithWalkLink(45)).toMatchObject({ mode: 'walk', minutes: 45 });
  });
});
