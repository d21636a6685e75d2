import type { Span } from '@daymark/core/time/clock';

import { type Draft, spotOf } from '../draft';
import type { Setting } from '../setting/setting';
import type { Frame, Stretch } from './frame';

/**
 * Bookings that contradict each other or the stops would put the travellers in two places at once.
 * The bookings stand, and the transfers, errands and free time around them give way.
 */
export function withoutClashes({ travelMinutes }: Setting, frame: Frame): Frame {
  const clash = (one: Draft, errand: Draft): boolean => {
    const [from, to] = [spotOf(one.entry), spotOf(errand.entry)];
    const way = from && to && errand.entry.kind === 'rest' ? travelMinutes(from, to) : 0;
    return overlap([one.span[0], one.span[1] + way], errand.span);
  };
  const fixed = frame.fixed.filter(({ entry }) => entry.kind === 'booking');
  for (const draft of frame.fixed) {
    if (!fixed.some((other) => other === draft || clash(other, draft))) fixed.push(draft);
  }
  const busy = fixed.filter(({ entry, span }) => entry.kind !== 'booking' || span[1] > span[0]);
  const stretches: Stretch[] = [];
  for (const stretch of frame.stretches) {
    const obstacles = [...busy, ...stretches].filter(({ span }) => overlap(span, stretch.span));
    const end = Math.min(stretch.span[1], ...obstacles.map(({ span }) => span[0]));
    if (end > stretch.span[0]) stretches.push(endingBy(stretch, end));
  }
  return { ...frame, fixed, stretches };
}

function overlap(one: Span, other: Span): boolean {
  return one[0] < other[1] && other[0] < one[1];
}

function endingBy(stretch: Stretch, end: number): Stretch {
  const { span, hours } = stretch;
  return { ...stretch, span: [span[0], end], hours: [hours[0], Math.min(hours[1], end)] };
}
