import { phrases, phraseTable } from '../understanding/text/phrases';
import type { Budget, Season, Weather } from './mood';

/** A phrase that changes how the phrases around it are read. */
export type Operator =
  | 'negate'
  | 'negate-next'
  | 'negate-previous'
  | 'negate-last-places'
  | 'origin'
  | 'example'
  | 'example-previous'
  | 'reset'
  | 'ignore';

export const OPERATORS = phraseTable<Operator>({
  negate: `not, no, never, nor, neither, none, nothing, nowhere, zero, without, except, excluding,
    minus, avoid, avoiding, skip, hate, hates, dislike, loathe, detest, anything but,
    anywhere but, everywhere but, other than, apart from, besides, outside, instead of,
    rather than, away from, far from, break from, sick of, tired of, bored of, bored with, fed up,
    fed up with, had enough, done, done with, did, already, been to, visited, have seen, went to,
    not care about, not care for, have never liked, have never enjoyed, has never liked, escape,
    escaping, escape from, get out of, get me out of, get us out of, everyone goes to, allergic,
    scared of, afraid of, terrified of, am over, are over, so over, not want, not like, not need,
    not love, not enjoy, not fancy, not really want, not really like, not looking for, not with,
    beyond, forget, free of, last thing i want, last thing we want, last thing i need,
    last thing we need, steer clear, stay clear, spare me, spare us, dread, despise, put off by,
    gone off, had my fill, had our fill, had it with, enough of, no more, not more, not so,
    not another, not deal with, not cope with, not good with, not great with,
    not get on with, not bothered with, not be bothered with, nothing to do with, not feel like,
    not looking, never want, rather not, prefer not, ditch, too old for, grown out of, than`,
  'negate-next': 'too, less, fewer, few, non, anti, too many, too much, low, minimal',
  'negate-previous': `bore me, bores me, bore us, are boring, is boring, overrated, not my thing,
    not our thing, not for me, not for us, is out, are out, no thanks, ruled out, kills me,
    makes me miserable, does nothing for me, is too, was too, are too, were too, bore me to tears,
    bores me to tears, bores us, idea of hell, is hell, are hell, is a nightmare, are a nightmare,
    was a nightmare, my worst nightmare, leave me cold, leaves me cold, do nothing for me,
    not my scene, not our scene, not my cup of tea, not our cup of tea, not my style, not my vibe,
    not my idea of, not really my thing, not interest me, not appeal, not an option, off the table,
    out of the question, is a no, are a no, deal breaker, dealbreaker, drive me mad, drives me mad,
    drive me crazy, drives me crazy, stress me out, stresses me out, freak me out, freaks me out,
    terrify me, terrifies me, put me off, puts me off, kill me, make me miserable, make me anxious,
    was awful, was terrible, is awful, are awful, are the worst, is the worst, sucks, can wait,
    not so much, no way, no thank you`,
  'negate-last-places': `not those, not these, not there, not them, not again, never again,
    anywhere else, somewhere else, not going back, not go back`,
  origin: `from, driving from, drive from, out of, live in, living in, based in, am in, are in,
    stuck in, near, close to, hours of, hour of, flight of, reach of, home is`,
  example: `like, similar to, loved, liked, enjoyed, adored, alternative to, version of, the next,
    reminds me of`,
  'example-previous': `but cheaper, but quieter, but warmer, but smaller, vibe, dupe, alternative,
    was great, was amazing, was perfect, was lovely`,
  reset: `have never been to, has never been to, have never visited, have never done,
    but, have never, has never, without leaving, not leave, not leaving, not want to leave,
    before, because, not stop, never forget, not miss, not say no, no better, nothing beats,
    not just, not only, just, only, want, wants, need, needs, love, loves, likes, prefer, rather,
    instead, more, so, give me, show me, looking for, with, i like, we like, would like,
    they like, both like, really like, feel like, please, maybe, ideally, still, nothing but,
    nothing except, not mind, not wait, not care, not matter, no matter, not sure, no idea,
    not know, not decide, why not, not get enough, never been, never been to, not been,
    not been to, never seen, not seen, never tried, never skied, never surfed, never done,
    never visited, never had, not had, lots of, plenty of, good, great, has to, must, more than,
    better than, not hate, not dislike, not against, not do without, not live without,
    not go without, complete without, no shortage of, never tire of, never get tired of,
    never get bored of`,
  ignore: `fall off, fall for, fall into, to fall, hot girl, us hours, you know, i may, we may,
    it may, may be, may have, fall asleep, couple of, hot chocolate, cold beer, cold drink,
    soak up, hours away, rest of, party of, would be cool, cool stuff, cool things, flat white,
    warm welcome, warm people, sea level, champagne taste, cup of tea, bells and whistles,
    change of scenery, piece of cake, hot spot, cold feet, no brainer, not to mention,
    over the moon, tip of the iceberg, nest egg, rain or shine, on the fence, less than,
    no more than, not more than, no further than, no longer than, sleep in a, watched too much,
    watch too much, watching too much, read too many, never too many, never too much`,
});

export const WEATHER_PHRASES = phraseTable<Weather>({
  hot: `hot, hotter, sizzling, heat, scorching, boiling, baking, roasting, sweltering, heatwave,
    sweat, sweating, sweaty`,
  warm: `warm, tan, sol, soleil, toasty, sun kissed, sunburn, snowbird,
    warmer, warmth, but warmer, sun, sunny, sunshine, balmy, vitamin d,
    blue sky, shorts, t shirt, thaw, defrost`,
  mild: 'mild, temperate, pleasant, springlike, nice weather, good weather, decent weather',
  cool: 'cool, overcast, cloudy, cooler, coolcation, chilly, crisp, jumper, sweater',
  cold: 'cold, freezing, icy, frosty, wintry, sub zero',
  dry: 'dry, dry season',
});

/** By the weather that they ask for, negated or not: "it's grey" and "escape the grey" both mean warm. */
export const WEATHER_COMPLAINTS = phraseTable<Weather>({
  warm: `seasonal depression, shovelling, shoveling, winter blues, freezing here, cold here,
    am freezing, am cold, so cold, grey, gray, dreary, gloom, slush, frostbite`,
  cool: `i burn, burn easily, am ginger, redhead, pale, fair skin, heatstroke, sunstroke, hot flush,
    hot flash`,
  'not hot': 'melt, melting, wilt, wilting, overheat, hot here, boiling here, am boiling',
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

/** Cues that often mean something else. Beside a plainer cue, they count only as a hint. */
export const AMBIGUOUS_CUES = new Set(
  phrases(`star, outdoor, powder, green, wave, moon, mars, ice, jump, van, boot, plant, flat, energy, modern, single, band,
    folk, tree, climb, hip, holy, empty, secret, shot, cloud, concrete, barrel, spark, cellar, valley, military, cycle,
    active, underground, pilgrimage`),
);

/** By ISO code. */
export const COUNTRY_NICKNAMES = phraseTable({
  CA: 'great white north',
  CN: 'middle kingdom',
  GB: 'blighty',
  IE: 'emerald isle',
  IS: 'fire and ice',
  JP: 'rising sun',
  NP: 'roof of the world',
  NZ: 'long white cloud, aotearoa',
  TH: 'land of smiles',
  ZA: 'rainbow nation',
});

export const EMOJI_WORDS = phraseTable({
  beach: '🏖, 👙',
  tropical: '🏝, 🌴, 🍹',
  sun: '☀, 🌞',
  mountains: '🏔, ⛰',
  hiking: '🥾',
  skiing: '⛷, 🎿, 🏂',
  snow: '❄, ☃, ⛄',
  surfing: '🏄',
  diving: '🤿, 🐠',
  safari: '🦁, 🦒, 🐘',
  wine: '🍷, 🥂',
  camping: '⛺, 🏕',
  volcano: '🌋',
  desert: '🏜, 🐪, 🐫',
  castle: '🏰',
  ruins: '🏛',
  art: '🎨, 🖼',
  party: '🎉, 🪩',
  rollercoaster: '🎢, 🎡',
  beer: '🍺, 🍻',
  food: '🍕, 🍝, 🍜, 🍣, 🧀, 🥖, 🥐, 🌮',
  romance: '💍, 💕',
});

export const RAIN_PHRASES =
  'rain, rainy, raining, rained, wet, monsoon, hurricane, typhoon, damp, humid, humidity, muggy';

export const BUDGET_PHRASES = phraseTable<Budget>({
  low: `cheap, barato, cheap eats, overdraft, minimum wage, wallet, bang for, strapped, penny,
    unemployed, laid off, thrifty, economical, not rich, not much cash, low price, small price,
    go further, stretch, not cost much, cheaper, but cheaper, cheapest, cheaply, budget, broke,
    skint, poor, affordable, inexpensive, shoestring, bargain, student, bankrupt, break the bank,
    breaking the bank, low cost, no money, much money, little money, money is tight, frugal,
    good value, a fortune, arm and a leg, can not afford, pennies, peanuts, goes far, go far,
    goes further, long way, backpacking, backpacker, hostel, cost the earth, kidney, remortgaging,
    tighten the belt, tightening our belts, cheap and cheerful, next to nothing, hard up`,
  high: `expensive, pricey, costly, overpriced, splurge, splash out, no object, no issue,
    not an issue, no budget limit, unlimited budget, big budget, no expense spared,
    blow the budget, luxury, luxurious, five star, 5 star, lottery, money to burn,
    sky is the limit, all the stops, deep pockets, push the boat out`,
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
  10: 'halloween',
  11: 'thanksgiving',
  12: 'christmas, xmas, white christmas, christmas market, new year, nye, hogmanay',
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
    no flights, no planes, driving distance, drivable`,
  3: `weekend, weekend away, nearby, near, close to, close by, not far, not too far, quick trip,
    hate flying`,
  4: `short getaway, short trip, short break, jetlag, jet lag, marathon flight, hate long flights,
    short flight, short haul, short hop, quick flight, no long flight, no long haul, not long haul`,
});
