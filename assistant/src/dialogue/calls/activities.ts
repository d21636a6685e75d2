import { foldText } from '@daymark/core/text';

import type { Anchor } from '../../tools/arguments';
import type { Activity } from '../../tools/edits/editCall';
import type { Mention } from '../../understanding/entities/entity';
import { cueOf } from '../../understanding/model/cues';
import { foremost, mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import { capitalise } from '../../wording/sentences';
import { findVenue, plannedItems, type Scene } from '../scene';
import { whichOne } from '../unclear';
import { listedAt } from './items';
import { isSubject } from './targets';
import { foodAsked, kindAsked } from './wishes';

const LONGEST_TITLE = 120;
const RESTS =
  /\b(nap|siesta|rest|break|downtime|call|meeting|work|laundry|packing|pool|emails?|zoom|interview)\b/;
const MEALS = /\b(lunch|dinner|supper|breakfast|brunch|picnic|drinks)\b/;
const OPEN_CHOICE = phrases(
  'something else, something different, some other, anything else, with anything, for anything',
);
const SOMETHING = phrases(
  'something, anything, somewhere, another, else, different, replacement, alternative',
);

/** What a request wants put in the plan. `taken` are the mentions that name what it replaces. */
export function activitiesAsked(request: Request, scene: Scene, taken: Mention[] = []): Activity[] {
  // In "I'm sick of museums, swap it for something else", the museums are only the reason.
  const isReason = ({ type, rank }: Mention): boolean =>
    rank > 0 && (type === 'kind' || type === 'food') && says(request, OPEN_CHOICE);
  const free = {
    ...request,
    mentions: request.mentions.filter(
      (each) =>
        !taken.includes(each) && isSubject(each) && each.role !== 'instead' && !isReason(each),
    ),
  };
  const venues = foremost(
    mentionsOf(free, 'venue', 'area', 'choice', 'nth').filter(
      (each) => unplannedVenues(each, scene).length > 0,
    ),
  );
  const [food] = mentionsOf(free, 'food', 'diet');
  const kinds = foremost(mentionsOf(free, 'kind'));
  const own = ownActivity(request, [
    ...venues,
    ...kinds,
    ...mentionsOf(free, 'food', 'meal'),
    ...taken,
  ]);

  // In "a picnic at Retiro Park" and "a bar in Soho", the name only says where.
  const named = venues.filter(({ type }) => type !== 'area' || !(own ?? food ?? kinds[0]));
  const isQualifier =
    own && /\ban? @venue (concert|class|lesson|workshop|show|recital|tasting)\b/.test(request.gist);
  if (named.length > 0 && !isQualifier)
    return named.map((mention) => ({ is: 'venue', venueId: onlyVenue(mention, scene) }));
  // The tagger sometimes marks a stray word, so a phrase outranks a known food or kind only if it includes it.
  const known = food ?? kinds[0];
  const title = foldText(request.phrase ?? '');
  if (
    own &&
    (!known ||
      known.rank > 0 ||
      title.includes(known.words) ||
      title.split(' ').some((word) => cueOf(word) === '#event') ||
      MEALS.test(title) ||
      RESTS.test(title))
  )
    return [own];
  const landmark = kinds[0] && findUnguidedLandmark(request, kinds[0], scene);
  if (landmark) return [landmark];
  if (food) return [{ is: 'food', ...foodAsked(free) }];
  const kind = kindAsked(
    free,
    (kinds.find((each) => each.kind.categories.length > 0) ?? kinds[0])?.kind,
  );
  if (kind && (kinds.length > 0 || says(request, SOMETHING))) return [{ is: 'kind', ...kind }];
  const inFocus = says(request, SOMETHING) ? [] : venueIds(scene.memory.focus, scene);
  return inFocus.map((venueId) => ({ is: 'venue', venueId }));
}

/** With no guide to look it up in, "Ludlow Castle" is a name and not a request for any castle. */
function findUnguidedLandmark(
  { text }: Request,
  kind: Mention,
  { trip }: Scene,
): Activity | undefined {
  const title = trip.places
    .filter(({ guide }) => !guide)
    .map(({ name }) => `${name} ${capitalise(kind.words)}`)
    .find((name) => foldText(text).includes(foldText(name)));
  return title ? { is: 'own', title, kind: 'sight' } : undefined;
}

export function unplannedVenues(mention: Mention, scene: Scene): string[] {
  const chosen = listedAt(mention, scene);
  if (chosen) return venueIds([chosen], scene);
  return 'anchors' in mention ? venueIds(mention.anchors, scene) : [];
}

/** A restaurant can be visited twice, so it counts even when it is in the plan. */
function venueIds(anchors: Anchor[], scene: Scene): string[] {
  return anchors.flatMap((anchor) =>
    anchor.is === 'venue' && !plannedItems([anchor], scene).some(({ sightId }) => sightId)
      ? anchor.venueId
      : [],
  );
}

function onlyVenue(mention: Mention, scene: Scene): string {
  const [first = '', ...others] = unplannedVenues(mention, scene);
  if (others.length === 0) return first;
  const options = [first, ...others.slice(0, 4)].map((venueId) => ({
    label: findVenue(venueId, scene)?.name ?? venueId,
    anchor: { is: 'venue' as const, venueId },
  }));
  throw whichOne(options, mention);
}

/** A phrase that says more than any one mention in it: "pasta cooking class", but not "pasta". */
function ownActivity(request: Request, mentions: Mention[]): Activity | undefined {
  const { phrase, intent } = request;
  if (intent !== 'add' && says(request, OPEN_CHOICE)) return undefined;
  const folded = foldText(phrase ?? '');
  // A mention's words are repaired and the phrase is as typed, so they may differ by a typo.
  const isJustMention = mentions.some(
    ({ words }) =>
      words.includes(folded) ||
      (words.slice(0, 2) === folded.slice(0, 2) && Math.abs(words.length - folded.length) <= 2),
  );
  if (!phrase || !folded || isJustMention) return undefined;
  const title = capitalise(phrase.replace(/\s+/g, ' ').slice(0, LONGEST_TITLE));
  if (MEALS.test(folded)) return { is: 'own', title, kind: 'meal' };
  return { is: 'own', title, kind: RESTS.test(folded) ? 'rest' : 'sight' };
}
