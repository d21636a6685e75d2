import type { Guide } from '@daymark/atlas/guides/guide';
import { foldText } from '@daymark/core/text';

import { hasTopFame, isHighlight } from '../choosing/worth';
import { sumOf } from '../collections';
import type { Locale, Outing } from '../setting/locale';
import type { Party } from '../setting/setting';
import { OUTINGS } from '../tuning';

/** Returns how many day trips a stay of `nightCount` nights gets. `rankedOutings` is best first. */
export function countOutings(
  party: Party,
  { guide, town }: Locale,
  nightCount: number,
  rankedOutings: Outing[],
): number {
  const maxFillerCount = Math.floor(nightCount / OUTINGS.nightsForEach);
  if (!guide) return maxFillerCount;
  // The recommended stay of a long-stay destination already includes its main day trips.
  const townNights = Math.max(
    Math.min(guide.nights[0], OUTINGS.maxTownNights) - OUTINGS.townNightsDiscount[guide.rhythm],
    OUTINGS.leastNightsInTown[party.youngest],
  );
  const sightDays = Math.ceil(sumOf(town.sights, ({ minutes }) => minutes) / party.sightMinutes);
  return Math.max(
    Math.ceil((nightCount - townNights) / OUTINGS.nightsForEach),
    Math.min(nightCount - sightDays, maxFillerCount),
    countEssentialOutings(party, guide, nightCount, rankedOutings),
  );
}

/** A day trip to a top-fame sight takes any night that the town's own highlights do not need. */
function countEssentialOutings(
  party: Party,
  guide: Guide,
  nightCount: number,
  rankedOutings: Outing[],
): number {
  const isEssentialOuting = ({ id, sights }: Outing): boolean =>
    guide.dayTrips.some((dayTrip) => dayTrip.id === id) && sights.some(hasTopFame);
  // Outings are taken in rank order, so only the leading essential ones count.
  const firstMinorIndex = rankedOutings.findIndex((outing) => !isEssentialOuting(outing));
  const essentials = firstMinorIndex < 0 ? rankedOutings : rankedOutings.slice(0, firstMinorIndex);

  const highlightMinutes = sumOf(guide.sights.filter(isHighlight), ({ minutes }) => minutes);
  const isMainAttraction =
    guide.rhythm === 'nature' || essentials.some((outing) => isHeadline(guide, outing));
  const townNights =
    isMainAttraction && party.youngest !== 'toddler'
      ? OUTINGS.headlineNightsInTown
      : Math.max(
          OUTINGS.leastNightsInTown[party.youngest],
          Math.floor(highlightMinutes / party.sightMinutes),
        );
  return Math.min(essentials.length, nightCount - townNights);
}

/** True when the destination's page leads with the outing, as Cusco's does with Machu Picchu. */
function isHeadline({ highlights }: Guide, outing: Outing): boolean {
  const headlineText = foldText(highlights.slice(0, OUTINGS.headlineHighlightCount).join(' '));
  return [outing, ...outing.sights.filter(hasTopFame)]
    .flatMap(({ name, aliases }) => [name, ...aliases])
    .some((name) => headlineText.includes(foldText(name)));
}
