import { MAX_OWN_SIGHTS, MAX_PICKS } from '@daymark/core/trips/limits';
import { type OwnSight, ownSightSchema, pickedIds, type Picks } from '@daymark/core/trips/picks';
import { z } from 'zod';

/** Picks as the picker holds them. */
export const selectionSchema = z.object({
  /** Each ticked sight, with the stop where it was ticked so that it leaves with that stop. */
  ticks: z.array(z.object({ id: z.string(), placeId: z.string().optional() })),
  /** Ticked or not, so that a slip of the thumb loses nothing that was typed. */
  ownSights: z.array(ownSightSchema),
});

export type Selection = z.infer<typeof selectionSchema>;

type Tick = Selection['ticks'][number];

export function selectionOf(picks: Picks): Selection {
  return { ticks: pickedIds(picks).map((id) => ({ id })), ownSights: picks.ownSights };
}

export function picksAt({ ticks, ownSights }: Selection, places: { id: string }[]): Picks {
  const ids = ticks
    .filter(({ placeId }) => !placeId || places.some(({ id }) => id === placeId))
    .map(({ id }) => id);
  return {
    pickedSights: ids.filter((id) => !ownSights.some((own) => own.id === id)),
    ownSights: ownSights.filter(({ id }) => ids.includes(id)),
  };
}

export function isTicked({ ticks }: Selection, id: string): boolean {
  return ticks.some((tick) => tick.id === id);
}

export function withTick(selection: Selection, { id, placeId }: Tick, isOn: boolean): Selection {
  const others = selection.ticks.filter((tick) => tick.id !== id);
  return { ...selection, ticks: isOn ? [...others, { id, placeId }] : others };
}

export function withOwnSight(selection: Selection, sight: OwnSight): Selection {
  const others = selection.ownSights.filter(({ id }) => id !== sight.id);
  return withTick({ ...selection, ownSights: [sight, ...others] }, sight, true);
}

export function isTooMany({ pickedSights, ownSights }: Picks): boolean {
  return pickedSights.length > MAX_PICKS || ownSights.length > MAX_OWN_SIGHTS;
}
