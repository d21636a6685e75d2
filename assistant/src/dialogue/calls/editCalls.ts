import type { EditCall } from '../../tools/edits/editCall';
import type { EditIntent } from '../../understanding/intents';
import { mentionsOf, type Request } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import { capitalise } from '../../wording/sentences';
import { findVenue, plannedItems, type Scene } from '../scene';
import { Unclear } from '../unclear';
import { unplannedVenues } from './activities';
import { addCalls } from './addCalls';
import { datesNamed } from './dates';
import { cancelDayTripCalls, dayTripCalls } from './dayTripCalls';
import { moveCalls, resizeCalls } from './moveCalls';
import { reshapeCalls } from './reshapeCalls';
import { exchangeCalls, removeCalls, swapCalls } from './swapCalls';
import { targetsOf } from './targets';
import { lengthAsked } from './times';

const NOTE =
  /["“](.+)["”]|(?::\s|\s[-–—]\s|\b(?:saying|that says|to say)\s(?:that\s)?|\bnote\b[^,:]*,\s)(.+)/is;

export function editCalls(intent: EditIntent, request: Request, scene: Scene): EditCall[] {
  switch (intent) {
    case 'add':
      // "Book a table at 9" sets the time of a meal, and adds no item called Table.
      return /^(table|reservation)$/i.test(request.phrase ?? '') &&
        mentionsOf(request, 'venue', 'food').length === 0
        ? moveCalls({ ...request, intent: 'move', phrase: undefined }, scene)
        : addCalls(request, scene);
    case 'swap':
    case 'closed':
      return swapCalls(request, scene);
    case 'remove':
      return removeCalls(request, scene);
    case 'exchange':
      return exchangeCalls(request, scene);
    case 'move':
    case 'earlier':
    case 'later':
      return moveCalls(request, scene);
    case 'longer':
    case 'shorter':
    case 'length':
      return resizeCalls(request, scene);
    case 'note':
      return noteCalls(request, scene);
    case 'run-late':
      return [{ tool: 'runLate', minutes: delayAsked(request) }];
    case 'day-trip':
      return dayTripCalls(request, scene);
    case 'cancel-day-trip':
      return cancelDayTripCalls(request, scene);
    case 'plan-around':
      return [{ tool: 'planAround', sightIds: sightsNamed(request, scene) }];
    default:
      return reshapeCalls(intent, request, scene);
  }
}

/** What a message's edits must leave alone: all that a `keep` clause names, and the exceptions of the others. */
export function keepCall(requests: Request[], edits: EditCall[], scene: Scene): EditCall[] {
  const mentions = requests.flatMap((request) =>
    request.mentions
      .filter(
        ({ role, type }) =>
          request.intent === 'keep' ||
          role === 'except' ||
          (request.intent === 'day-trip' && role === 'instead' && type === 'day'),
      )
      .map((each) => ({ each, request })),
  );
  const edited = JSON.stringify(edits);
  const itemIds = plannedItems(
    mentions.flatMap(({ each }) => (each.type === 'item' ? each.anchors : [])),
    scene,
  ).map(({ id }) => id);
  // "Keep the zoo on Tuesday" protects the zoo, and not all of Tuesday.
  const dates = mentions.flatMap(({ each, request }) =>
    each.type === 'day' &&
    (each.role === 'except' || mentionsOf(request, 'item', 'meal').length === 0) &&
    request.intent !== 'move'
      ? datesNamed(each, scene)
      : [],
  );
  const call = {
    tool: 'keep' as const,
    itemIds: itemIds.filter((id) => !edits.some((edit) => 'itemId' in edit && edit.itemId === id)),
    dates: dates.filter((date) => !edited.includes(date)),
  };
  return call.itemIds.length + call.dates.length > 0 ? [call] : [];
}

function noteCalls(request: Request, scene: Scene): EditCall[] {
  const [, quoted, introduced] = NOTE.exec(request.text) ?? [];
  const text = (quoted ?? introduced ?? request.phrase)?.trim();
  const named = request.mentions.find(({ type }) => type === 'item');
  const [item] = targetsOf(named ? { ...request, mentions: [named] } : request, scene);
  if (!item || !text) throw new Unclear({ text: 'What should the note say?', wants: 'phrase' });
  return [{ tool: 'note', itemId: item.id, text: capitalise(text) }];
}

function delayAsked(request: Request): number {
  const minutes = lengthAsked(request);
  if (minutes) return minutes;
  const options = phrases('15 minutes, 30 minutes, 1 hour, 2 hours').map((label) => ({ label }));
  throw new Unclear({ text: 'How late are you running?', wants: 'length', options });
}

function sightsNamed(request: Request, scene: Scene): string[] {
  const ids = mentionsOf(request, 'item', 'venue', 'area', 'outing').flatMap((mention) => {
    const planned = plannedItems(mention.anchors, scene).flatMap(({ sightId }) => sightId ?? []);
    return [
      ...planned,
      ...unplannedVenues(mention, scene).filter((id) => findVenue(id, scene)?.kind === 'sight'),
    ].slice(0, 1);
  });
  return [...new Set(ids)];
}
