import type { SuggestDestinations } from '../../destinations/suggester';
import type { Situation } from '../../situation';
import { bullets, lines } from '../../wording/sentences';
import type { Answer } from './answer';
import type { CallOf } from './answerCall';

/** Fewer than Explore shows, to keep the message short. */
const MAX_CHAT_SUGGESTIONS = 3;

export function chooseDestination(
  { trip, traveller: { homeTimeZone, units }, now }: Situation,
  { mood }: CallOf<'chooseDestination'>,
  suggestDestinations: SuggestDestinations,
): Answer {
  const { suggestions, criteria, caveat } = suggestDestinations({
    text: mood,
    homeTimeZone,
    units,
    now,
    excludedPlaceIds: trip.places.map(({ id }) => id),
  });
  // "Where should we go next?" has no criteria, and is not a misunderstanding.
  const introduction =
    criteria.length === 0
      ? 'A few favourites that are in season:'
      : (caveat ?? 'These would suit:');
  return {
    topic: 'choose-destination',
    text: lines(
      introduction,
      bullets(
        suggestions
          .slice(0, MAX_CHAT_SUGGESTIONS)
          .map(({ name, countryName, reason }) => `${name}, ${countryName}. ${reason}`),
      ),
      'Explore has more on each, with the best months to go.',
    ),
    opens: 'explore',
  };
}
