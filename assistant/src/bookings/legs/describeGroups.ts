import type { LegField } from '@daymark/core/bookings/parsedLeg';
import { type TransportType, transportTypeSchema } from '@daymark/core/bookings/transport';

import { around, between, cheapest } from '../nearness';
import { UNLABELLED_RANK } from '../tokens/findReferences';
import type { Reference, Service, Token } from '../tokens/token';
import type { Carrier } from '../words/lexicon';
import type { Group } from './scoreGroup';
import { shareOut } from './shareOut';
import type { TransportAt } from './transportAt';

const REACH_WORDS = { service: 60, unsureService: 25, carrier: 14, reference: 60 };

export type Description = {
  carrier?: Carrier;
  number?: string;
  reference?: string;
  doubtful: LegField[];
};

/** Finds each leg's carrier, number and reference. */
export function describeGroups(
  groups: Group[],
  allTokens: Token[],
  transportAt: TransportAt,
): Description[] {
  const tokens = allTokens.filter(
    ({ service, carrier, reference }) => service ?? carrier ?? reference,
  );
  const sure = byType(
    tokens,
    ({ service }, type) => service?.isSure && (service.type ?? type) === type,
  );
  const any = byType(tokens, ({ service }, type) => service && (service.type ?? type) === type);
  const carriers = byType(
    tokens,
    ({ carrier }, type) => carrier && (carrier.type ? carrier.type === type : type !== 'flight'),
  );
  const references = referencesByType(groups, tokens, transportAt);

  const sureServices = shareOut(groups, sure, REACH_WORDS.service);
  const anyServices = shareOut(groups, any, REACH_WORDS.unsureService);
  const services = sureServices.every(Boolean)
    ? sureServices
    : anyServices.map((token, index) => token ?? sureServices[index]);
  const nearCarriers = shareOut(groups, carriers, REACH_WORDS.carrier);
  const nearReferences = shareOut(groups, references, REACH_WORDS.reference);
  const isMixed = new Set(groups.map(({ type }) => type)).size > 1;

  return groups.map((group, index) => {
    const service = (services[index] ?? (groups.length === 1 ? sure(group)[0] : undefined))
      ?.service;
    const carrier =
      service?.carrier ?? (nearCarriers[index] ?? latest(carriers(group), group.start))?.carrier;
    const own = references(group).find(
      ({ reference }) => carrier && reference?.carrier?.name === carrier.name,
    );
    const near = nearReferences[index] ?? latest(references(group), group.start);
    const isOthers = near?.reference?.carrier?.name !== carrier?.name;
    const referenceToken = (isOthers && own) || near;
    const description = describe(group.type, service, carrier, referenceToken?.reference);
    // A train listed after a flight may share its reference, or may have been booked separately.
    if (isMixed && referenceToken && transportAt(referenceToken.at) !== group.type)
      description.doubtful.push('reference');
    return description;
  });
}

/** For a text that is about one leg only. */
export function describeWhole(type: TransportType, tokens: Token[]): Description {
  const services = tokens.flatMap(({ service }) =>
    service && (service.type ?? type) === type ? service : [],
  );
  const service = services.find(({ isSure }) => isSure) ?? services[0];
  const carrier = service?.carrier ?? tokens.find((token) => token.carrier?.type === type)?.carrier;
  return describe(type, service, carrier, bestReferences(tokens)[0]?.reference);
}

function describe(
  type: TransportType,
  service?: Service,
  carrier?: Carrier,
  reference?: Reference,
): Description {
  // Some airlines print their three-letter code: EZY2241 is U22241.
  const digits = carrier?.code ? service?.number.replace(/^[A-Z]{3} ?/, '') : service?.number;
  const lacksCode = type === 'flight' && /^\d+$/.test(digits ?? '');
  const doubtful: LegField[] = [];
  if (lacksCode && !carrier?.code) doubtful.push('number');
  if (reference?.rank === UNLABELLED_RANK) doubtful.push('reference');
  const number = lacksCode ? `${carrier?.code ?? ''}${Number(digits)}` : service?.number;
  return { carrier, number, reference: reference?.code, doubtful };
}

/** In an itinerary of flights and trains, each kind has references of its own. */
function referencesByType(
  groups: Group[],
  tokens: Token[],
  transportAt: TransportAt,
): (group: Group) => Token[] {
  const types = [...new Set(groups.map(({ type }) => type))];
  const overall = dropOrderReference(bestReferences(tokens), groups);
  const lists = new Map(
    types.map((type) => {
      const own = tokens.filter(
        ({ reference, at }) => types.length > 1 && reference?.rank && transportAt(at) === type,
      );
      return [type, own.length > 0 ? bestReferences(own) : overall];
    }),
  );
  return ({ type }) => lists.get(type) ?? [];
}

/** When each of several legs is followed by its own reference, the one above them is the agency's. */
function dropOrderReference(references: Token[], groups: Group[]): Token[] {
  const hasOneAfterEachLeg =
    references.length === groups.length + 1 &&
    groups.every(
      ({ start }, index) =>
        between(references, start, groups[index + 1]?.start ?? Infinity).length === 1,
    );
  const areDistinct = new Set(references.map(({ key }) => key)).size === references.length;
  return groups.length > 1 && hasOneAfterEachLeg && areDistinct ? references.slice(1) : references;
}

function bestReferences(tokens: Token[]): Token[] {
  const all = tokens.filter(({ reference }) => reference);
  const best = cheapest(all, ({ reference }) => -(reference?.rank ?? 0));
  return all.filter(({ reference }) => reference?.rank === best?.reference?.rank);
}

function byType(
  tokens: Token[],
  suits: (token: Token, type: TransportType) => boolean | undefined,
): (group: Group) => Token[] {
  const lists = new Map(
    transportTypeSchema.options.map((type) => [type, tokens.filter((token) => suits(token, type))]),
  );
  return ({ type }) => lists.get(type) ?? [];
}

/** The last before a position, or failing that the first after it. */
function latest(tokens: Token[], at: number): Token | undefined {
  return around(tokens, at, 1)[0];
}
