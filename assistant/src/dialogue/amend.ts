import { everyItem } from '@daymark/core/plan/day';
import { foldText } from '@daymark/core/text';

import type { Mention } from '../understanding/entities/entity';
import { type Intent, isEdit } from '../understanding/intents';
import { mentionsOf, type Request } from '../understanding/request';
import { phraseTable } from '../understanding/text/phrases';
import type { Reading } from '../understanding/understand';
import { datesNamed } from './calls/dates';
import { anchorOf, type Scene } from './scene';

const LONGEST_GIST = 600;

const FAMILIES = phraseTable({
  thing: 'item, venue, outing, area, hub, stay, town, here, country, meal, nth, choice, kind',
  day: 'day, days, month',
  time: 'time, part, number',
  length: 'minutes',
  food: 'food, nationality',
});

/** Mentions of one family can stand in for each other. "After lunch" says when, as a time does. */
export function familyOf({ type, role }: Mention): string {
  return role === 'before' || role === 'after' ? 'time' : (FAMILIES.get(type) ?? type);
}

/** A request with the details of a correction ("no, Thursday") in place of its own. */
export function amend(request: Request, correction: Reading, scene: Scene): Request | undefined {
  const given = correction.mentions
    .filter(({ role }) => role !== 'instead')
    .map((mention) => resolveRelativeDay(resolveBareNumber(mention, request, scene), scene));
  const isSearch = request.intent.startsWith('find-');
  if (
    isSearch
      ? given.some(({ type, role }) => type === 'choice' || (type === 'venue' && role !== 'near'))
      : given.length === 0 && !correction.phrase && request.intent !== 'swap'
  )
    return undefined;

  let mentions = request.mentions;
  for (const mention of given) {
    const old = replacedBy(
      mention,
      mentions.filter(
        (each) =>
          request.mentions.includes(each) &&
          !(getAmendedIntent(request, given) === 'swap' && isPlanned(each) && !isPlanned(mention)),
      ),
      isSearch,
    );
    const role =
      old && familyOf(mention) !== 'time' && mention.role === 'main' ? old.role : mention.role;
    const placed = { ...mention, role, rank: 0 };
    mentions = old ? mentions.map((each) => (each === old ? placed : each)) : [...mentions, placed];
  }
  const namesThing = given.some((mention) => ['thing', 'food'].includes(familyOf(mention)));
  return asMoveIfAdded(
    {
      ...request,
      intent: getAmendedIntent(request, given),
      mentions,
      text:
        request.intent === 'booking'
          ? correctBooking(request, correction)
          : `${correction.text} ${request.text}`.slice(0, LONGEST_GIST),
      gist: `${correction.gist} , ${request.gist}`.slice(0, LONGEST_GIST),
      phrase:
        correction.phrase ?? (namesThing && isEdit(request.intent) ? undefined : request.phrase),
    },
    scene,
  );
}

/** A day after "is the zoo any good?" adds the zoo, and a sight after "do less on Tuesday" removes it. */
function getAmendedIntent(request: Request, given: Mention[]): Intent {
  const isOnlyWhen =
    given.length > 0 && given.every((mention) => ['day', 'time'].includes(familyOf(mention)));
  if (request.intent === 'what' && isOnlyWhen && mentionsOf(request, 'venue', 'outing').length > 0)
    return 'add';
  if (request.intent === 'slower' && given.some(({ type }) => type === 'item')) return 'remove';
  if (
    request.intent === 'remove' &&
    mentionsOf(request, 'item').length > 0 &&
    given.some(({ type }) => type === 'venue')
  )
    return 'swap';
  return request.intent;
}

function isPlanned({ type, ...mention }: Mention): boolean {
  return ['item', 'meal', 'nth'].includes(type) || ('isDefinite' in mention && mention.isDefinite);
}

function replacedBy(mention: Mention, mentions: Mention[], isSearch: boolean): Mention | undefined {
  const current = mentions
    .filter(
      ({ type, role }) =>
        role !== 'except' && (type !== 'day' || (role !== 'from' && role !== 'instead')),
    )
    .toSorted((a, b) => b.rank - a.rank);
  // In a search, the kind of place wanted and the place to search round are different matters.
  const isKin = (old: Mention): boolean =>
    familyOf(old) === familyOf(mention) &&
    !(isSearch && [old, mention].some(({ type }) => type === 'kind' || type === 'meal'));
  return (
    current.findLast((old) => old.type === mention.type && familyOf(old) === familyOf(mention)) ??
    current.findLast(isKin)
  );
}

/** In a correction, "the day before" counts from the day that was asked for. */
function resolveRelativeDay(mention: Mention, scene: Scene): Mention {
  const dates = mention.type === 'day' && mention.offset ? datesNamed(mention, scene) : [];
  return mention.type === 'day' && dates.length > 0
    ? { ...mention, dates, offset: undefined }
    : mention;
}

/** A bare number is a day after "day 3", and otherwise an hour or a price. */
function resolveBareNumber(mention: Mention, request: Request, { calendar }: Scene): Mention {
  if (mention.type !== 'number' || !Number.isInteger(mention.amount)) return mention;
  const hasNumberedDay = mentionsOf(request, 'day').some(({ words }) => words.startsWith('day '));
  const date = calendar.all[mention.amount - 1];
  if (date && hasNumberedDay && mentionsOf(request, 'time').length === 0)
    return { ...mention, type: 'day', dates: [date] };
  return mention.amount < 24
    ? { ...mention, type: 'time', minutes: mention.amount * 60, isExact: mention.amount > 12 }
    : { ...mention, type: 'money' };
}

/** The booking reader takes the first time that it meets for the departure. */
function correctBooking({ text, mentions }: Request, correction: Reading): string {
  const [old, time] = [mentions, correction.mentions].map((each) =>
    each.find(({ type }) => type === 'time'),
  );
  if (!old || !time) return `${text}\n${correction.text}`;
  return text.replace(new RegExp(`\\b${old.words.replaceAll(' ', ' ?')}`, 'i'), time.words);
}

/** Once "add a cooking class" has been applied, "make it 5pm" moves the class. */
function asMoveIfAdded(request: Request, { trip, memory }: Scene): Request {
  const title = foldText(request.phrase ?? '');
  const added =
    request.intent === 'add' &&
    memory.revision !== trip.revision &&
    everyItem(trip).find((item) => foldText(item.title) === title);
  if (!added) return request;
  const item: Mention = {
    type: 'item',
    anchors: [anchorOf(added)],
    words: title,
    role: 'main',
    rank: 0,
  };
  return { ...request, intent: 'move', phrase: undefined, mentions: [item, ...request.mentions] };
}
