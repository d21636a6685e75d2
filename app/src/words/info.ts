import type { EntryKind } from '@daymark/core/places/country';
import { formatCount } from '@daymark/core/wording/grammar';

export const infoWords = {
  tab: 'Info',
  modelWritten: 'These notes are model-written. Check anything that matters before you go.',
  missing: {
    title: 'No info yet',
    message: "It's made with the plan. Open this trip again when you're online.",
  },
  sections: {
    weather: 'Weather',
    packing: 'Packing',
    entry: 'Visa and entry',
    safety: 'Safety',
    customs: 'Local customs',
    practical: 'Good to know',
    phrases: 'Phrases',
  },
  lookUp: 'Look it up',
  asOf: (month: string) => `As of ${month}. Confirm it before you travel.`,
  weather: {
    averages: 'Averages for the time of year, not a forecast',
    none: (place: string) =>
      `Daymark has no weather averages for ${place}. Check a forecast before you go.`,
    search: (place: string) => `${place} weather forecast`,
    high: 'High',
    low: 'Low',
    rain: 'Rainy days a month',
    sunrise: (time: string) => `Sunrise ${time}`,
    midnightSun: 'The sun never sets',
    polarNight: 'The sun never rises',
    sameTime: 'Same time as home',
    ahead: (duration: string) => `${duration} ahead of home`,
    behind: (duration: string) => `${duration} behind home`,
  },
  packing: {
    progress: (packed: number, all: number) =>
      packed === all ? 'All packed' : `${packed} of ${all} packed`,
  },
  entry: {
    passport: 'Your passport',
    search: 'Search countries',
    noMatch: { title: 'No such country', message: 'Try its name in English.' },
    choose: 'Choose your passport to see whether you need a visa.',
    kinds: {
      'visa-free': 'No visa needed',
      eta: 'Travel authorisation needed',
      'on-arrival': 'Visa on arrival',
      'e-visa': 'E-visa needed',
      visa: 'Visa needed',
      unknown: 'You may need a visa',
    } satisfies Record<EntryKind, string>,
    upTo: (days: number) => `Up to ${formatCount(days, 'day')}`,
    unknown: 'Daymark has no entry rule for this passport. Check with the embassy before you book.',
    searchFor: (country: string, passport: string) =>
      `${country} official visa rules, ${passport} passport`,
  },
  safety: {
    score: (score: number, most: number) => `Advisory score ${score} of ${most}`,
    none: (country: string) =>
      `Daymark has no safety notes, advisory score or emergency numbers for ${country}. Read your government's travel advice.`,
    search: (country: string) => `${country} government travel advice`,
    services: { police: 'Police', ambulance: 'Ambulance', fire: 'Fire' },
    emergency: 'In an emergency',
    call: (number: string, services: string) => `Call ${number}: ${services}`,
    night: 'After dark',
    tips: 'Tips',
    health: 'If you fall ill',
    medicines: 'Medicines',
  },
  customs: {
    none: (country: string) => `Daymark has no notes on customs in ${country}.`,
    search: (country: string) => `${country} etiquette for visitors`,
    greeting: 'Greetings',
    dining: 'Eating out',
    tipping: 'Tipping',
    dress: 'What to wear',
    manners: 'Manners',
  },
  practical: {
    money: 'Money',
    plugs: 'Plugs',
    electricity: (plugs: string[], volts: number[]) =>
      `${plugs.length > 1 ? 'Types' : 'Type'} ${plugs.join(', ')} · ${volts.join(' or ')} V`,
    language: 'Language',
    water: 'Water',
    shops: 'Shop hours',
    taxis: 'Taxis',
  },
  phrases: { all: (count: number) => `Show all ${count} phrases` },
};
