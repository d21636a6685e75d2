import type { PlanItem } from '@daymark/core/plan/item';

import type { Supply } from '../fillDays';
import type { Setting } from '../setting/setting';
import { ideaCandidates } from './ideas';
import { mealStep } from './meals';
import { sightCandidates } from './sights';

/** All that a place offers. One with no guide, and so no neighbourhoods, gets an outline. */
export function freshSupply(setting: Setting, plannedItems: PlanItem[] = []): Supply {
  return {
    candidates: (ground, stretches, ration) => [
      ...sightCandidates(setting, ground, ration),
      ...ideaCandidates(
        setting,
        ground.areas.length === 0 ? stretches : ration.ideaDays,
        plannedItems,
      ),
    ],
    meal: (stretch, meal) => mealStep(setting, stretch, meal),
    taken: new Set(),
  };
}
