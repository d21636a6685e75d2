import { MAX_OWN_SIGHTS, MAX_PICKS } from '@daymark/core/trips/limits';
import { type OwnSight, ownSightSchema, pickedIds, type Picks } from '@daymark/core/trips/picks';
import { z } from 'zod';

/** The picker's state. */
export const selectionSchema = z.object({
  /** The selected sights. An entry is ignored once its `placeId` is no longer a stop. */
  entries: z.array(z.object({ id: z.string(), placeId: z.string().optional() })),
  /** Includes deselected sights, so that deselecting one loses no typed text. */
  ownSights: z.array(ownSightSchema),
});

export type Selection = z.infer<typeof selectionSchema>;

type SelectionEntry = Selection['entries'][number];

export function toSelection(picks: Picks): Selection {
  return { entries: pickedIds(picks).map((id) => ({ id })), ownSights: picks.ownSights };
}

export function toPicks({ entries, ownSights }: Selection, places: { id: string }[]): Picks {
  const ids = entries
    .filter(({ placeId }) => !placeId || places.some(({ id }) => id === placeId))
    .map(({ id }) => id);
  return {
    pickedSights: ids.filter((id) => !ownSights.some((own) => own.id === id)),
    ownSights: ownSights.filter(({ id }) => ids.includes(id)),
  };
}

export function isSelected({ entries }: Selection, id: string): boolean {
  return entries.some((entry) => entry.id === id);
}

export function setSelected(
  selection: Selection,
  { id, placeId }: SelectionEntry,
  isOn: boolean,
): Selection {
  const others = selection.entries.filter((entry) => entry.id !== id);
  return { ...selection, entries: isOn ? [...others, { id, placeId }] : others };
}

export function saveOwnSight(selection: Selection, sight: OwnSight): Selection {
  const others = selection.ownSights.filter(({ id }) => id !== sight.id);
  return setSelected({ ...selection, ownSights: [sight, ...others] }, sight, true);
}

export function exceedsPickLimits({ pickedSights, ownSights }: Picks): boolean {
  return pickedSights.length > MAX_PICKS || ownSights.length > MAX_OWN_SIGHTS;
}
