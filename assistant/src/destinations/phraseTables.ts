import { stemWord } from '@daymark/atlas/search/stems';

import { phrases, phraseTable } from '../understanding/text/phrases';
import type { Budget, Season, Weather } from './mood';

export const WEATHER_PHRASES = phraseTable<Weather>({
  hot: `hot, hotter, sizzling, heat, scorching, boiling, baking, roasting, sweltering, heatwave,
    hottest`,
  warm: `warm, tan, sol, soleil, toasty, sun kissed, sunburn, snowbird, warmer, warmth, but warmer,
    sun, sunny, sunshine, balmy, vitamin d, blue sky, shorts, t shirt, thaw, defrost, sonne, calor,
    chaud, caldo, need light, sunlight, warmest, sunniest, sunnier`,
  mild: `mild, temperate, pleasant, springlike, nice weather, good weather, decent weather,
    spring weather`,
  cool: `cool, overcast, cloudy, cooler, coolcation, chilly, crisp, jumper, sweater, cool weather,
    cool air, cool climate, green and cool, cool and green, stay cool, keep cool`,
  cold: `cold, freezing, icy, frosty, wintry, sub zero, cold but sunny, cold and sunny,
    sunny but cold, sunny and cold, big coat, winter coat, coldest, colder`,
  dry: 'dry, dry season',
});

/** By the weather that they ask for, negated or not: "it's grey" and "escape the grey" both mean warm. */
export const WEATHER_COMPLAINTS = phraseTable<Weather>({
  warm: `seasonal depression, shovelling, shoveling, winter blues, freezing here, cold here,
    am freezing, am cold, so cold, grey, gray, dreary, gloom, slush, frostbite`,
  cool: `i burn, burn easily, am ginger, redhead, fair skin, heatstroke, sunstroke, hot flush,
    hot flash, burn in, pale skin`,
  'not humid': 'humid, humidity, muggy, clammy, dry heat',
  'not hot': 'melt, melting, wilt, wilting, overheat, hot here, boiling here, am boiling, sweating',
});

export type Direction = 'north' | 'south' | 'east' | 'west';

/** Before a place name, these select a part of it. */
export const PART_DIRECTIONS = phraseTable<Direction>({
  north: 'north, northern, north of, the north of',
  south: 'south, southern, south of, the south of',
  east: 'eastern, the east of',
  west: 'western, the west of',
});

/** Before a place name, these select what lies beyond it. */
export const BEYOND_DIRECTIONS = phraseTable<Direction>({ east: 'east of', west: 'west of' });

const AMBIGUOUS_CUES = new Set(
  phrases(`star, outdoor, powder, powdered, green, wave, moon, mars, ice, jump, van, boot, plant,
    flat, energy, modern, single, band, folk, tree, climb, hip, holy, empty, secret, shot, cloud,
    concrete, barrel, spark, cellar, valley, military, cycle, active, underground, pilgrimage, tent,
    turquoise, tea, moss, soak, soaked, wreck, clothes, pedal, cake, building, future, town,
    boat, leaves, rides, plays, shows, slope, blister, alien, lunar, dragon, princess, drag,
    pride, mummy, meal, snack, stomach, belly, cook, chef, designer, architect, artist, rest,
    fried, rot, easy, clean, package, paddle, senses, intense, hidden, weird, dramatic, extreme,
    ultra, storm, fog, mist, fort, universal, camera, photo, view, laptop, bloom, frozen,
    costume, wedding, conference, colleagues, noise, traffic, sheep, pine, incense, spice, rug,
    retired, ruined, trolley, retreat, natural, cute, shop, market, novel, author, hustle, tired, fancy, cane, falls`),
);

/** True for a cue that often means something else. It counts only as a hint. */
export function isAmbiguousCue(text: string): boolean {
  return AMBIGUOUS_CUES.has(text) || AMBIGUOUS_CUES.has(stemWord(text));
}

/** By ISO code. */
export const COUNTRY_NICKNAMES = phraseTable({
  AU: 'oz, straya',
  BR: 'brasil',
  CA: 'great white north',
  CN: 'middle kingdom',
  DE: 'deutschland',
  ES: 'espana',
  GB: 'blighty',
  IE: 'emerald isle',
  IS: 'fire and ice',
  IT: 'italia',
  JP: 'rising sun, japon',
  NP: 'roof of the world',
  NZ: 'long white cloud, aotearoa',
  TH: 'land of smiles',
  ZA: 'rainbow nation',
});

/** By the name of the guide or province that they stand for. */
export const PLACE_NICKNAMES = phraseTable({
  alaska: 'alaskan',
  andalusia: 'andalusian, andalucia',
  bali: 'balinese',
  bavaria: 'bavarian',
  california: 'californian, cali, socal',
  crete: 'cretan',
  hawaii: 'hawaiian',
  london: 'londoner',
  'new york': 'new yorker',
  paris: 'parisian',
  sardinia: 'sardinian',
  scotland: 'scottish',
  sicily: 'sicilian',
  tasmania: 'tassie',
  texas: 'texan',
  tuscany: 'tuscan',
  vienna: 'viennese',
  wales: 'welsh',
});

export const RAIN_PHRASES = 'rain, rainy, raining, rained, wet, monsoon, hurricane, typhoon, damp';

export const BUDGET_PHRASES = phraseTable<Budget>({
  low: `cheap, barato, cheap eats, overdraft, minimum wage, wallet, bang for, strapped, penny,
    unemployed, laid off, thrifty, economical, not rich, not much cash, low price, small price,
    go further, stretch, not cost much, cheaper, but cheaper, cheapest, cheaply, budget, broke,
    skint, poor, affordable, inexpensive, shoestring, bargain, student, bankrupt, break the bank,
    breaking the bank, low cost, no money, much money, little money, money is tight, frugal,
    good value, a fortune, arm and a leg, can not afford, pennies, peanuts, goes far, go far,
    goes further, long way, backpacking, backpacker, hostel, cost the earth, kidney, remortgaging,
    tighten the belt, tightening our belts, cheap and cheerful, next to nothing, hard up, mortgage,
    tight budget, small budget, low budget, cost of living, not loaded, dirt cheap, pas cher,
    billig, nicht zu teuer, pricey, costly, overpriced, too expensive, prices, price tag, bill,
    bankruptcy, cheapskate, penniless, brassic, low on cash, short of money, money is short`,
  high: `expensive, splurge, splash out, no object, no issue, not an issue, no budget limit,
    unlimited budget, big budget, no expense spared, blow the budget, luxury, luxurious, five star,
    5 star, lottery, money to burn, sky is the limit, all the stops, deep pockets,
    push the boat out`,
});

export const SEASON_PHRASES = phraseTable<Season>({
  spring: 'spring, springtime',
  summer: 'summer, summertime, midsummer',
  autumn: 'autumn, fall',
  winter: 'winter, wintertime, midwinter, winter blues',
});

export const HOLIDAY_MONTHS = phraseTable({
  2: 'valentine',
  3: 'spring break',
  4: 'easter',
  5: 'memorial day',
  9: 'labor day',
  10: 'halloween',
  11: 'thanksgiving, diwali',
  12: `christmas, xmas, white christmas, christmas market, new year, nye, hogmanay, hate christmas,
    skip christmas, escape christmas, avoid christmas`,
});

/** By the number of months from the current one. */
export const RELATIVE_MONTHS = phraseTable({
  0: `right now, this month, this week, this weekend, next week, next weekend, tomorrow, asap,
    last minute`,
  1: 'next month',
});

/** By the longest flight that they imply, in hours. */
export const FLIGHT_LIMITS = phraseTable({
  1.5: `by train, by car, driving from, drive from, no aeroplanes, by rail, eurostar, no flying,
    without flying, not fly, not want to fly, scared of flying, afraid of flying, fear of flying,
    no flights, no planes, driving distance, drivable, no airports, no airport, not flying,
    will not fly, no flight, flight free, staycation, no plane, fear of planes,
    fear of the airplane, scared of planes, afraid of planes, afraid to fly, scared to fly,
    terrified of flying, no airplanes`,
  3: `weekend, weekend away, nearby, near, close to, close by, not far, not too far, quick trip,
    hate flying, closer to, nearer to, not far from, not too far from, close to home, bank holiday,
    mini break, minibreak, not to far from, pas trop loin de`,
  4: `short getaway, short trip, short break, jetlag, jet lag, marathon flight, hate long flights,
    short flight, short haul, short hop, quick flight, no long flight, no long haul, not long haul`,
});

export const BORDER_PHRASES = phraseTable({
  abroad: `abroad, overseas, foreign trip, foreign country, international, another country,
    out of the country, leave the country, passport stamp`,
  domestic: `domestic, staycation, no passport, without a passport, passport expired,
    own country, without leaving the country, not have a passport, passport has expired`,
});

/** By ISO code. They say where a trip starts if neither the text nor the account's time zone does. */
export const HOME_COUNTRY_HINTS = phraseTable({
  GB: '£, quid, half term, bank holiday, stag, hen',
  US: 'thanksgiving, spring break, memorial day, labor day, pto, bachelorette',
});
