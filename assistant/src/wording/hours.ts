import { isAllDay } from '@daymark/core/places/hours';
import type { Span } from '@daymark/core/time/clock';

import type { Traveller } from '../situation';
import { sayList } from './sentences';
import { saySpan } from './times';

/** One day's hours, to follow "is usually": "open 09:00 to 18:00" or "closed". */
export function sayHours(spans: Span[], reader: Pick<Traveller, 'clock'>): string {
  if (spans.length === 0) return 'closed';
  if (spans.some(isAllDay)) return 'open at all hours';
  return `open ${sayList(spans.map((span) => saySpan(span, reader)))}`;
}
