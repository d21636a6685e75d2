import type { Country, CountryFacts } from '@daymark/core/places/country';
import type { Place } from '@daymark/core/places/place';

import type { Situation } from '../../../situation';
import { sayCountry } from '../../../wording/countries';
import { lines, type Part, sentences } from '../../../wording/sentences';
import type { Link, Said } from '../answer';
import type { CallOf } from '../answerCall';
import { dayOn, placeOn, presentOf } from '../context/whereabouts';
import { type Mentions, mentionsIn } from '../cues';
import { webSearchLink } from '../links';

/** A question of fact, with the places and countries that it is about. */
export type Question = Omit<CallOf<'fact'>, 'question'> & {
  situation: Situation;
  text: string;
  mentions: Mentions;
  places: Place[];
  countries: Country[];
};

export function readQuestion(situation: Situation, call: CallOf<'fact'>): Question {
  const places = placesOf(situation, call);
  const codes = new Set(
    call.country && !call.placeId ? [call.country] : places.map(({ country }) => country),
  );
  const countries = [...codes].flatMap((code) => situation.atlas.findCountry(code) ?? []);
  return {
    ...call,
    situation,
    text: call.question,
    mentions: mentionsIn(call.question),
    places,
    countries,
  };
}

/**
 * One paragraph a country, from its written facts. Where there are none it says so, and links to a
 * search for `subject`, which reads as in "I have no notes on tipping".
 */
export function fromFacts(
  { countries, situation }: Question,
  subject: string,
  say: (facts: CountryFacts, country: Country) => Part[],
  links: Link[] = [],
): Said {
  const isObvious =
    countries.length === 1 &&
    situation.trip.places.every(({ country }) => country === countries[0]?.code);
  const paragraphs = countries.map((country) => {
    if (!country.facts)
      return `I have no notes on ${subject} in ${sayCountry(country)}, so it's best looked up.`;
    return (isObvious ? '' : `${country.name}: `) + sentences(...say(country.facts, country));
  });
  const searches = countries
    .filter(({ facts }) => !facts)
    .map(({ name }) =>
      webSearchLink(`Look it up for ${name}`, `${subject} in ${name} for visitors`),
    );
  const all = [...links, ...searches];
  return { text: lines(...paragraphs), links: all.length > 0 ? all : undefined };
}

/** The place named, or where they are on the date or today, or else every stop. */
function placesOf(situation: Situation, { placeId, country, date }: CallOf<'fact'>): Place[] {
  const { atlas, trip } = situation;
  const stops = [...new Map(trip.places.map((place) => [place.id, place])).values()];
  if (placeId) return [atlas.findPlace(placeId) ?? []].flat();
  if (country) {
    const isThere = (place: Place): boolean => place.country === country;
    if (stops.some(isThere)) return stops.filter(isThere);
    return atlas
      .searchPlaces(atlas.findCountry(country)?.name ?? '')
      .filter(isThere)
      .slice(0, 1);
  }
  const day = dayOn(situation, date) ?? presentOf(situation)?.day;
  return day ? [placeOn(situation, day.date)] : stops;
}
