import type { Draft, Outcome } from '../draft/draft';

/** Tries options in turn for one that pushes nothing out. Failing that, the first that works, or the last refusal. */
export function leastHarmful<Option>(
  draft: Draft,
  options: Option[],
  attempt: (option: Option) => Outcome,
): Outcome | undefined {
  const works = (outcome: Outcome): boolean => outcome.draft.days !== draft.days;
  const outcomes: Outcome[] = [];
  for (const option of options) {
    const outcome = attempt(option);
    if (works(outcome) && outcome.draft.displaced.length <= draft.displaced.length) return outcome;
    outcomes.push(outcome);
  }
  return outcomes.find(works) ?? outcomes.at(-1);
}
