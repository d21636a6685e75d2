import type { Country } from '@daymark/core/places/country';
import type { TripInfo } from '@daymark/core/trips/info';
import type { TripDetail } from '@daymark/core/trips/trip';

const SOURCE = { name: 'Sample ministry', url: 'https://example.com/travel', asOf: '2026-02' };

const portugal: Country = {
  code: 'PT',
  name: 'Portugal',
  currency: { code: 'EUR', name: 'Euro', symbol: '€' },
  languages: ['Portuguese'],
  electricity: { plugs: ['C', 'F'], volts: [230] },
  entryPolicy: {
    country: 'PT',
    rules: [
      { entry: 'visa-free', days: 90, note: null, passports: ['CA', 'GB', 'US'] },
      { entry: 'visa', days: null, note: 'Apply at the consulate.', passports: ['IN'] },
    ],
    source: SOURCE,
  },
  phrasebook: {
    language: 'Portuguese',
    phrases: [{ id: 'hello', english: 'Hello', local: 'Olá', sounds: 'oh-LAH' }],
  },
  facts: {
    money: { cards: 'Most places take cards.', cash: 'Carry coins for cafés.' },
    tipping: {
      restaurants: 'Round up the bill.',
      taxis: 'Round up the fare.',
      hotels: 'Give a euro a bag.',
    },
    emergency: { police: '112', ambulance: '112', fire: '112' },
    health: {
      isTapWaterSafe: true,
      water: 'Tap water is safe.',
      vaccines: 'None are required.',
      care: 'Hospitals are good.',
      pharmacies: 'Look for a green cross.',
    },
    weekend: [6, 7],
    customs: {
      greeting: 'Shake hands.',
      dining: 'Dinner starts at eight.',
      dress: 'Cover up in churches.',
      shopHours: 'Shops shut at seven.',
      alcohol: 'The drinking age is 18.',
      manners: ['Wait your turn.'],
    },
    safety: {
      overview: 'Portugal is very safe.',
      night: 'Keep to lit streets.',
      tips: ['Mind your pockets on trams.'],
    },
    advisory: { score: 1, source: SOURCE },
    transport: { taxis: 'Taxis have meters.', driving: 'Drive on the right.' },
    english: 'Many people speak English.',
  },
};

/** Only Portugal has facts. */
export function sampleCountry(code: string, name = code): Country {
  if (code === portugal.code) return portugal;
  const entryPolicy = { country: code, rules: [], source: null };
  return {
    code,
    name,
    currency: null,
    languages: [],
    electricity: null,
    entryPolicy,
    phrasebook: null,
    facts: null,
  };
}

export function sampleInfo({ id, places, startDate, endDate }: TripDetail): TripInfo {
  const countries = places.map(({ country, countryName }) => sampleCountry(country, countryName));
  return {
    tripId: id,
    weather: 'Mild.',
    packing: ['Passport', 'Walking shoes'],
    customs: [],
    visa: 'It depends on your passport.',
    safety: [],
    advisoryScore: countries[0]?.facts?.advisory.score ?? null,
    generatedAt: new Date().toISOString(),
    stops: places.map((place) => ({
      placeId: place.id,
      placeName: place.name,
      country: place.country,
      startDate,
      endDate,
      climate: place.guide && { highC: 22, lowC: 14, rainDays: 6 },
      outlook: place.guide && 'Warm, with the odd shower',
      daylight: [390, 1238],
      minutesAhead: 60,
    })),
    packingGroups: [
      {
        id: 'documents',
        title: 'Documents',
        items: [{ id: 'passport', label: 'Passport', reason: null }],
      },
      {
        id: 'clothes',
        title: 'Clothes',
        items: [{ id: 'shoes', label: 'Walking shoes', reason: 'For the hills' }],
      },
    ],
    countries,
  };
}
