import { phrases } from '../../../understanding/text/phrases';
import type { Theme } from '../theme';
import { CULTURE } from './culture';
import { FOOD_AND_DRINK } from './foodAndDrink';
import { EXCURSIONS, OUTDOORS } from './outdoors';

const SPECIALITY_WEIGHT = 4;

export const SPECIALITY_THEMES: Record<string, Theme> = Object.fromEntries(
  [
    ...[FOOD_AND_DRINK, CULTURE, OUTDOORS].flatMap(parseSpecialities),
    ...parseSpecialities(EXCURSIONS).map((theme) => ({ ...theme, isExcursion: true })),
  ].map((theme) => [`speciality:${theme.label}`, theme]),
);

function parseSpecialities(table: string): Theme[] {
  return table
    .trim()
    .split('\n')
    .map((line) => {
      const [terms = '', guideIds = ''] = line.split(': ');
      const [label = ''] = phrases(terms);
      return {
        label,
        terms: terms.toLowerCase(),
        guideIds: guideIds.split(' '),
        weight: SPECIALITY_WEIGHT,
      };
    });
}
