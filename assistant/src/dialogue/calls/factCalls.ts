import type { AnswerCall } from '../../tools/answers/answerCall';
import type { Mention } from '../../understanding/entities/entity';
import { mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import type { Scene } from '../scene';
import { anchorInFocus, anchorMeant, hubImplied, placesMentioned } from './anchors';
import { dateIfAny } from './dates';
import { PRONOUNS } from './targets';

type FactCall = Extract<AnswerCall, { tool: 'fact' }>;

const OWN_COUNTRY = phrases(
  '@country passport, @country passports, @country citizen, @country citizens, @country national, @country plug, @country plugs, my @country, our @country',
);
const SOMEONE_ELSE = phrases(
  'friend, wife, husband, partner, girlfriend, boyfriend, mother, father, colleague, he, she, his, her',
);
const PAST_VISIT = phrases('@town last, @town once, @town years ago');
const OF_ONESELF = phrases('i, we, my, our, passport, passports');

export function factCall(topic: FactCall['topic'], request: Request, scene: Scene): FactCall {
  const origin = originOf(request, scene);
  const about = mentionsOf(request, 'town', 'here', 'country').filter(
    (each) =>
      each !== origin &&
      each.role !== 'from' &&
      !(each.type === 'town' && says(request, PAST_VISIT)),
  );
  const placeId = about.map((mention) => placeIdOf(mention, scene)).find(Boolean);
  const country = placeId ? undefined : about.find((each) => each.type === 'country')?.country;
  const isOwn = scene.trip.stops.length === 1 && placeId === scene.trip.stops[0]?.place.id;
  return {
    tool: 'fact',
    topic,
    question: request.text,
    placeId: isOwn ? undefined : placeId,
    country,
    fromCountry: origin?.country,
    date: dateIfAny(request, scene),
  };
}

/** The traveller's own passport, if an entry question gives it. */
export function passportTold(request: Request, scene: Scene): string | undefined {
  const isOwn =
    scene.memory.asked?.wants === 'passport' ||
    (says(request, OF_ONESELF) && !says(request, SOMEONE_ELSE));
  return request.intent === 'visa' && isOwn ? originOf(request, scene)?.country : undefined;
}

/** Between two places of the trip's. Any other way is a matter of general advice. */
export function routeCall(request: Request, scene: Scene): AnswerCall {
  const [origin, destination] = mentionsOf(request, 'here').flatMap(({ anchors }) =>
    anchors.slice(0, 1),
  );
  if (origin && destination && scene.trip.stops.length > 1)
    return says(request, ['to @here from @here'])
      ? { tool: 'route', from: destination, to: origin }
      : { tool: 'route', from: origin, to: destination };
  const mentioned = request.mentions.filter(
    (each) =>
      placesMentioned(request).includes(each) &&
      (each.type !== 'kind' || request.mentions.length > 1),
  );
  const start =
    mentioned.find(({ role }) => role === 'from' || role === 'near') ??
    (mentioned.length > 1 ? mentioned.find(({ role }) => role !== 'to') : undefined);
  const end = mentioned.findLast((each) => each !== start);
  const from = start ? anchorMeant(start, request, scene) : hubImplied(request, scene, 'from');
  const implied =
    hubImplied(request, scene, 'to') ??
    hubImplied(request, scene, 'is') ??
    (says(request, PRONOUNS) && mentionsOf(request, 'town').length === 0
      ? anchorInFocus(scene)
      : undefined);
  const to = end
    ? anchorMeant(end, request, scene)
    : (implied ?? (from && from.is !== 'stay' ? { is: 'stay' as const } : undefined));
  return to ? { tool: 'route', from, to } : factCall('getting-around', request, scene);
}

/** The country of a passport, a plug or a home. A nationality is none when it is the local language or money. */
function originOf(
  request: Request,
  { trip }: Scene,
): Mention<'country' | 'nationality'> | undefined {
  const all = request.mentions.filter(
    (each) => each.type === 'country' || each.type === 'nationality',
  ) as Mention<'country' | 'nationality'>[];
  const isAbroad = ({ country }: { country: string }): boolean =>
    trip.stops.every(({ place }) => place.country !== country);
  const nationality = ['visa', 'plugs', 'health'].includes(request.intent)
    ? all.find(
        (each) =>
          each.type === 'nationality' &&
          (isAbroad(each) ||
            says(request, ['@nationality passport', 'am @nationality', 'are @nationality'])),
      )
    : undefined;
  return (
    all.find(({ type, role }) => type === 'country' && role === 'from') ??
    nationality ??
    (says(request, OWN_COUNTRY) ? (all.find(({ role }) => role !== 'to') ?? all.at(-1)) : undefined)
  );
}

function placeIdOf(
  mention: Mention<'town' | 'here' | 'country'>,
  { trip }: Scene,
): string | undefined {
  if (mention.type !== 'country')
    return mention.anchors.flatMap((anchor) => (anchor.is === 'place' ? anchor.placeId : []))[0];
  return trip.places.find(({ country }) => country === mention.country)?.id;
}
