import type { Reply } from '@daymark/core/chat/message';
import type { CalendarDate } from '@daymark/core/time/dates';

import type { Anchor } from '../tools/arguments';
import { mentionsOf, type Request } from '../understanding/request';
import type { Decision } from './decide';
import type { DialogueMemory, Want } from './memory';
import { anchorOf, dateOf, isSight, itemsOn, plannedItems, type Scene } from './scene';
import type { ToolCall } from './toolCall';
import type { Question } from './unclear';

const MOST_REQUESTS = 8;
const MOST_MENTIONS = 32;
const MOST_IN_FOCUS = 8;
const LONGEST_TEXT = 2000;

/** The memory after a reply that answers or proposes. `wants` is what the tool itself went on to ask for. */
export function rememberReply(
  requests: Request[],
  calls: ToolCall[],
  reply: Reply,
  scene: Scene,
  wants?: Want,
): DialogueMemory {
  const shown = (reply.places ?? []).map(({ venue }): Anchor => ({
    is: 'venue',
    venueId: venue.id,
  }));
  const referents = getReferents(calls, scene);
  const { date } = referents;
  const focus = shown.length === 1 ? shown : referents.focus;
  const dayTrips = listOfferedDayTrips(reply, scene);
  const sights =
    date && calls.some(({ tool }) => tool === 'aboutDay')
      ? itemsOn([date], scene).filter(isSight)
      : [];
  return {
    requests: bounded(requests),
    asked: wants && { wants, request: 0 },
    focus,
    date,
    listed:
      shown.length + sights.length + dayTrips.length > 0
        ? [...shown, ...sights.map(anchorOf), ...dayTrips]
        : listStillInUse(focus, scene),
    hasProposed: reply.proposal !== undefined,
    revision: scene.trip.revision,
  };
}

/** What "it" and "that day" mean after some calls. */
export function getReferents(
  calls: ToolCall[],
  scene: Scene,
): Pick<DialogueMemory, 'focus' | 'date'> {
  const focus = calls.flatMap(subjectsOf).slice(0, MOST_IN_FOCUS);
  const [item] = plannedItems(focus, scene);
  return { focus, date: calls.map(dateOfCall).findLast(Boolean) ?? (item && dateOf(item, scene)) };
}

function listOfferedDayTrips({ choices = [] }: Reply, { guides }: Scene): Anchor[] {
  const dayTrips = guides.flatMap((guide) => guide.dayTrips);
  return choices.flatMap((choice): Anchor | [] => {
    const dayTrip = dayTrips.find(({ name }) => choice.includes(`day trip to ${name}`));
    return dayTrip ? { is: 'area', areaId: dayTrip.id } : [];
  });
}

export function rememberQuestion(
  decisions: Decision[],
  waiting: Decision,
  question: Question,
  { memory, trip }: Scene,
): DialogueMemory {
  const options = (question.options ?? []).flatMap(({ anchor }) => anchor ?? []);
  const mention = waiting.request.mentions.findIndex((each) => each === question.about);
  const named = mentionsOf(waiting.request, 'item', 'venue').flatMap(({ anchors }) =>
    anchors.slice(0, 1),
  );
  return {
    ...memory,
    ...(question.wants === 'consent' &&
      named.length === 1 &&
      memory.focus.length === 0 && { focus: named }),
    requests: bounded(decisions.map(({ request }) => request)),
    asked: {
      wants: question.wants,
      request: decisions.indexOf(waiting),
      mention: mention < 0 ? undefined : mention,
    },
    listed: options.length > 0 ? options : memory.listed,
    hasProposed: false,
    revision: trip.revision,
  };
}

/** Talk changes nothing, but what it names can be "it" from then on. */
export function rememberTalk(request: Request, { memory }: Scene): DialogueMemory {
  const focus = mentionsOf(request, 'item', 'venue', 'outing').flatMap(({ anchors }) =>
    anchors.slice(0, 1),
  );
  const [date] = mentionsOf(request, 'day').flatMap(({ dates }) =>
    dates.length === 1 ? dates : [],
  );
  const isNewSubject = focus.length > 0 || date !== undefined;
  return {
    ...memory,
    requests: [],
    asked: undefined,
    hasProposed: false,
    ...(isNewSubject && { focus, date }),
  };
}

/** After "tell me about the first one", "the second one" still means something. */
function listStillInUse(focus: Anchor[], { memory }: Scene): Anchor[] {
  return focus.some((anchor) => JSON.stringify(memory.listed).includes(JSON.stringify(anchor)))
    ? memory.listed
    : [];
}

function bounded(requests: Request[]): Request[] {
  return requests.slice(0, MOST_REQUESTS).map((request) => ({
    ...request,
    text: request.text.slice(0, LONGEST_TEXT),
    mentions: request.mentions.slice(0, MOST_MENTIONS),
  }));
}

function subjectsOf(call: ToolCall): Anchor[] {
  const activity = 'activity' in call ? call.activity : undefined;
  const venue: Anchor[] =
    activity?.is === 'venue' ? [{ is: 'venue', venueId: activity.venueId }] : [];
  if ('itemId' in call) return [{ is: 'item', itemId: call.itemId }, ...venue];
  if (call.tool === 'aboutThing') return [call.thing];
  if (call.tool === 'route') return [call.to];
  if (call.tool === 'dayTrip' && call.dayTripId) return [{ is: 'area', areaId: call.dayTripId }];
  return 'near' in call && call.near ? [call.near] : venue;
}

function dateOfCall(call: ToolCall): CalendarDate | undefined {
  if ('when' in call) return call.when.date;
  if (call.tool === 'reshape') return call.dates.length === 1 ? call.dates[0] : undefined;
  return 'date' in call ? call.date : undefined;
}
