import { z } from 'zod';

import { placeIdSchema } from '../places/place';
import { typedText } from '../text';
import { MAX_OWN_SIGHTS, MAX_PICKS } from './limits';

/** A sight that is in no guide. Its plan item carries its id as `sightId`. */
export const ownSightSchema = z.object({
  id: z.uuid(),
  name: typedText(120).min(1, 'Give it a name'),
  minutes: z.int().min(15).max(480).multipleOf(5),
  /** The stop that it belongs to, and its neighbourhood if the traveller knows it. */
  placeId: placeIdSchema,
  areaId: typedText(160).nullable().default(null),
});

/** "Pick what to see". */
export const picksSchema = z.object({
  pickedSights: z
    .array(typedText(160))
    .max(MAX_PICKS, `Pick at most ${MAX_PICKS} sights`)
    .default([]),
  ownSights: z
    .array(ownSightSchema)
    .max(MAX_OWN_SIGHTS, `Add at most ${MAX_OWN_SIGHTS} of your own`)
    .default([]),
});

/** A pick that is not in the plan: why, and what would let it in. */
export const unplacedSchema = z.object({
  sightId: z.string(),
  name: z.string(),
  reason: z.string(),
  remedy: z.string(),
  /** The index of the pick's stop. Set only when one more night there is possible and may help. */
  extendableStopIndex: z.int().min(0).optional(),
});

export type OwnSight = z.infer<typeof ownSightSchema>;
export type Picks = z.infer<typeof picksSchema>;
export type Unplaced = z.infer<typeof unplacedSchema>;

export function countPicks({ pickedSights, ownSights }: Picks): number {
  return pickedSights.length + ownSights.length;
}

export function pickedIds({ pickedSights, ownSights }: Picks): string[] {
  return [...pickedSights, ...ownSights.map(({ id }) => id)];
}
