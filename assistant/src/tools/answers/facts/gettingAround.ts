import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { foldText } from '@daymark/core/text';

import { sayDistance, sayLeg } from '../../../wording/measures';
import { lines, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import { AIRPORT_REACH_KM } from '../context/locate';
import { webSearchLink } from '../links';
import { fromFacts, type Question } from './question';
import { tippingFacet } from './sharedFacets';

const MOST_AIRPORTS_NAMED = 2;
const TAXIS = 'taxi*, cab, cabs, uber*, lyft, bolt, rideshare, a ride';

export function gettingAround(question: Question): Said {
  const { mentions, places } = question;
  const tipping = tippingFacet(question);
  if (tipping) return tipping;
  const cannotBook =
    mentions('book, order, call, reserve, get me, send') && "I can't book that for you";
  if (mentions(TAXIS)) {
    const noFares = mentions('how much, cost*, fare*, price*') && "I don't have fares";
    return fromFacts(question, 'taxis', ({ transport }) => [cannotBook, noFares, transport.taxis]);
  }
  if (mentions('airport*'))
    return { text: lines(...places.flatMap((place) => sayAirports(question, place))) };
  if (mentions('car, cars, drive, driving, parking, licence, license, suv')) {
    return fromFacts(question, 'driving', ({ transport }) => [cannotBook, transport.driving]);
  }
  const isUnknowable = mentions(
    'when, time, times, timetable*, schedule*, next, last, traffic, running, strike*, how much, fare*, cost*',
  );
  const links = places.map(({ name }) =>
    webSearchLink(
      `Transport in ${name}`,
      `${name} public transport ${isUnknowable ? question.text : 'for visitors'}`,
    ),
  );
  if (mentions('bike*, bicycle*, cycl*, scooter*, wheelchair*, step free, accessib*')) {
    return {
      text: "My guide doesn't cover that way of getting about, so it's best looked up.",
      links: places.map(({ name }) =>
        webSearchLink(`Look it up for ${name}`, `${name} ${question.text}`),
      ),
    };
  }
  if (
    mentions(
      'rail*, intercity, between cities, bullet, shinkansen, high speed, train ticket*, jr pass',
    )
  ) {
    return fromFacts(question, 'trains', ({ transport }) => [
      cannotBook,
      transport.trains ?? 'I have no notes on trains there',
    ]);
  }
  const advice = places.map((place) => sayLocalTransport(question, place));
  return {
    text: lines(
      isUnknowable &&
        "I don't have timetables, fares or live details, so check those with the operator.",
      ...(isUnknowable ? notesAbout(question, advice) : advice),
    ),
    links: isUnknowable || places.some(({ guide }) => !guide) ? links : undefined,
  };
}

function sayLocalTransport({ situation: { atlas, trip }, places }: Question, place: Place): string {
  const advice = atlas.findGuide(place.id)?.transportAdvice;
  const isObvious = places.length === 1 && trip.places.every(({ id }) => id === place.id);
  if (advice) return isObvious ? advice : `${place.name}: ${advice}`;
  return sentences(
    `I have no guide to public transport in ${place.name}`,
    atlas.findCountry(place.country)?.facts?.transport.taxis,
  );
}

function sayAirports(
  { situation: { atlas, traveller }, mentions }: Question,
  place: Place,
): string[] {
  const airports = atlas.findGuide(place.id)?.hubs.filter(({ kind }) => kind === 'airport') ?? [];
  const named = airports.filter(({ name, code = name, aliases }) =>
    [name, code, ...aliases].some((each) => mentions(foldText(each))),
  );
  if (airports.length > 0) {
    return (named.length > 0 ? named : airports.slice(0, MOST_AIRPORTS_NAMED)).map(
      ({ name, journey }) =>
        sentences(`${name} is about ${sayLeg(journey)} from central ${place.name}`, journey.how),
    );
  }
  const [likeliest] = atlas.airportsNear(place, AIRPORT_REACH_KM);
  if (!likeliest) return [`I know of no airport near ${place.name}.`];
  return [
    `The likeliest airport for ${place.name} is ${likeliest.name}, ${sayDistance(distanceKm(place, likeliest), traveller)} away. I don't know its trains and buses, so check its website.`,
  ];
}
