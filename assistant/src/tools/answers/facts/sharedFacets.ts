import { sayEmergencyNumbers } from '../../../info/sayEmergencyNumbers';
import { lines } from '../../../wording/sentences';
import type { Said } from '../answer';
import { stemsOf } from '../cues';
import { fromFacts, type Question } from './question';

// Questions that fall between topics, and get the same answer whichever they arrive under.

const MOST_SENTENCES = 2;
const SHORTEST_TELLING_WORD = 4;
const COMMON_WORDS = new Set(
  stemsOf(
    `about after also anyone anything before city could country does from have here into know like local many more most
    much need never only other over people place risk safe should some take than that their them then there they thing
    this time visit visitor well what when where which while will with would your`,
  ),
);

export function emergencyFacet(question: Question): Said | undefined {
  const { mentions } = question;
  const asksWhomToCall = mentions('who, what') && mentions('call, ring');
  if (
    !asksWhomToCall &&
    !mentions(
      'emergenc*, ambulance*, dial, which number, what number, number to, other number, helpline, hotline, nine one one, police, cops, fire brigade, fire department, fire service, 911, 999, 112',
    )
  )
    return undefined;
  const first = (['ambulance', 'police', 'fire'] as const).find((service) => mentions(service));
  const said = fromFacts(question, 'emergency numbers', ({ emergency }) => [
    sayEmergencyNumbers(emergency, first),
    emergency.note,
  ]);
  if (question.countries.every(({ facts }) => facts)) return said;
  return {
    ...said,
    text: lines(
      'If it is urgent, try 112: it works throughout the EU, and from mobiles in many other countries.',
      said.text,
    ),
  };
}

export function waterFacet(question: Question): Said | undefined {
  const { mentions } = question;
  if (
    !mentions(
      'water, bottled, ice cubes, the tap, taps, drinkable, potable, tap ok, or tap, faucet, sink, refill*',
    ) ||
    mentions('swim*, sea')
  )
    return undefined;
  return fromFacts(question, 'tap water', ({ health }) => [health.water]);
}

export function tippingFacet(question: Question): Said | undefined {
  const { mentions } = question;
  const isAdvice = mentions('any tips, some tips, tips on, tips about, etiquette tips, money tips');
  if (
    isAdvice ||
    (!/\d ?(%|percent)/.test(question.text) &&
      !mentions(
        'tip, tips, tipp*, gratuit*, service charge*, service included, on top, to the bill, round up, on the table, little extra, bit extra, leave something, leave extra, leave anything, stingy, waiter*, waitress*',
      ))
  )
    return undefined;
  return fromFacts(question, 'tipping', ({ tipping }) => {
    const named = [
      mentions('restaurant*, waiter*, waitress*, server*, bill, bar, bars, cafe*, dinner, meal*') &&
        tipping.restaurants,
      mentions('taxi*, cab, cabs, cabbie*, driver*, uber') && tipping.taxis,
      mentions('hotel*, porter*, housekeep*, maid*, bell*, concierge') && tipping.hotels,
    ];
    return named.some(Boolean) ? named : [tipping.restaurants, tipping.taxis];
  });
}

export function dressFacet(question: Question): Said {
  return fromFacts(question, 'what to wear', ({ customs }) => [customs.dress]);
}

/** The sentences of these notes that share an uncommon word with the question, such as "earthquakes" or "tattoo". */
export function notesAbout(
  { text, places, countries }: Question,
  notes: (string | undefined)[],
): string[] {
  const names = stemsOf([...places, ...countries].map(({ name }) => name).join(' '));
  const words = stemsOf(text).filter(
    (word) =>
      word.length >= SHORTEST_TELLING_WORD && !COMMON_WORDS.has(word) && !names.includes(word),
  );
  const isShared = (word: string): boolean =>
    word.length >= SHORTEST_TELLING_WORD &&
    !COMMON_WORDS.has(word) &&
    words.some((asked) => word.startsWith(asked) || asked.startsWith(word));
  return splitSentences(notes)
    .filter((sentence) => stemsOf(sentence).some(isShared))
    .slice(0, MOST_SENTENCES);
}

export function splitSentences(notes: (string | undefined)[]): string[] {
  return notes.flatMap((note) => note?.split(/(?<=\.) (?=\p{Lu})/u) ?? []);
}
