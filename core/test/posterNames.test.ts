import { describe, expect, it } from 'vitest';

import { getFallbackPosterName } from '../src/places/posterNames';

describe('getFallbackPosterName', () => {
  it("uses the scene of the place's country", () => {
    const lyon = { id: 'lyon', country: 'FR', lat: 45.8, guide: 'short' } as const;
    expect(getFallbackPosterName(lyon)).toBe('generic-old-town');
  });

  it("prefers a guide's own scene to its country's", () => {
    const chamonix = { id: 'chamonix', country: 'FR', lat: 45.9, guide: 'short' } as const;
    expect(getFallbackPosterName(chamonix)).toBe('generic-mountains');
  });

  it.each([
    [19.7, 'generic-tropics'],
    [42.4, 'generic-town'],
    [64.8, 'generic-north'],
  ])('maps latitude %d to %s in a country with no single scene', (lat, expected) => {
    expect(getFallbackPosterName({ id: 'g1', country: 'US', lat, guide: null })).toBe(expected);
  });
});
