import type { Point } from '@daymark/core/geo/point';

import type { Link } from './answer';

export function mapSearchLink(label: string, query: string): Link {
  return link(label, 'https://www.google.com/maps/search/', { api: '1', query });
}

export function directionsLink(from: Point, to: Point): Link {
  return link('Directions', 'https://www.google.com/maps/dir/', {
    api: '1',
    origin: coordinatesOf(from),
    destination: coordinatesOf(to),
  });
}

export function webSearchLink(label: string, query: string): Link {
  return link(label, 'https://www.google.com/search', { q: query });
}

export function coordinatesOf({ lat, lng }: Point): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

function link(label: string, address: string, query: Record<string, string>): Link {
  return { label, url: `${address}?${new URLSearchParams(query)}` };
}
