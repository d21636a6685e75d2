import { isFragment } from '../understanding/clauses/fragments';
import { hasEditVerb } from '../understanding/clauses/stance';
import type { EntityType, Mention } from '../understanding/entities/entity';
import { FRACTIONS } from '../understanding/entities/times';
import { type Intent, isEdit } from '../understanding/intents';
import { mentionsOf, type Request, says } from '../understanding/request';
import { phrases } from '../understanding/text/phrases';
import type { Reading } from '../understanding/understand';
import { amend, familyOf } from './amend';
import type { DialogueMemory, Want } from './memory';
import type { Scene } from './scene';

const SURE = 0.7;
const SHORT_ANSWER = 5;
/** Once this much has been said about a booking, a further message starts afresh. */
const LONGEST_BOOKING_TALK = 2000;
const MOST_SEEN = 40;

const REPLIES: Intent[] = ['amend', 'remark', 'yes'];
const SEARCHES: Intent[] = ['find-food', 'find-sights', 'find-hotels'];
const AS_WELL = phrases('too, also, as well, same, ditto, likewise');
const REFINEMENT_WORDS = phrases(
  'what, how, about, near, nearer, close, closer, around, instead, any, anything, only, or, but, more, now, next',
);
const TRAVEL_DETAILS: EntityType[] = [
  'day',
  'time',
  'town',
  'here',
  'hub',
  'code',
  'outing',
  'area',
  'number',
];

/** The earlier requests as a message answers, corrects or extends them. Nothing, if it stands alone. */
export function followUp(reading: Reading, scene: Scene): Request[] | undefined {
  const { requests, asked } = scene.memory;
  const waiting = asked && requests[asked.request];
  const answered = waiting && answer(waiting, reading, asked, scene);
  if (answered) return requests.flatMap((each) => (each === waiting ? answered : each));

  const last =
    requests.findLast((each) =>
      reading.mentions.some((mention) =>
        each.mentions.some((old) => familyOf(old) === familyOf(mention)),
      ),
    ) ?? requests.at(-1);
  // A guess that the traveller has not confirmed is not something to build on. Giving its missing detail confirms it.
  if (!last || (asked?.wants === 'consent' && !isFragment(reading.gist.split(' '))))
    return undefined;
  if (intentOf(reading) === 'others' && SEARCHES.includes(last.intent)) {
    const shown = scene.memory.listed.flatMap((anchor) =>
      anchor.is === 'venue' ? anchor.venueId : [],
    );
    return [{ ...last, seenVenueIds: [...(last.seenVenueIds ?? []), ...shown].slice(-MOST_SEEN) }];
  }
  const amended =
    shiftPendingTime(last, reading, scene) ??
    (isAmendment(reading, last) || replacesPendingActivity(reading, last, scene)
      ? amend(last, reading, scene)
      : undefined);
  if (!amended) return undefined;
  // Once the trip has changed, the earlier edits have been applied, and are not made again.
  if (!isEdit(last.intent) || scene.memory.revision !== scene.trip.revision) return [amended];
  const isAddition =
    says(reading, AS_WELL) ||
    (reading.gist.startsWith('and @') &&
      reading.mentions.some((each) => familyOf(each) === 'thing'));
  return isAddition
    ? [...requests, amended]
    : requests.map((each) => (each === last ? amended : each));
}

/** "Half an hour later" and "quarter past" count from the time that was just asked for, not from the one in the plan. */
function shiftPendingTime(last: Request, reading: Reading, scene: Scene): Request | undefined {
  const [time] = mentionsOf(last, 'time');
  const minutes = isPending(last, scene) && time?.minutes && getShiftedTime(time.minutes, reading);
  if (!time || !minutes || minutes < 0) return undefined;
  return {
    ...last,
    mentions: last.mentions.map((each) => (each === time ? { ...time, minutes } : each)),
  };
}

function getShiftedTime(minutes: number, reading: Reading): number | undefined {
  const [shift, ...others] = reading.mentions;
  if (!shift) {
    const fraction = [...FRACTIONS].find(
      ([words]) => words.includes(' ') && says(reading, [words]),
    );
    return fraction && minutes - (minutes % 60) + fraction[1];
  }
  const intent = intentOf(reading);
  if (shift.type !== 'minutes' || others.length > 0 || !['earlier', 'later'].includes(intent))
    return undefined;
  return minutes + (intent === 'later' ? shift.amount : -shift.amount);
}

function isPending({ intent }: Request, { memory, trip }: Scene): boolean {
  return isEdit(intent) && memory.revision === trip.revision;
}

/** "Make it a wine tasting instead", after an addition or a swap that has not been applied. */
function replacesPendingActivity(reading: Reading, last: Request, scene: Scene): boolean {
  const intent = intentOf(reading);
  const isBareAdd =
    intent === 'add' && !hasEditVerb(reading.gist.split(' ')) && !says(reading, AS_WELL);
  return (
    isPending(last, scene) &&
    ['add', 'swap'].includes(last.intent) &&
    (intent === 'swap' || isBareAdd) &&
    mentionsOf(reading, 'item', 'meal', 'nth', 'day').length === 0
  );
}

function intentOf({ guesses }: Reading): Intent {
  return guesses[0]?.intent ?? 'remark';
}

/** "Dinner near the hotel" has no verb, but names what to find and where, so it is a complete search. */
export function getNearbySearchIntent(reading: Reading): Intent | undefined {
  if (!reading.mentions.some(({ role }) => role === 'near')) return undefined;
  const subjectTypes = reading.mentions
    .filter(({ role }) => role !== 'near')
    .map(({ type }) => type);
  if (subjectTypes.includes('meal') || subjectTypes.includes('food')) return 'find-food';
  return subjectTypes.includes('kind') ? 'find-sights' : undefined;
}

function isAmendment(reading: Reading, last: Request): boolean {
  const intent = intentOf(reading);
  const families = new Set(reading.mentions.map(familyOf));
  const searchIntent = getNearbySearchIntent(reading);
  if (searchIntent && ![searchIntent, 'add', 'swap'].includes(last.intent)) return false;
  if (
    !isEdit(last.intent) &&
    last.intent !== 'booking' &&
    (intent === 'day-trip' || hasEditVerb(reading.gist.split(' ')))
  )
    return false;
  if (
    ['when', 'how-long', 'why'].includes(last.intent) &&
    !families.has('thing') &&
    mentionsOf(last, 'item').length + mentionsOf(reading, 'time', 'minutes', 'number').length > 0
  )
    return false;
  if (
    intent === 'amend' ||
    (last.intent === 'find-hotels' &&
      intent === 'remark' &&
      mentionsOf(reading, 'money', 'number').length > 0)
  )
    return true;
  if (
    SEARCHES.includes(last.intent) &&
    reading.mentions.length > 0 &&
    isFragment(reading.gist.split(' ').filter((word) => !REFINEMENT_WORDS.includes(word)))
  )
    return true;
  if (intent === 'cheaper') return SEARCHES.includes(last.intent) && !families.has('day');
  if (families.has('thing'))
    return (
      families.size === 1 && reading.mentions.length === 1 && isFragment(reading.gist.split(' '))
    );
  const takesWhen = [
    'add',
    'move',
    'day-trip',
    'booking',
    'late-start',
    'early-start',
    'early-finish',
    'early-night',
    'free',
  ].includes(last.intent);
  return (
    isFragment(reading.gist.split(' ')) ||
    (intent === 'move' &&
      takesWhen &&
      families.size > 0 &&
      mentionsOf(reading, 'day').length < 2 &&
      !reading.phrase)
  );
}

function answer(
  request: Request,
  reading: Reading,
  asked: NonNullable<DialogueMemory['asked']>,
  scene: Scene,
): Request[] | undefined {
  const intent = intentOf(reading);
  const isSureOfOther =
    (reading.guesses[0]?.chance ?? 0) > SURE &&
    !REPLIES.includes(intent) &&
    intent !== request.intent;
  const isShort = reading.gist.split(' ').length <= SHORT_ANSWER;
  if (intent === 'no' && reading.mentions.length === 0) return undefined;

  switch (asked.wants) {
    case 'consent':
      return intent === 'yes' ? [request] : undefined;
    case 'passport': {
      const [told] = mentionsOf(reading, 'nationality', 'country');
      const isAnswer =
        told &&
        (isFragment(reading.gist.split(' ')) ||
          REPLIES.includes(intent) ||
          (isShort && !isSureOfOther));
      return isAnswer
        ? [
            {
              ...request,
              mentions: [{ ...told, type: 'country', role: 'from' }, ...request.mentions],
            },
          ]
        : undefined;
    }
    case 'booking': {
      const hasDetails = mentionsOf(reading, ...TRAVEL_DETAILS).length > 0;
      const startsAfresh =
        intent === 'booking' &&
        mentionsOf(reading, 'town', 'here', 'hub').length > 1 &&
        mentionsOf(request, 'town', 'here', 'hub').length > 1;
      const isAnswer =
        isFragment(reading.gist.split(' ')) ||
        (hasDetails && [...REPLIES, 'move', 'booking'].includes(intent)) ||
        (isShort && !isSureOfOther);
      const text = `${request.text}\n${reading.text}`;
      return isAnswer && !startsAfresh && text.length < LONGEST_BOOKING_TALK
        ? [{ ...request, text, mentions: [...request.mentions, ...reading.mentions] }]
        : undefined;
    }
    case 'phrase': {
      if (request.intent === 'note')
        return isSureOfOther && isEdit(intent) ? undefined : [{ ...request, phrase: reading.text }];
      const phrase =
        reading.phrase ?? (isShort && reading.mentions.length === 0 ? reading.text : undefined);
      return isSureOfOther
        ? undefined
        : [{ ...request, phrase, mentions: [...request.mentions, ...reading.mentions] }];
    }
    default: {
      const isBare =
        isFragment(reading.gist.split(' ')) ||
        REPLIES.includes(intent) ||
        (isShort && !isSureOfOther);
      const isWhen =
        asked.wants !== 'thing' &&
        intent === 'move' &&
        !reading.mentions.some((each) => familyOf(each) === 'thing');
      return isBare || isWhen
        ? fillIn(request, reading, asked.wants, request.mentions[asked.mention ?? -1], scene)
        : undefined;
    }
  }
}

/** Puts an answer where the request had a gap, or a mention that could not be settled. */
function fillIn(
  request: Request,
  reading: Reading,
  wants: Want,
  unsettled: Mention | undefined,
  { memory }: Scene,
): Request[] | undefined {
  const asChosen = (anchor: DialogueMemory['listed'][number]): Mention => ({
    type: anchor.is === 'item' ? 'item' : 'venue',
    anchors: [anchor],
    words: '',
    role: 'main',
    rank: 0,
  });
  const given = reading.mentions.map((mention): Mention => {
    const chosen = mention.type === 'choice' ? memory.listed.at(mention.index) : undefined;
    if (chosen) return asChosen(chosen);
    if (mention.type !== 'number') return mention;
    return wants === 'length'
      ? { ...mention, type: 'minutes' }
      : {
          ...mention,
          type: 'time',
          minutes: Math.round(mention.amount % 24) * 60,
          isExact: mention.amount > 12,
        };
  });
  const answers =
    wants === 'thing' && says(reading, ['both', 'all'])
      ? memory.listed.map(asChosen)
      : given.filter(
          (each) => familyOf(each) === wants || (wants === 'day' && familyOf(each) === 'time'),
        );
  // A whole new request, such as "dinner on Friday at 8", is no answer to "which day?".
  if (
    answers.length === 0 ||
    (wants !== 'thing' &&
      given.some(
        (each) =>
          familyOf(each) === 'thing' && !request.mentions.some(({ words }) => words === each.words),
      ))
  )
    return undefined;

  const placed = answers.map((mention) => ({
    ...mention,
    role: unsettled?.role ?? mention.role,
    rank: 0,
  }));
  const mentions = unsettled
    ? request.mentions.flatMap((each) => (each === unsettled ? placed : each))
    : [...request.mentions, ...placed];
  return [{ ...request, mentions }];
}
