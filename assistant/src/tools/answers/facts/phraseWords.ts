import { type PhraseId, phraseIdSchema } from '@daymark/core/places/country';
import { foldText } from '@daymark/core/text';

/** The ways in which people put each phrase, without the small words of `GLUE`. */
const WORDINGS: Record<PhraseId, string> = {
  hello: 'hello, hi, hey, good day, good afternoon',
  'good-morning': 'good morning',
  'good-evening': 'good evening',
  goodbye: 'goodbye, good bye, bye',
  please: 'please',
  'thank-you': 'thank, thanks, thankyou',
  yes: 'yes',
  no: 'no',
  'excuse-me': 'excuse, pardon',
  sorry: 'sorry',
  'how-are-you': 'how are, how are doing',
  'my-name': 'name',
  'speak-english': 'speak english, speaks english',
  'not-understood': 'dont understand, not understand',
  toilet: 'toilet, toilets, are toilets, bathroom, restroom, loo, wc',
  station: 'station, train station',
  'how-much': 'how much, how much cost, how much costs, price',
  'pay-by-card': 'pay card, take cards, take card, pay credit card',
  table: 'table, table two, table 2',
  water: 'water, tap water, glass water',
  coffee: 'coffee, cup coffee',
  beer: 'beer',
  'no-meat': 'vegetarian, no meat, dont eat meat, dont eat meat or fish',
  allergy: 'allergic, allergy, allergies',
  cheers: 'cheers',
  delicious: 'delicious, tasty, food delicious',
  bill: 'bill, check, cheque',
  help: 'help',
  doctor: 'doctor',
};

const GLUE = new Set(
  'a an the i im am me my we you they it its this that is was do does can could have get need want would like id if for to by with of some where wheres very so anyone someone'.split(
    ' ',
  ),
);

/** Each captures the words to be translated, once the language has been cut out. */
const REQUESTS = [
  /\b(?:word|phrase|term|expression|translation) (?:for|of) (.+)/,
  /\b(?:say|saying|translate|pronounce|spell|ask for|ask|order|tell (?:them|someone|the waiter)) (?!when |if )(.+)/,
  /^(?:what is|whats|how is) (?:the )?(?:for )?(.+)/,
];

/** The words that a question wants translated, if it names any. `names` are its places and languages. */
export function wordsToTranslate(question: string, names: string[]): string | undefined {
  const name = `(?:${[...names.map(foldText), 'local language'].join('|')})`;
  const folded = foldText(question);
  const bare = folded
    .replace(
      new RegExp(
        ` ?\\b(?:(?:in|into|to) )?(?:the )?${name}\\b(?: please$)?| (?:over )?there$`,
        'g',
      ),
      '',
    )
    .trim();
  const namesLanguage = new RegExp(`\\b(?:in|into) ${name}\\b|\\b${name} for\\b`).test(folded);
  if (
    /\b(?:phrases|words|basics|what language|which language|the language)\b/.test(bare) &&
    !/\bsay\b/.test(bare)
  )
    return undefined;
  const requests = namesLanguage ? REQUESTS : REQUESTS.slice(0, -1);
  const words = requests.map((request) => request.exec(bare)?.[1]).find(Boolean);
  const isBarePhrase = phrasesFor(bare).some((id) => id !== 'speak-english');
  return words ?? (isBarePhrase ? bare : undefined);
}

/** A phrase is offered only if it says all that was asked, so "I hate beer" finds nothing. */
export function phrasesFor(words: string): PhraseId[] {
  // "Thank you to the waiter": the words after the phrase say who it is for, or when.
  const whole =
    phraseFor(words) ??
    phraseFor(
      words.replace(
        / (?:to|when|in|at|like|so|without|people|properly|politely|correctly|here|again|lol)\b.*/,
        '',
      ),
    );
  if (whole) return [whole];
  const parts = words.split(/ (?:and|or) /).map(phraseFor);
  return parts.every((id) => id !== undefined) ? parts : [];
}

function phraseFor(words: string): PhraseId | undefined {
  const gist = words
    .replace(/(?<=thanks?(?: you)?) (?:very much|so much|a lot)|(?<=allergic|my name is) .*/, '')
    .split(' ')
    .filter((word) => !GLUE.has(word))
    .join(' ')
    .replace(/ please$|^please /, '');
  return phraseIdSchema.options.find((id) => WORDINGS[id].split(', ').includes(gist));
}
