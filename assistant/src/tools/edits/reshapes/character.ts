import type { Day } from '@daymark/core/plan/day';
import { durationOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { sumOf } from '@daymark/planner/collections';
import { PAUSES } from '@daymark/planner/tuning';

import { sentences } from '../../../wording/sentences';
import { ideaFor } from '../choosing/ideas';
import { dayOf, type Draft, type Outcome, withUnwanted } from '../draft/draft';
import { stretchesOf } from '../draft/grounds';
import { isOver, isTheirs, spareVisits, visitsIn, without } from '../draft/items';
import { tidy } from '../fitting/settle';
import { agree, sayDates, sayItems } from '../wording/say';
import { type Character, characterOf, type CharacterWish } from './characters';
import { candidatesFor, eachDay, setAside, slipIn } from './eachDay';

/** Takes out the sights that go against a wish, and puts ones that suit it in their places. */
export function changeCharacter(start: Draft, days: Day[], wish: CharacterWish): Outcome {
  const character = characterOf(start, wish);
  const leaving = character.choose(
    days.map((day) => spareVisits(start, day).filter(character.isAgainst)),
  );
  const { draft, changed, added, removed } = eachDay(start, days, (sofar, day) =>
    replace(
      sofar,
      day,
      leaving.filter(({ dayId }) => dayId === day.id),
      character,
    ),
  );

  const theirs = days
    .flatMap(visitsIn)
    .filter((item) => isTheirs(start, item) && !isOver(start, item) && character.isAgainst(item));
  const kept =
    theirs.length > 0 &&
    `${sayItems(theirs)} ${agree(theirs, 'stays, since you chose it', 'stay, since you chose them')}`;
  if (changed.length === 0) {
    const isUnguided = days.every((day) =>
      stretchesOf(draft, day).every(({ ground }) => ground.sights.length === 0),
    );
    const verdict = `The plan for ${sayDates(draft, days)} is already ${character.already}`;
    return {
      draft,
      text: sentences(
        verdict,
        kept,
        isUnguided &&
          "With no guide here it's only an outline, so name anything and I'll put it in",
      ),
    };
  }
  return {
    draft,
    text: sentences(
      `Here's ${sayDates(draft, changed)} ${character.aim}`,
      added.length > 0 && `In ${agree(added, 'comes', 'come')} ${sayItems(added)}`,
      removed.length > 0 && `Out ${agree(removed, 'goes', 'go')} ${sayItems(removed)}`,
      kept,
    ),
  };
}

function replace(
  start: Draft,
  day: Day,
  leaving: PlanItem[],
  character: Character,
): Draft | undefined {
  const fill = (draft: Draft, replaced?: PlanItem): Draft | undefined => {
    const current = dayOf(draft, { dayId: day.id });
    const guided = candidatesFor(draft, current, character.taste, replaced);
    const idea =
      guided.length === 0 &&
      replaced &&
      !replaced.sightId &&
      ideaFor(draft, current, replaced, character.staysIn);
    return slipIn(draft, current, idea ? [idea] : guided, replaced);
  };
  if (leaving.length === 0) return character.addsAnyway ? fill(start) : undefined;

  const emptied = character.suitsOtherDays
    ? setAside(start, leaving)
    : withUnwanted(without(start, leaving), leaving);
  const refilled = leaving
    .toSorted((one, other) => startOf(one) - startOf(other))
    .reduce((draft, item) => fill(draft, item) ?? draft, emptied);
  const tidied = tidy(refilled, day.id);
  const minutesOn = (draft: Draft): number =>
    sumOf(visitsIn(dayOf(draft, { dayId: day.id })), durationOf);
  return (minutesOn(start) - minutesOn(tidied) >= PAUSES.leastFreeTime && fill(tidied)) || tidied;
}
