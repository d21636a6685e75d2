import type { AnswerCall } from '../../tools/answers/answerCall';
import type { QuestionIntent } from '../../understanding/intents';
import { mentionsOf, type Request } from '../../understanding/request';
import { dateOf, isSight, itemsOn, plannedItems, type Scene } from '../scene';
import { itemOptions, Unclear, whichDay } from '../unclear';
import { thingAsked } from './anchors';
import { dateInMind, datesAsked } from './dates';
import { clockTimeAsked, partAsked, USUAL_TIMES } from './times';

type Asks<Tool extends AnswerCall['tool']> = Extract<
  AnswerCall,
  { tool: Tool; asks: string }
>['asks'];

/** What a question asks of one thing, of one day and of the whole trip. The narrowest that it names is answered. */
type Scopes = { thing?: Asks<'aboutThing'>; day?: Asks<'aboutDay'>; trip?: Asks<'aboutTrip'> };

const SCOPES = {
  dates: { trip: 'dates' },
  party: { trip: 'party' },
  stay: { trip: 'stay' },
  bookings: { trip: 'bookings' },
  busiest: { trip: 'busiest' },
  lightest: { trip: 'lightest' },
  missing: { trip: 'missing' },
  next: { thing: 'after', trip: 'next' },
  'day-trips': { trip: 'day-trips' },
  schedule: { day: 'schedule', trip: 'overview' },
  start: { thing: 'when', day: 'start' },
  end: { thing: 'when', day: 'end' },
  meals: { day: 'meals' },
  'free-time': { day: 'free-time', trip: 'free-time' },
  walking: { thing: 'effort', day: 'walking', trip: 'walking' },
  why: { thing: 'why', day: 'why' },
  cost: { thing: 'price', day: 'cost', trip: 'cost' },
  'book-ahead': { thing: 'book-ahead', trip: 'book-ahead' },
  what: { thing: 'what' },
  when: { thing: 'when' },
  'how-long': { thing: 'how-long' },
  where: { thing: 'where' },
  hours: { thing: 'hours' },
  'suits-children': { thing: 'children' },
  effort: { thing: 'effort' },
  before: { thing: 'before' },
  after: { thing: 'after' },
} satisfies Partial<Record<QuestionIntent, Scopes>>;

export function planQuestion(
  intent: keyof typeof SCOPES,
  request: Request,
  scene: Scene,
): AnswerCall {
  const scopes: Scopes = SCOPES[intent];
  if (scopes.trip && !scopes.thing && !scopes.day) return { tool: 'aboutTrip', asks: scopes.trip };

  const dates = datesAsked(request, scene);
  // "What else is on with the zoo?" asks for the zoo's day.
  const companions = mentionsOf(request, 'item').filter(
    ({ role }) => intent === 'schedule' || (intent === 'when' && role === 'beside'),
  );
  const [companion] = plannedItems(
    companions.flatMap(({ anchors }) => anchors),
    scene,
  );
  if (companion && dates.length === 0)
    return { tool: 'aboutDay', asks: 'schedule', date: dateOf(companion, scene) };

  const named = dates.length === 1 ? dates[0] : undefined;
  const isOnlyOfThings = !scopes.day && !scopes.trip;
  const thing =
    scopes.thing &&
    thingAsked(request, scene, isOnlyOfThings || (dates.length > 0 ? false : undefined));
  const isHotelOnDay = thing && thing.is === 'stay' && named && scopes.day;
  if (scopes.thing && thing && !isHotelOnDay)
    return { tool: 'aboutThing', asks: scopes.thing, thing, date: named };

  const moment = {
    time: clockTimeAsked(request, USUAL_TIMES.sightseeing),
    partOfDay: partAsked(request),
  };
  const date =
    named ??
    (scopes.trip && !moment.time && !moment.partOfDay
      ? undefined
      : (dates[0] ?? dateInMind(scene)));
  if (date && (scopes.day ?? (named && isOnlyOfThings)))
    return { tool: 'aboutDay', asks: scopes.day ?? 'schedule', date, ...moment };
  if (scopes.trip) return { tool: 'aboutTrip', asks: scopes.trip };
  if (scopes.day) throw whichDay('Which day do you mean?', scene);
  const options = itemOptions(itemsOn(date ? [date] : [], scene).filter(isSight), scene);
  throw new Unclear({
    text: 'Which place do you mean? I know those in your plan and its guide.',
    wants: 'thing',
    options,
  });
}
