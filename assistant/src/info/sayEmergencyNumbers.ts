import type { CountryFacts } from '@daymark/core/places/country';

import { sayList } from '../wording/sentences';

export type Service = 'ambulance' | 'police' | 'fire';

const SERVICES: Service[] = ['ambulance', 'police', 'fire'];
const NAMES = { ambulance: 'an ambulance', police: 'the police', fire: 'the fire brigade' };

/** "Ring 119 for an ambulance or the fire brigade, and 110 for the police." */
export function sayEmergencyNumbers(
  numbers: CountryFacts['emergency'],
  first: Service = 'ambulance',
): string {
  const services = [...new Set([first, ...SERVICES])];
  const calls = [...new Set(services.map((service) => numbers[service]))].map((number) => {
    const reached = services.filter((service) => numbers[service] === number);
    return `${number} for ${sayList(
      reached.map((service) => NAMES[service]),
      'or',
    )}`;
  });
  return `In an emergency, ring ${calls.length === 2 ? calls.join(', and ') : sayList(calls)}.`;
}
