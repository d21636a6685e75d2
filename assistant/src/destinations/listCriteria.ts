import { MONTH_NAMES } from '../wording/days';
import { capitalise, sayCount, sayList } from '../wording/sentences';
import type { Interest } from './interests/interest';
import type { Budget, Mood } from './mood';
import { getTheme, NEGATION_EFFECTS } from './themes/themes';

const BUDGET_LABELS: Record<Budget, string> = { low: 'low prices', high: 'luxury' };

/** A label for each thing that was understood, so that the traveller can see a misreading. */
export function listCriteria(mood: Mood, likes: Interest[]): string[] {
  const { flightLimit, budget, months } = mood;
  const labels = [
    ...likes.filter(({ kind }) => kind === 'theme').map(({ label }) => label),
    ...likes.filter(({ kind }) => kind === 'keyword').map(({ label }) => label),
    ...mood.exampleAreas.map(({ name }) => `like ${name}`),
    ...mood.includedAreas.map(({ name }) => name),
    ...mood.weather,
    sayList(
      months.flatMap((month) => MONTH_NAMES[month - 1] ?? []),
      'or',
    ),
    budget && BUDGET_LABELS[budget],
    flightLimit &&
      `within ${sayCount(flightLimit.maxHours, 'hour')} of ${flightLimit.origin.name} by air`,
    ...mood.dislikedThemeIds.map(
      (themeId) => NEGATION_EFFECTS[themeId]?.label ?? `not ${getTheme(themeId).label}`,
    ),
    ...mood.excludedAreas
      .filter(({ name }) => name !== flightLimit?.origin.name)
      .map(({ name }) => `not ${name}`),
  ];
  return [...new Set(labels.flatMap((label) => (label ? capitalise(label) : [])))];
}
