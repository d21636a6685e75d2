import { buildTripInfo } from '../../../info/buildTripInfo';
import { bullets, lines, sayList, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import { plugs } from './plugs';
import type { Question } from './question';
import { dressFacet } from './sharedFacets';
import { sayClimate } from './weather';

/** What people ask about, and the items of the list that answer them. */
const ASKED_ITEMS: [cues: string, ids: string[]][] = [
  ['umbrella*, brolly, raincoat*, rain, waterproof*', ['umbrella', 'raincoat']],
  ['gloves, scarf, thermal*, winter, heavy, warm', ['warm-coat', 'hat-and-gloves', 'thermals']],
  ['coat*, jacket*, jumper*, sweater*, fleece*, hoodie*, layers', ['warm-coat', 'light-jacket']],
  [
    'sunscreen, suncream, sun cream, sunblock, sunglasses, sun hat',
    ['sunscreen', 'sunglasses', 'sun-hat'],
  ],
  ['swim*, bikini*, trunks, bathing', ['swimwear']],
  ['shoes, boots, trainers, sneakers, footwear, heels, sandals', ['walking-shoes', 'trail-shoes']],
  ['shorts, t shirts, summer', ['light-clothes']],
  ['smart, formal, a suit, suits, tie, dressy, fancy', ['smart-outfit']],
  ['pushchair, stroller, buggy, pram', ['pushchair']],
];

const WHATEVER_THE_WEATHER = ['walking-shoes', 'smart-outfit', 'pushchair'];

/** On every list, so not worth a line of a short reply. */
const OBVIOUS =
  /^(passport|photo-id|insurance|bank-cards|cash-|tickets|clothes|charger|toiletries|first-aid|medicines|water-bottle|sunglasses|snacks|games|spare-clothes)/;

export function packing(question: Question): Said {
  const { situation, mentions, places } = question;
  const { atlas, trip, traveller, now } = situation;
  if (mentions('adapt*, plug*, converter*')) return plugs(question);
  if (mentions('church*, temple*, mosque*, dress code')) return dressFacet(question);
  const climates = places.map((place) => sayClimate(question, place));
  if (!places.some((place) => trip.places.some(({ id }) => id === place.id))) {
    return { text: sentences('I only make a packing list for this trip', ...climates) };
  }

  const isOfClothes = mentions(
    'what should i wear, what should we wear, what to wear, what clothes',
  );
  const { packingGroups } = buildTripInfo(atlas, trip, traveller, now);
  const items = packingGroups.flatMap((group) =>
    isOfClothes && group.id !== 'clothes' ? [] : group.items,
  );
  const ids = ASKED_ITEMS.find(([cues]) => mentions(cues))?.[1];
  if (ids) {
    const listed = items.filter(({ id }) => ids.includes(id));
    const labels = listed.map(
      ({ label, reason }) =>
        label.toLowerCase() + (reason?.startsWith('For ') ? reason.replace('For', ' for') : ''),
    );
    const isKnown = places.every(({ guide }) => guide);
    const verdict =
      listed.length > 0
        ? `I'd take ${sayList(labels)}`
        : `Nothing in the plan${isKnown ? ' or the usual weather' : ''} calls for that`;
    return {
      text: sentences(
        verdict,
        ...(ids.some((id) => WHATEVER_THE_WEATHER.includes(id)) ? [] : climates),
      ),
    };
  }
  return {
    text: lines(
      'Beyond the usual things, I would take:',
      bullets(
        items
          .filter(({ id }) => !OBVIOUS.test(id))
          .map(({ label, reason }) => sentences(label, reason)),
      ),
      'The Info tab has the whole list, to tick off.',
    ),
  };
}
