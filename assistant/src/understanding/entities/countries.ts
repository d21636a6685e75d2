import { phrases, phraseTable } from '../text/phrases';
import { tokenise } from '../text/tokens';
import type { Cursor } from './cursor';
import type { Entity } from './entity';

const MOST_WORDS = 4;

const OTHER_NAMES = phraseTable({
  US: 'usa, america, the states, united states of america',
  GB: 'uk, britain, great britain, england, scotland, wales, northern ireland',
  NL: 'holland',
  KR: 'korea',
  CZ: 'czech republic',
  TR: 'turkey',
  AE: 'uae',
  HK: 'hong kong',
  MM: 'myanmar, burma',
  CD: 'congo',
  CI: 'ivory coast',
});

/** A country's code, then what its people, food and language are called. */
const ADJECTIVES = `AE emirati, AF afghan, AL albanian, AR argentine argentinian, AT austrian, AU australian aussie, BD bangladeshi bengali,
  BE belgian, BG bulgarian, BO bolivian, BR brazilian, BY belarusian, CA canadian, CH swiss, CL chilean, CN chinese mandarin cantonese,
  CO colombian, CU cuban, CY cypriot, CZ czech, DE german, DK danish, DZ algerian, EC ecuadorian, EE estonian, EG egyptian, ES spanish catalan,
  ET ethiopian, FI finnish, FR french, GB british brit english scottish welsh, GE georgian, GH ghanaian, GR greek, HR croatian, HU hungarian,
  ID indonesian, IE irish, IL israeli hebrew, IN indian hindi, IQ iraqi, IR iranian persian farsi, IS icelandic, IT italian, JM jamaican,
  JO jordanian, JP japanese, KE kenyan swahili, KH cambodian, KR korean, KW kuwaiti, KZ kazakh, LB lebanese, LK lankan, LT lithuanian, LV latvian,
  MA moroccan, MT maltese, MX mexican, MY malaysian malay, NG nigerian, NL dutch, NO norwegian, NP nepali nepalese, NZ kiwi zealander,
  PE peruvian, PH filipino philippine tagalog, PK pakistani urdu, PL polish, PT portuguese, QA qatari, RO romanian, RS serbian, RU russian,
  SA saudi arabic, SE swedish, SG singaporean, SI slovenian, SK slovak, SY syrian, TH thai, TN tunisian, TR turkish, TW taiwanese,
  TZ tanzanian, UA ukrainian, UG ugandan, US american, UY uruguayan, VE venezuelan, VN vietnamese, ZA south-african, ZW zimbabwean`;

export const NATIONALITIES = new Map(
  phrases(ADJECTIVES).flatMap((row) => {
    const [country = '', ...adjectives] = row.split(' ');
    return adjectives
      .flatMap((word) => [word, `${word}s`])
      .map((word) => [word.replace('-', ' '), country] as const);
  }),
);

export const COUNTRIES = new Map<string, string>([...countriesKnownToIntl(), ...OTHER_NAMES]);

export function findCountry(cursor: Cursor): Entity | undefined {
  if (isUnitedStates(cursor) && cursor.take(['us'])) return { type: 'country', country: 'US' };
  const country = cursor.lookUp(COUNTRIES, MOST_WORDS);
  if (country) return { type: 'country', country };
  const nation = cursor.lookUp(NATIONALITIES, 2);
  return nation ? { type: 'nationality', country: nation } : undefined;
}

function isUnitedStates(cursor: Cursor): boolean {
  const isShouted = cursor.tokens.every(({ typed }) => typed === typed.toUpperCase());
  return (
    (/^U\.?S/.test(cursor.tokens[cursor.at]?.typed ?? '') && !isShouted) ||
    ['the', 'a', 'my'].includes(cursor.peek(-1)) ||
    /^(passport|citizen|dollar|plug)/.test(cursor.peek(1))
  );
}

function countriesKnownToIntl(): [string, string][] {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const groupings = phrases('EU, EZ, UN, QO, XA, XB, ZZ');
  return letters
    .flatMap((first) => letters.map((second) => first + second))
    .flatMap((code): [string, string][] => {
      const name = names.of(code);
      // Retired codes, such as UK and DD, carry their successors' names.
      if (!name || groupings.includes(code) || new Intl.Locale(`und-${code}`).region !== code)
        return [];
      return [
        [
          tokenise(name)
            .map(({ word }) => word)
            .join(' '),
          code,
        ],
      ];
    });
}
