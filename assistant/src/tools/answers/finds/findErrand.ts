import type { CountryFacts } from '@daymark/core/places/country';

import { sayEmergencyNumbers } from '../../../info/sayEmergencyNumbers';
import type { Situation } from '../../../situation';
import { type Part, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import type { CallOf } from '../answerCall';
import { mentionsIn } from '../cues';
import { frameSearch, searchOnMap } from './search';

const ERRANDS: { name: string; cues: string; advice?: (facts: CountryFacts) => Part }[] = [
  {
    name: 'pharmacy',
    cues: 'pharm*, farma*, chemist*, drug*, medicine*, painkiller*',
    advice: ({ health }) => health.pharmacies,
  },
  {
    name: 'hospital',
    cues: 'hospital*, emergency',
    advice: ({ emergency }) => sayEmergencyNumbers(emergency),
  },
  {
    name: 'doctor',
    cues: 'doctor*, clinic*, gp',
    advice: ({ health, emergency }) => sentences(health.care, sayEmergencyNumbers(emergency)),
  },
  { name: 'cash machine', cues: 'atm*, cash*', advice: ({ money }) => money.cash },
  { name: 'supermarket', cues: 'supermar*, grocer*' },
  { name: 'luggage store', cues: 'luggage, locker*', advice: ({ transport }) => transport.bags },
  { name: 'public toilet', cues: 'toilet*, loo, restroom*, bathroom*, wc' },
  { name: 'launderette', cues: 'laund*' },
];

export function findErrand(situation: Situation, call: CallOf<'findErrand'>): Said {
  const around = frameSearch(situation, call);
  // Nobody crosses town for an errand, so with no place named it is run from the hotel.
  const search = around.origin.is === 'stay' ? { ...around, isLocal: true } : around;
  const { origin } = search;
  const mentions = mentionsIn(call.words);
  const errand = ERRANDS.find(({ cues }) => mentions(cues));
  const facts = situation.atlas.findCountry(origin.locale.place.country)?.facts;
  const words = errand?.name ?? (call.words.trim() || 'shops');
  return {
    text: sentences(
      errand
        ? `I can't name the nearest ${words}, but the map search below looks around ${origin.name}`
        : `My guide doesn't cover that, but the map search below looks for “${words}” near ${origin.name}`,
      origin.caveat,
      facts && errand?.advice?.(facts),
    ),
    links: [searchOnMap(search, words)],
  };
}
