import { type Country, entryFor, type EntryKind } from '@daymark/core/places/country';

import { sayCountry } from '../../wording/countries';
import { sayList } from '../../wording/sentences';
import { plugFit } from '../plugFit';
import { type Needs, pack, type Suggestion } from './needs';

const PAPERS: Partial<Record<EntryKind, string>> = {
  eta: 'Travel authorisation',
  'e-visa': 'Printed e-visa',
  visa: 'Visa',
};

export function packForCountries({
  countries,
  home,
  passport,
}: Needs): Record<'documents' | 'gear' | 'health', Suggestion[]> {
  const abroad = countries.filter(({ code }) => code !== home?.code);
  const isWaterSafe = countries.every(({ facts }) => facts?.health.isTapWaterSafe);
  const strict = abroad.find(({ facts }) => facts?.health.medicines);
  return {
    documents: [
      abroad.length > 0
        ? pack('passport', 'Passport', 'Check its expiry date now')
        : pack('photo-id', 'Photo ID'),
      ...countries.map((country) => packPapers(country, passport)),
      abroad.length > 0 && pack('insurance', 'Travel insurance details'),
      pack('bank-cards', 'Two bank cards', 'Keep them in different places'),
      ...abroad.map(
        ({ currency }) =>
          currency !== null &&
          currency.code !== home?.currency?.code &&
          pack(
            `cash-${currency.code}`,
            `A little cash (${currency.code})`,
            'Or take it out when you arrive',
          ),
      ),
    ],
    gear: [
      packAdapter(abroad, home),
      isWaterSafe && pack('water-bottle', 'A water bottle', 'The tap water is safe to drink'),
    ],
    health: [
      pack(
        'medicines',
        'Your medicines',
        strict
          ? `Check that they are allowed into ${sayCountry(strict)}`
          : 'In their own boxes, in your hand luggage',
      ),
    ],
  };
}

function packPapers(country: Country, passport: string | null): Suggestion {
  const paper = passport ? PAPERS[entryFor(country.entryPolicy, passport).entry] : undefined;
  if (!paper) return undefined;
  return pack(
    `entry-${country.code}`,
    `${paper} for ${sayCountry(country)}`,
    'It must be granted before you travel',
  );
}

function packAdapter(abroad: Country[], home: Country | undefined): Suggestion {
  const misfits = abroad.flatMap(({ name, electricity }) => {
    if (!electricity || (home?.electricity && plugFit(home.electricity, electricity) === 'all'))
      return [];
    return `type ${sayList(electricity.plugs, 'or')} in ${sayCountry({ name })}`;
  });
  return (
    misfits.length > 0 && pack('plug-adapter', 'A plug adapter', `Sockets are ${sayList(misfits)}`)
  );
}
