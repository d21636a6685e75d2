import type { Meaning } from './lexicon';
import type { Weather } from './mood';

const MAX_CHILD_AGE = 15;
const MIN_SENIOR_AGE = 70;
const SHORT_TRIP_FLIGHT_HOURS = 4;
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
    pattern: /\b([23]) (?:nights|days)\b/,
    read: () => ({ type: 'flight-limit', maxHours: SHORT_TRIP_FLIGHT_HOURS }),
  },
  { pattern: /(\d+) (?:years? olds?|yo|yrs? olds?)\b|\b(?:aged?|ages) (\d+)/, read: readAge },
  {
    pattern: /\b(?:our|my|her|his|their|late|early|mid) (\d0) s\b|\b(?:is|am) ([7-9]\d)\b(?! deg)/,
    read: readAge,
  },
  {
    pattern: /(\d+(?:\.\d)?) (?:hours?|h)\b/,
    read: (maxHours) => ({ type: 'flight-limit', maxHours }),
  },
  {
    pattern: /(\d+) (?:\S+ )?(?:a|per) (?:day|night)\b/,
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
export function readQuantities(words: string[]): Meaning[] {
  const text = words
    .map((word) => (SMALL_NUMBERS.includes(word) ? SMALL_NUMBERS.indexOf(word) : word))
    .join(' ');
  return RULES.flatMap(({ pattern, read }) => {
    const digits = pattern.exec(text)?.slice(1).find(Boolean);
    return (digits ? read(Number(digits)) : undefined) ?? [];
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

function toCelsius(degrees: number): number {
  return degrees > MAX_CELSIUS ? (degrees - 32) / 1.8 : degrees;
}

function classifyTemperature(celsius: number): Weather {
  if (celsius >= 28) return 'hot';
  if (celsius >= 23) return 'warm';
  return celsius >= 17 ? 'mild' : 'cool';
}
