import type { Atlas } from '@daymark/atlas/atlas';
import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import type { Place } from '@daymark/core/places/place';

import { createDirectedArea } from './directedArea';
import { filterMentions, type Mention } from './mentions';
import type { Area, Mood } from './mood';
import type { Scope } from './resolveScopes';

/** A nationality beside these words says where the travellers are from. */
const BEFORE_OWN_NATIONALITY = /^(am|are|as|two)$/;
const AFTER_OWN_NATIONALITY =
  /^(passport|citizen|couple|family|student|here|winter|weather|rain|guy|girl)s?$/;
const LOCATIVE_PREPOSITION = /^(in|within|around|across)$/;

type Areas = Pick<Mood, 'includedAreas' | 'excludedAreas' | 'exampleAreas'> & { originArea?: Area };

export function readAreas(mentions: Mention[], profiles: GuideProfile[]): Areas {
  const areaMentions = filterMentions(mentions, 'area');
  const listAreas = (scope: Scope): Area[] =>
    areaMentions
      .filter((mention) => getScope(mention, mentions) === scope)
      .map((mention) => {
        const previous = mentions[mentions.indexOf(mention) - 1];
        const hasDirection =
          previous?.type === 'direction' && previous.text === mention.previousText;
        return hasDirection ? createDirectedArea(mention.area, previous, profiles) : mention.area;
      });

  const [affirmedAreas, negatedAreas] = [listAreas('affirmed'), listAreas('negated')];
  // "Swiss views, but not Switzerland" asks for somewhere like it.
  const isNegated = (area: Area): boolean => negatedAreas.some(({ name }) => name === area.name);
  const originAreas = listAreas('origin');
  const homeTowns = originAreas.filter(({ kind }) => kind === 'destination');
  return {
    includedAreas: affirmedAreas.filter((area) => !isNegated(area)),
    excludedAreas: [...negatedAreas, ...homeTowns],
    exampleAreas: [...listAreas('example'), ...affirmedAreas.filter(isNegated)],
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

function getScope(mention: Extract<Mention, { type: 'area' }>, mentions: Mention[]): Scope {
  const { isAdjective, scope, text, previousText, nextText } = mention;
  const isOwnNationality =
    isAdjective && (/[^s]s$/.test(text) || BEFORE_OWN_NATIONALITY.test(previousText));
  const isHomeWeather =
    (isAdjective || scope === 'negated') && AFTER_OWN_NATIONALITY.test(nextText);
  if (isOwnNationality || isHomeWeather) return 'origin';

  const previousType = mentions[mentions.indexOf(mention) - 1]?.type;
  if (!LOCATIVE_PREPOSITION.test(previousText)) return scope;
  // "It's raining in Dublin" describes home.
  const isAfterWeather = previousType === 'weather' || previousType === 'rain';
  if (isAfterWeather && mention.area.kind === 'destination') return 'origin';
  // In "no crowds in Italy" the negation applies to the crowds only.
  return previousType === 'operator' || previousType === 'area' ? scope : 'affirmed';
}
