import type { Meaning } from './lexicon';
import type { Mention } from './mentions';
import type { Weather } from './mood';
import { FLIGHT } from './selectGuides';

const MAX_CHILD_AGE = 15;
const MIN_SENIOR_AGE = 70;
const SHORT_TRIP_FLIGHT_HOURS = 4;
const MAX_FLIGHT_HOURS = 30;
const OVERLAND_KM_PER_HOUR = 80;
const MAX_LOW_DAILY_BUDGET = 80;
const MAX_LOW_TRIP_BUDGET = 700;
/** A temperature above this is in Fahrenheit. */
const MAX_CELSIUS = 45;

const SMALL_NUMBERS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

type Rule = { pattern: RegExp; read: (value: number) => Meaning | undefined };

const RULES: Rule[] = [
  {
    pattern: /\b([234]) (?:nights|days)\b/,
    read: () => ({ type: 'flight-limit', maxHours: SHORT_TRIP_FLIGHT_HOURS }),
  },
  { pattern: /\b(\d\d?) (?:years? olds?|yo|yrs? olds?)\b|\b(?:aged?|ages) (\d+)/, read: readAge },
  {
    pattern: /\b(?:our|my|her|his|their|late|early|mid) (\d0) s\b|\b(?:is|am) ([7-9]\d)\b(?! deg)/,
    read: readAge,
  },
  {
    pattern: /(\d+(?:\.\d)?) (?:hours?|h)\b(?! (?:a|per|weeks?|days?|shifts?|of sleep)\b)/,
    // "48 hours" is the length of the trip.
    read: (hours) => ({
      type: 'flight-limit',
      maxHours: hours > MAX_FLIGHT_HOURS ? SHORT_TRIP_FLIGHT_HOURS : hours,
    }),
  },
  {
    pattern: /^(?=.*\b(?:driv(?:e|ing)|by (?:car|train|rail|bus))\b).*?(\d+) (?:hours?|h)\b/,
    read: (hours) => ({ type: 'flight-limit', maxHours: toFlightHours(hours) }),
  },
  {
    pattern: /(\d+) (?!hours|km|miles|steps|meals|times)(?:\S+ )?(?:a|per) (?:day|night)\b/,
    read: (amount) => readBudget(amount, MAX_LOW_DAILY_BUDGET),
  },
  {
    pattern:
      /(?:[$€£] (\d+)\b|(\d+) (?:[$€£]|dollars|euros?|pounds|quid|bucks))(?! (?:k|a day|a night|per day|per night)\b)/,
    read: (amount) => readBudget(amount, MAX_LOW_TRIP_BUDGET),
  },
  {
    pattern:
      /\b(?:under|below|max|(?:no|not|nothing|never) (?:\w+ ){0,2}(?:over|above|than)) (\d+) (?:degrees|c|f)\b/,
    read: (limit) => ({ type: 'weather', weather: toCelsius(limit) > 24 ? 'mild' : 'cool' }),
  },
  {
    pattern: /(?<!(?:under|below|max|over|above|than|is) )\b(\d+) (?:\+ )?(?:degrees|c|f)\b/,
    read: (degrees) => ({ type: 'weather', weather: classifyTemperature(toCelsius(degrees)) }),
  },
];

/** The ages, flight times, budgets and temperatures in `words`. */
export function readQuantities(words: string[]): Mention[] {
  const text = words
    .map((word) => (SMALL_NUMBERS.includes(word) ? SMALL_NUMBERS.indexOf(word) : word))
    .join(' ');
  return RULES.flatMap(({ pattern, read }): Mention[] => {
    const [matchedText = '', ...groups] = pattern.exec(text) ?? [];
    const digits = groups.find(Boolean);
    const meaning = digits ? read(Number(digits)) : undefined;
    return meaning ? [{ ...meaning, scope: 'affirmed', text: matchedText }] : [];
  });
}

function readAge(age: number): Meaning | undefined {
  if (age <= MAX_CHILD_AGE) return { type: 'theme', themeId: 'families', role: 'cues' };
  if (age >= MIN_SENIOR_AGE) return { type: 'theme', themeId: 'easyAccess', role: 'cues' };
  return undefined;
}

function readBudget(amount: number, maxLowAmount: number): Meaning | undefined {
  return amount <= maxLowAmount ? { type: 'budget', budget: 'low' } : undefined;
}

/** The flight time, rounded up to half an hour, that covers the same distance. */
function toFlightHours(overlandHours: number): number {
  const hours = FLIGHT.overheadHours + (overlandHours * OVERLAND_KM_PER_HOUR) / FLIGHT.kmPerHour;
  return Math.ceil(2 * hours) / 2;
}

function toCelsius(degrees: number): number {
  return degrees > MAX_CELSIUS ? (degrees - 32) / 1.8 : degrees;
}

function classifyTemperature(celsius: number): Weather {
  if (celsius >= 28) return 'hot';
  if (celsius >= 23) return 'warm';
  return celsius >= 17 ? 'mild' : 'cool';
}
