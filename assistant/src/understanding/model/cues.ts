import { phraseTable } from '../text/phrases';

/**
 * Words that mean the same in a travel chat, though not in the news that the vectors were made from.
 * A cue decides nothing: it is one more feature, so that what is learnt of "drop" holds for "bin".
 */
const CUES = phraseTable({
  remove: `remove, delete, cut, drop, cancel, skip, ditch, scrap, axe, bin, nix, kill, lose, dump, erase, omit, exclude, eliminate, yeet, nuke,
    trash, junk, zap, rid, strike, scrub, abandon, forgo, unschedule, toss, veto, purge, cull, boot, shelve, jettison, bail, sack, banish,
    descope, deprioritise, deprioritize, chop, scratch, discard, expunge, excise, withdraw, annul, suppress, obliterate, evict, eject, unbook, dispense, forego, retire, strip`,
  add: 'add, include, insert, squeeze, fit, pencil, incorporate, sneak, wedge, tack, append, shoehorn, weave, slip',
  put: 'put, stick, pop, throw, chuck, bung, plonk, whack, schedule',
  move: 'move, shift, reschedule, bump, transfer, shunt, slide, relocate, punt, drag, shove, retime, nudge, push, shuffle, reassign, scoot, migrate',
  delay: 'postpone, delay, defer',
  swap: 'swap, replace, switch, substitute, sub, trade, exchange, replacement, swop, alternative, backfill, supersede, substitution, overwrite, override, supplant',
  flip: 'flip, reverse, invert, interchange, transpose, versa',
  instead: 'instead, rather, lieu, prefer, stead, favour, favor',
  extend: 'extend, lengthen, prolong, stretch, expand, longer, linger, dawdle, savour',
  shorten:
    'shorten, trim, shrink, condense, compress, curtail, halve, shorter, quicker, shave, truncate',
  keep: 'keep, stay, remain, retain, untouched, unchanged, preserve',
  want: 'want, need, wish, fancy, keen, dying, desperate, eager',
  dislike: 'hate, dislike, detest, loathe, despise, dread, abhor, refuse, resent',
  bad: 'boring, dull, awful, overrated, rubbish, terrible, lame, overpriced, trap, waste, tacky, pointless, tedious, naff, crap, garbage, suck, overhyped, snooze, horrible, dreadful, ghastly, dreary, grim, cringe, mid, meh, gross, hideous, miserable, nightmare, torture, bore, ripoff, depressing, useless, stupid, dumb, ugly, underwhelming, uninteresting, ick, yawn, horrid, dire, cheesy, touristy',
  good: 'great, perfect, lovely, brilliant, awesome, wonderful, fantastic, amazing, excellent, superb, fab, delightful, splendid, marvellous, terrific, gorgeous, ideal, flawless, glad, thrilled, delighted, stoked',
  full: 'busy, packed, hectic, crammed, intense, ambitious, exhausting, overloaded, rammed, brutal, relentless, overwhelming, overstuffed, gruelling, frantic, manic, overbooked, punishing, marathon, slog, insane, tiring, strenuous, dense, jammed, overscheduled, oversubscribed, stacked, grueling, knackering',
  ease: 'lighter, easier, slower, calmer, gentler, relaxed, chill, leisurely, lazy, mellow, lighten, ease, gentle, calm, restful, unhurried',
  sparse: 'empty, sparse, bare, thin, skimpy, underfilled, barren',
  fill: 'fill, busier, fuller, cram, beef, bulk, load, flesh',
  rain: 'rain, rainy, pour, wet, storm, stormy, shower, downpour, thunderstorm, drizzle, washout, soaked, drenched, bucketing, torrential, soggy',
  child:
    'kid, child, children, toddler, niece, nephew, teenager, teen, grandchildren, granddaughter, grandson, grandkid, youngster, twins, baby',
  eat: 'eat, restaurant, food, hungry, starving, peckish, famished, bite, eatery, dining, cuisine, meal, grub, craving, ravenous',
  hotel:
    'hotel, hostel, vacancy, accommodation, lodging, motel, guesthouse, suite, airbnb, resort, inn, ryokan, digs, pension',
  ride: 'flight, train, bus, ferry, coach, plane, sleeper, cruise, eurostar, shinkansen, tgv, flixbus, amtrak, hydrofoil, frecciarossa, italo, ouigo, thalys, nozomi, ave, nightjet, acela, megabus, greyhound, renfe, trenitalia, hikari',
  booked: 'booked, reserved, bought, purchased, paid',
  taxi: 'taxi, cab, uber, lyft, minicab',
  bag: 'luggage, baggage, bag, suitcase',
  weather: 'weather, forecast, temperature, climate, degrees',
  plug: 'plug, socket, outlet, adapter, voltage, volt, converter, charger',
  vaccine: 'vaccine, vaccination, vaccinated, shot, jab, immunisation, immunization, inoculation',
  tip: 'tip, gratuity',
  danger:
    'safe, safety, dangerous, unsafe, crime, pickpocket, scam, advisory, theft, thieves, mugged, thief, robbed, robbery, stolen, steal, pinched, nicked, snatched, sketchy, dodgy, emergency, ambulance, police',
  suppose:
    'hypothetically, hypothetical, theoretically, theory, suppose, supposing, curiosity, curious',
  event:
    'class, lesson, workshop, course, masterclass, tasting, tour, ceremony, appointment, meeting, concert, gig, match, session, crawl, recital, performance, festival, experience, fado, flamenco, karaoke, opera, ballet, massage, picnic, yoga, musical, cabaret',
  must: 'must, should, ought, shall',
  tired:
    'tired, exhausted, knackered, shattered, wrecked, hungover, jetlagged, drained, weary, pooped, cranky',
  clothes:
    'cardigan, jumper, sweater, hoodie, coat, jacket, fleece, raincoat, sandals, boots, scarf, anorak, layers, clothes, outfit, sleeves',
  temperature:
    'warm, cold, hot, chilly, freezing, humid, muggy, nippy, mild, sunny, sweltering, boiling',
  relative:
    'wife, husband, partner, mum, mom, dad, mother, father, sister, brother, girlfriend, boyfriend, hubby, fiance, fiancee, aunt, uncle, cousin, grandma, grandpa, nan, spouse, colleague, boss, roommate, neighbour, friend',
  sight: 'sight, attraction, activity, site',
  plan: 'itinerary, agenda, programme, program, calendar, timetable, lineup, docket, diary',
  nap: 'nap, siesta, doze, kip, breather',
  suggest: 'recommend, suggest, recommendation, suggestion, shortlist, option, idea',
  wrong: 'wrong, disagree, nonsense, mistaken',
});

export const CUE_WORDS = [...CUES.keys()];

/** The cue of a word in any of its regular forms: "skip", "skips", "skipping". */
export function cueOf(word: string): string | undefined {
  const stem = word.replace(/(ing|ed|e?s)$/, '');
  const cue =
    CUES.get(word) ??
    (stem === word || stem.length < 3
      ? undefined
      : (CUES.get(`${stem}e`) ?? CUES.get(stem) ?? CUES.get(stem.replace(/(.)\1$/, '$1'))));
  return cue && `#${cue}`;
}
