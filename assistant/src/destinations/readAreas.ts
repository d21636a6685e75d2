import type { Atlas } from '@daymark/atlas/atlas';
import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import type { Place } from '@daymark/core/places/place';

import { createDirectedArea } from './directedArea';
import { filterMentions, type Mention } from './mentions';
import type { Area, Mood } from './mood';
import type { Scope } from './tagScopes';

const OPPOSITE_DIRECTIONS = { north: 'south', south: 'north', east: 'west', west: 'east' } as const;

type AreaMention = Extract<Mention, { type: 'area' }>;

type Areas = Pick<Mood, 'includedAreas' | 'excludedAreas' | 'exampleAreas'> & { originArea?: Area };

export function readAreas(mentions: Mention[], profiles: GuideProfile[]): Areas {
  const areaMentions = filterMentions(mentions, 'area');
  const listAreas = (scope: Scope): Area[] =>
    areaMentions
      .filter((mention) => getScope(mention, mentions) === scope)
      .map((mention) => applyDirection(mention, mentions, profiles));

  const [affirmedAreas, negatedAreas] = [listAreas('affirmed'), listAreas('negated')];
  const [originAreas, exampleAreas] = [listAreas('origin'), listAreas('example')];
  const homeTowns = originAreas.filter(({ kind }) => kind === 'destination');
  // "Swiss views, but not Switzerland" asks for somewhere like it.
  const isRuledOut = (area: Area): boolean =>
    [...negatedAreas, ...exampleAreas].some(({ name }) => name === area.name);
  // So does "Hawaii is too expensive. What is similar?"
  const asksForSimilar = filterMentions(mentions, 'operator').some(
    ({ operator }) => operator === 'example-previous',
  );
  return {
    includedAreas: affirmedAreas.filter((area) => !isRuledOut(area)),
    excludedAreas: [...negatedAreas, ...homeTowns],
    exampleAreas: [
      ...exampleAreas,
      ...[...affirmedAreas, ...homeTowns].filter(isRuledOut),
      ...(asksForSimilar ? negatedAreas : []),
    ],
    originArea: originAreas[0],
  };
}

/** The best-known place in an area, with or without a guide. */
export function locateArea(atlas: Atlas, area: Area | undefined): Place | undefined {
  if (!area) return undefined;
  return (
    atlas.getGuideIndex().profiles.find(area.contains)?.place ?? atlas.searchPlaces(area.name)[0]
  );
}

/** In "Toronto, warm, 5 hours at most", the only place named is where the flight starts. */
function getScope(mention: AreaMention, mentions: Mention[]): Scope {
  const isOnlyDestination =
    mention.area.kind === 'destination' && filterMentions(mentions, 'area').length === 1;
  const hasFlightTime = filterMentions(mentions, 'flight-limit').some(({ text }) =>
    /hour|flight|haul/.test(text),
  );
  return mention.scope === 'affirmed' && isOnlyDestination && hasFlightTime
    ? 'origin'
    : mention.scope;
}

/** The direction precedes the name in "southern Italy", and follows it in "Italy, but not the north". */
function applyDirection(mention: AreaMention, mentions: Mention[], profiles: GuideProfile[]): Area {
  const index = mentions.indexOf(mention);
  const previous = mentions[index - 1];
  if (previous?.type === 'direction') return createDirectedArea(mention.area, previous, profiles);

  const following = mentions.slice(index + 1);
  const [qualifier] = filterMentions(following, 'direction');
  if (!qualifier || mention.scope !== 'affirmed' || filterMentions(following, 'area').length > 0)
    return mention.area;
  const { direction, scope } = qualifier;
  return createDirectedArea(
    mention.area,
    {
      direction: scope === 'negated' ? OPPOSITE_DIRECTIONS[direction] : direction,
      isBeyond: false,
    },
    profiles,
  );
}
