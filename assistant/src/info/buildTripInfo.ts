import type { Atlas } from '@daymark/atlas/atlas';
import type { Country, CountryFacts } from '@daymark/core/places/country';
import type { StopInfo, TripInfo } from '@daymark/core/trips/info';

import { sayCountry } from '../wording/countries';
import { sayTemperature } from '../wording/measures';
import { sayList, sentences } from '../wording/sentences';
import { sayRainOdds } from './climate';
import { describeStops, type PlannedTrip } from './describeStops';
import { homeCountryOf, type Origin } from './home';
import { listPacking } from './packing/listPacking';
import { sayEmergencyNumbers } from './sayEmergencyNumbers';
import { sayEntries } from './sayEntries';

/** Everything on the Info tab, which the phone keeps for use with no signal. */
export function buildTripInfo(
  atlas: Atlas,
  trip: PlannedTrip,
  traveller: Origin,
  now = new Date(),
): TripInfo {
  const { passport, homeTimeZone } = traveller;
  const stops = describeStops(trip, homeTimeZone);
  const codes = new Set(trip.places.map(({ country }) => country));
  const countries = [...codes].flatMap((code) => atlas.findCountry(code) ?? []);
  const home = homeCountryOf(atlas, traveller);
  const packingGroups = listPacking({ trip, stops, countries, home, passport });
  const scores = countries.flatMap(({ facts }) => facts?.advisory.score ?? []);

  return {
    tripId: trip.id,
    weather: sentences(...stops.map(sayAverages)),
    packing: packingGroups.flatMap(({ items }) => items.map(({ label }) => label)),
    customs: notesOn(countries, 'customs', ({ customs, tipping }) => [
      customs.greeting,
      customs.dining,
      tipping.restaurants,
      customs.dress,
      ...customs.manners,
    ]),
    visa: sayVisas(countries, passport ? atlas.findCountry(passport) : undefined),
    safety: notesOn(countries, 'safety', ({ safety, emergency }) => [
      safety.overview,
      safety.night,
      ...safety.tips,
      sayEmergencyNumbers(emergency),
    ]),
    advisoryScore: scores.length === codes.size ? Math.max(...scores) : null,
    generatedAt: now.toISOString(),
    stops,
    packingGroups,
    countries,
  };
}

/** It is stored for every reader, so it gives both scales. */
function sayAverages({ placeName, climate }: StopInfo): string {
  if (!climate)
    return `Daymark has no weather averages for ${placeName}, so check a forecast before you go`;
  const inBoth = (celsius: number): string =>
    `${sayTemperature(celsius, { units: 'metric' })} (${sayTemperature(celsius, { units: 'imperial' })})`;
  return `At this time of year ${placeName} averages ${inBoth(climate.highC)} by day and ${inBoth(climate.lowC)} at night, and it rains ${sayRainOdds(climate)}`;
}

function sayVisas(countries: Country[], passport: Country | undefined): string {
  if (passport) return sayEntries(countries, passport).join('\n\n');
  return `Whether you need a visa for ${sayList(countries.map(sayCountry))} depends on your passport.`;
}

function notesOn(
  countries: Country[],
  subject: string,
  pick: (facts: CountryFacts) => string[],
): string[] {
  return countries.flatMap((country) => {
    if (!country.facts) return `Daymark has no notes on ${subject} in ${sayCountry(country)} yet.`;
    return pick(country.facts).map((note) =>
      countries.length > 1 ? `${country.name}: ${note}` : note,
    );
  });
}
