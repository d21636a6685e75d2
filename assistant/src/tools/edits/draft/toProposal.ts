import type { ProposalOf } from '@daymark/core/chat/message';
import { everyDay, everyItem } from '@daymark/core/plan/day';
import { diffItems } from '@daymark/core/plan/edits';
import { proposeEdits } from '@daymark/core/plan/proposal';
import { venueOf } from '@daymark/core/plan/surroundings';
import { retitle } from '@daymark/planner/replanDays';

import type { Draft } from './draft';

/** All that a draft has changed, or undefined if that is nothing. */
export function toProposal({
  situation: { trip },
  setting,
  days,
  picks,
}: Draft): ProposalOf<'edit'> | undefined {
  const edits = diffItems(everyItem(trip), everyItem({ days }));
  if (edits.length === 0) return undefined;
  const change = proposeEdits(trip, [...edits, ...retitle(setting, everyDay(trip), days)], {});
  const venues = change.after.flatMap((item) => venueOf(item, setting.surroundings) ?? []);
  return {
    kind: 'edit',
    ...change,
    venues: Object.fromEntries(venues.map((venue) => [venue.id, venue])),
    ...(picks && { picks }),
  };
}
