import { sentences } from '../../../wording/sentences';
import type { SightKind } from '../../arguments';
import { ideaFor } from '../choosing/ideas';
import { ownItem } from '../choosing/ownItem';
import { ANY_SIGHT, byMerit, suggestSights, tasteFor, visitTo } from '../choosing/sights';
import { dayOf, type Draft, itemsOf, openDays, type Outcome } from '../draft/draft';
import { isOver, sightAt } from '../draft/items';
import { leastHarmful } from '../fitting/leastHarmful';
import { dayNamed, startsAsked, startsOn } from '../fitting/placeItem';
import { clip } from '../fitting/windows';
import { sayDate, sayItem, sayItems } from '../wording/say';
import { put, type Slot } from './put';

const MOST_TRIED = 3;
const MOST_OFFERED = 2;

/** The guide's best sight of a kind, or of any kind. With none, the traveller's words go in as they are. */
export function addKind(draft: Draft, kind: SightKind | undefined, slot: Slot): Outcome {
  const { when, minutes, replaced } = slot;
  const taste = kind ? tasteFor(kind) : ANY_SIGHT;
  const named = dayNamed(draft, when);
  const days = named ? [named] : openDays(draft);
  const suggestions = days
    .flatMap((day) => suggestSights(draft, day, taste, replaced))
    .sort(byMerit);
  const visits = [...new Map(suggestions.toReversed().map((each) => [each.sight, each])).values()]
    .sort(byMerit)
    .map(({ sight, day }) => ({ day, visit: visitTo(sight, day, minutes) }))
    .filter(
      ({ day, visit }) =>
        clip(startsOn(draft, day, visit), startsAsked(when, day, visit) ?? [0, Infinity]).length >
        0,
    );
  const outcome = leastHarmful(draft, visits.slice(0, MOST_TRIED), ({ visit }) =>
    put(draft, visit, slot, true),
  );
  if (outcome) return outcome;

  const [day] = days;
  if (!day) return { draft, text: 'There is no day left to put that on' };
  if (!kind?.words.trim()) {
    const idea = ideaFor(draft, day, replaced);
    return idea
      ? put(draft, idea, slot)
      : {
          draft,
          text: `I have nothing else to suggest in ${day.placeName}. Name anything, and I'll put it in`,
        };
  }

  const own = put(draft, ownItem(kind.words, 'sight', minutes), slot);
  const planned = itemsOf(draft).filter((item) => {
    const sight = item.sightId && item !== replaced && !isOver(draft, item) && sightAt(draft, item);
    return sight && taste(sight) > 0;
  });
  const movable = planned.filter(
    (item) => named && dayOf(draft, item) !== named && startsOn(draft, named, item).length > 0,
  );
  return {
    draft: own.draft,
    text: sentences(
      `I know of no ${planned.length > 0 ? 'other ' : ''}match for “${kind.words}” in ${day.placeName}${named ? ' that is open then' : ''}${own.draft === draft ? '' : ", so it's your own item, with the place for you to choose"}`,
      own.text,
      planned.length > 0 && `Your plan also has ${sayItems(planned)}`,
    ),
    choices: movable
      .slice(0, MOST_OFFERED)
      .map((item) => `Move ${sayItem(item)} to ${sayDate(draft, day)}`),
  };
}
