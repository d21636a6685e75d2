import { distanceKm } from '@daymark/core/geo/point';
import { groupBy } from '@daymark/core/groupBy';
import { foldText } from '@daymark/core/text';

import { type Guide, venuesOf } from './guide';

const MIN_GUIDE_SEPARATION_KM = 3;
/** A place and two guides that have it as a day trip may describe a sight in the same words. */
const MAX_GUIDES_PER_SENTENCE = 3;

/** The faults that only a comparison of guides shows: a place with two guides, and filler sentences. */
export function lintGuideSet(guides: Guide[]): string[] {
  return [...findDuplicateGuides(guides), ...findRepeatedSentences(guides)];
}

function findDuplicateGuides(guides: Guide[]): string[] {
  const places = guides.map(({ place }) => place);
  return places.flatMap((place, index) =>
    places
      .slice(index + 1)
      .filter((other) => distanceKm(place, other) < MIN_GUIDE_SEPARATION_KM)
      .map(
        (other) =>
          `${place.id}.yaml, ${other.id}.yaml: at: less than ${MIN_GUIDE_SEPARATION_KM} km apart`,
      ),
  );
}

function findRepeatedSentences(guides: Guide[]): string[] {
  const occurrences = guides.flatMap((guide) =>
    listSentences(guide).map((sentence) => ({ sentence, fileName: `${guide.place.id}.yaml` })),
  );
  return [...groupBy(occurrences, ({ sentence }) => foldText(sentence)).values()]
    .filter((group) => group.length > MAX_GUIDES_PER_SENTENCE)
    .map((group) => {
      const fileNames = group.map(({ fileName }) => fileName).join(', ');
      return `${fileNames}: "${group[0]?.sentence}" is repeated in ${group.length} guides`;
    });
}

/** The distinct descriptions in a guide. Tips are left out, since practical advice does recur. */
function listSentences(guide: Guide): string[] {
  const venues = venuesOf(guide);
  const sights = venues.filter((venue) => venue.kind === 'sight');
  const sentences = [
    guide.tagline,
    guide.expect,
    ...guide.highlights,
    ...venues.map(({ why }) => why),
    ...[...sights, ...guide.areas, ...guide.dayTrips, ...guide.dishes].map(({ about }) => about),
  ];
  return [...new Set(sentences)];
}
