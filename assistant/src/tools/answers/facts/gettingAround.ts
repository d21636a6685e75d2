import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { foldText } from '@daymark/core/text';

import { sayDistance, sayLeg } from '../../../wording/measures';
import { lines, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import { AIRPORT_REACH_KM } from '../context/locate';
import { webSearchLink } from '../links';
import { sayWalking } from '../plan/effort';
import { fromFacts, type Question } from './question';
import { notesAbout, tippingFacet } from './sharedFacets';

const MOST_AIRPORTS_NAMED = 2;
const TAXIS = 'taxi*, cab, cabs, uber*, lyft, bolt, rideshare, a ride';
const AIRPORTS = 'airport*, we land, i land, into town, into the city';
const UNCOVERED = 'bike*, bicycle*, cycl*, scooter*, wheelchair*, step free, accessib*';
const INTERCITY =
  'rail*, intercity, between cities, bullet, shinkansen, high speed, train ticket*, jr pass';
const FARES = 'how much, cost*, fare*, price*';
const TIMETABLES =
  'when, time, times, timetable*, schedule*, next, last, traffic, running, strike*';

export function gettingAround(question: Question): Said {
  const { mentions, places } = question;
  const tipping = tippingFacet(question);
  if (tipping) return tipping;
  const cannotBook =
    mentions('book, order, call, reserve, get me, send') && "I can't book that for you";
  const airports = mentions(AIRPORTS)
    ? places.flatMap((place) => sayAirports(question, place))
    : [];
  if (mentions(TAXIS)) {
    const noFares = mentions(FARES) && "I don't have fares";
    const said = fromFacts(question, 'taxis', ({ transport }) => [
      cannotBook,
      noFares,
      transport.taxis,
    ]);
    return { ...said, text: lines(said.text, ...airports) };
  }
  if (airports.length > 0) return { text: lines(...airports) };
  if (mentions('car, cars, drive, driving, parking, licence, license, suv')) {
    return fromFacts(question, 'driving', ({ transport }) => [cannotBook, transport.driving]);
  }
  if (mentions(INTERCITY)) {
    return fromFacts(question, 'trains', ({ transport }) => [
      cannotBook,
      transport.trains ?? 'I have no notes on trains there',
    ]);
  }
  return aroundTown(question);
}

function aroundTown(question: Question): Said {
  const { mentions, places, situation, text } = question;
  const links = places.map(({ name }) => webSearchLink(`Transport in ${name}`, `${name} ${text}`));
  if (mentions(UNCOVERED))
    return {
      text: "My guide doesn't cover that way of getting about, so it's best looked up.",
      links,
    };
  const advice = places.map((place) => sayLocalTransport(question, place));
  if (mentions(FARES) || mentions(TIMETABLES)) {
    const unknown =
      "I don't have timetables, fares or live details, so check those with the operator";
    return { text: sentences(unknown, ...notesAbout(question, advice)), links };
  }
  const isOfOwnWalking = mentions('walk*, on foot') && !question.placeId && !question.country;
  return {
    text: lines(isOfOwnWalking && sayWalking(situation), ...advice),
    links: places.some(({ guide }) => !guide) ? links : undefined,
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
