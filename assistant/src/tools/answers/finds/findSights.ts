import { everyItem } from '@daymark/core/plan/day';

import type { Situation } from '../../../situation';
import { sayList, sentences } from '../../../wording/sentences';
import { isOfKind } from '../../sightKinds';
import type { Said } from '../answer';
import type { CallOf } from '../answerCall';
import { frameSearch, searchOnMap } from './search';
import { shortlist } from './shortlist';

const MOST_PLANNED_NAMED = 3;

/** In minutes that it is worth going further. */
const MERIT = { eachFame: 5, interest: 6, rightTime: 8, notForChildren: -25 };

export function findSights(situation: Situation, call: CallOf<'findSights'>): Said {
  const { trip } = situation;
  const { kind, partOfDay, exceptVenueIds = [] } = call;
  const search = frameSearch(situation, call);
  const { ground, origin, where, when } = search;
  const wanted = kind?.words || 'things to do';

  const plannedIds = new Set(everyItem(trip).map(({ sightId }) => sightId));
  const matches = ground.sights.filter(
    (sight) => sight.id !== origin.venue?.id && (!kind || isOfKind(sight, kind)),
  );
  const planned = matches.filter(({ id }) => plannedIds.has(id)).map(({ name }) => name);
  const venues = matches.filter(({ id }) => !plannedIds.has(id) && !exceptVenueIds.includes(id));
  const already =
    planned.length > 0 && `Your plan already has ${sayList(planned.slice(0, MOST_PLANNED_NAMED))}.`;

  if (venues.length === 0) {
    const lack = `My ${ground.name} guide has nothing ${matches.length > 0 ? 'else ' : ''}${kind ? `for “${wanted}”` : 'to add'}`;
    return {
      text: sentences(
        already,
        ground.sights.length === 0
          ? `I have no guide to ${ground.name}, and I won't make places up`
          : lack,
        `A map search will show what there is ${where}`,
      ),
      links: [searchOnMap(search, wanted)],
    };
  }
  return shortlist(situation, search, {
    venues,
    wishes: [],
    merit: ({ fame, tags, bestTime, children }) =>
      fame * MERIT.eachFame +
      (tags.some((tag) => trip.preferences.interests.includes(tag)) ? MERIT.interest : 0) +
      (partOfDay && bestTime === (partOfDay === 'night' ? 'evening' : partOfDay)
        ? MERIT.rightTime
        : 0) +
      (trip.children > 0 && children === 'no' ? MERIT.notForChildren : 0),
    heading: `Worth a look ${where} ${when}`.trim(),
    mapQuery: wanted,
    footnote: (kind !== undefined || !search.isLocal) && already,
  });
}
