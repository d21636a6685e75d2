import { durationOf, type PlanItem } from '@daymark/core/plan/item';
import { roundDownToFive, roundUpToFive } from '@daymark/core/time/clock';

import { sentences } from '../../wording/sentences';
import { sayDuration } from '../../wording/times';
import { dayOf, type Draft, type Outcome, withHold } from './draft/draft';
import { lasting, withItem } from './draft/items';
import type { Asked } from './editCall';
import { fitFirmly } from './fitting/fitDay';
import { leastHarmful } from './fitting/leastHarmful';
import { settle, tidy } from './fitting/settle';
import { claimed } from './move';
import { sayDate, sayItem } from './wording/say';
import { whyNot } from './wording/whyNot';

const LEAST_MINUTES = 10;
/** What "longer" and "shorter" mean with no figure. */
const LONGER = { share: 0.5, least: 30, most: 60, atAPinch: 15 };
const SHORTER_SHARE = 0.65;

export function resize(draft: Draft, item: PlanItem, asked: Asked<'resize'>): Outcome {
  const lengths = lengthsFor(durationOf(item), asked).filter(
    (minutes) => minutes !== durationOf(item),
  );
  return (
    leastHarmful(draft, lengths, (minutes) => resizeTo(draft, item, minutes)) ?? {
      draft: withHold(draft, item.id, { keepsLength: true }),
      text: `${sayItem(item)} already has ${asked.direction === 'shorter' ? 'only ' : ''}${sayDuration(durationOf(item))}`,
    }
  );
}

function lengthsFor(current: number, { direction, minutes }: Asked<'resize'>): number[] {
  if (direction === 'exactly') return [minutes ?? current];
  if (direction === 'shorter') {
    const wanted = minutes ? current - minutes : roundDownToFive(current * SHORTER_SHARE);
    return [Math.min(current, Math.max(LEAST_MINUTES, wanted))];
  }
  const usual = Math.min(
    LONGER.most,
    Math.max(LONGER.least, roundUpToFive(current * LONGER.share)),
  );
  return [...new Set(minutes ? [minutes] : [usual, LONGER.least])].map((extra) => current + extra);
}

function resizeTo(draft: Draft, item: PlanItem, minutes: number): Outcome {
  const day = dayOf(draft, item);
  const name = `${sayItem(item)} on ${sayDate(draft, day)}`;
  const resized = withLength(draft, item, minutes);
  if (resized)
    return {
      draft: resized,
      text: `${name} gets ${sayDuration(minutes)} instead of ${sayDuration(durationOf(item))}`,
    };

  const extra = [LONGER.most, LONGER.least, LONGER.atAPinch].find(
    (each) => durationOf(item) + each < minutes && withLength(draft, item, durationOf(item) + each),
  );
  return {
    draft,
    text: sentences(
      `I can't give ${name} ${sayDuration(minutes)}`,
      whyNot(draft, lasting(item, minutes), day),
    ),
    choices: extra ? [`Extend ${name} by ${sayDuration(extra)}`] : [],
  };
}

function withLength(draft: Draft, item: PlanItem, minutes: number): Draft | undefined {
  const resized = lasting(claimed(item), minutes);
  // A length of a whole day wraps round the clock.
  if (durationOf(resized) !== minutes) return undefined;
  const changed = withHold(withItem(draft, resized), item.id, { keepsLength: true });
  return minutes < durationOf(item)
    ? tidy(changed, item.dayId)
    : settle(fitFirmly(changed, item.dayId));
}
