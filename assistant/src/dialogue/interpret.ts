import { sumOf } from '@daymark/planner/collections';

import { isFragment } from '../understanding/clauses/fragments';
import { hasEditVerb } from '../understanding/clauses/stance';
import type { Mention } from '../understanding/entities/entity';
import { type Intent, isEdit } from '../understanding/intents';
import { type Model, reweigh } from '../understanding/model/model';
import { mentionsOf, says } from '../understanding/request';
import { type Reading, understand } from '../understanding/understand';
import { familyOf } from './amend';
import { keepCall } from './calls/editCalls';
import { decide, type Decision, listUnusedMentions, resolve } from './decide';
import { followUp, getNearbySearchIntent } from './followUp';
import { getReferents } from './remember';
import { plannedItems, type Scene, tripToday } from './scene';
import { isEditCall, type ToolCall } from './toolCall';

const UNLIKELY = 0.2;
const LIKELY = 3;
const MIN_RIVAL_CHANCE = 0.3;
const RESPLIT_THRESHOLDS = [0.2, 0.03];
const MIN_RESPLIT_CONFIDENCE = 0.9;
const FOCUS_WEIGHT = 6;
const FOCUS_EDITS: Intent[] = [
  'remove',
  'swap',
  'move',
  'earlier',
  'later',
  'longer',
  'shorter',
  'length',
];
const MAX_FOLLOW_UP_TERMS = 5;

/** A decision for each thing that a message asks, read in the light of the conversation. */
export function interpret(model: Model, scene: Scene, text: string): Decision[] {
  const read = (splitThreshold?: number): Reading[] =>
    understand(model, scene, text, splitThreshold).map((reading) => inContext(reading, scene));
  const decideAll = (clauses: Reading[]): Decision[] =>
    decideInTurn(clauses, scene, (reading, current) =>
      decide(standingAlone(reading, current), current),
    );

  const readings = read();
  const [first] = readings;
  const continued = first && readings.length === 1 ? followUp(first, scene) : undefined;
  if (continued) return decideInTurn(continued, scene, resolve);
  const decisions = decideAll(readings);
  if (decisions.length > 1 && decisions.some(({ question }) => question)) {
    // A clause that cannot stand alone, such as "and the park after", suggests a false split.
    const unsplit = decideAll(read(Infinity));
    const isComplete = unsplit.every(
      (each) =>
        isCertainItemEdit(each) &&
        each.calls.length === 1 &&
        listUnusedMentions(each, scene).length === 0 &&
        mentionsOf(each.request, 'meal').length === 0,
    );
    if (isComplete) return unsplit;
  }
  if (decisions.every((decision) => listUnusedMentions(decision, scene).length === 0))
    return decisions;

  // What the edits leave unused may be a further request that the splitter missed.
  for (const threshold of RESPLIT_THRESHOLDS) {
    const resplit = decideAll(read(threshold));
    if (resplit.length > decisions.length && resplit.every(isCertainItemEdit)) return resplit;
  }
  return decisions;
}

function isCertainItemEdit({ calls, confidence }: Decision): boolean {
  return (
    confidence > MIN_RESPLIT_CONFIDENCE &&
    calls.some((call) => isEditCall(call) && call.tool !== 'reshape')
  );
}

/** Decides each clause in turn, so that its "it" and "that day" can refer to the clause before. */
function decideInTurn<Clause extends Pick<Reading, 'gist' | 'mentions'>>(
  clauses: Clause[],
  scene: Scene,
  decideClause: (clause: Clause, scene: Scene) => Decision,
): Decision[] {
  const decisions: Decision[] = [];
  for (const clause of clauses) {
    const previousCalls = decisions.at(-1)?.calls ?? [];
    const refersBack =
      says(clause, ['it', 'slot']) ||
      mentionsOf(clause, 'day').some(({ offset }) => offset !== undefined) ||
      mentionsOf(clause, 'meal').length > 0;
    const memory =
      refersBack && previousCalls.length > 0
        ? { ...scene.memory, ...getReferents(previousCalls, scene) }
        : scene.memory;
    decisions.push(decideClause(clause, { ...scene, memory }));
  }
  return decisions;
}

/** The calls of a whole message, each once. */
export function callsOf(decisions: Decision[], scene: Scene): ToolCall[] {
  const all = [
    ...new Map(
      decisions.flatMap(({ calls }) => calls).map((call) => [JSON.stringify(call), call]),
    ).values(),
  ];
  const calls = all.filter(
    (call) => !all.some((other) => other !== call && supersedes(other, call)),
  );
  const edits = calls.filter(isEditCall);
  return edits.length > 0
    ? [
        ...calls,
        ...keepCall(
          decisions.map(({ request }) => request),
          edits,
          scene,
        ),
      ]
    : calls;
}

/** In "Clear Friday, we're going to Sintra" and "Tuesday is too full, drop the zoo", the second part says how. */
function supersedes(call: ToolCall, other: ToolCall): boolean {
  if (other.tool === 'reshape')
    return (
      call.tool === 'dayTrip' &&
      (other.dates.length > 1 || other.dates[0] === call.date) &&
      ['free', 'different', 'slower'].includes(other.reshaping.is)
    );
  if (!('itemId' in other) || !('itemId' in call) || call.itemId !== other.itemId) return false;
  return other.tool === 'remove' && (call.tool === 'swap' || call.tool === 'move');
}

/** Reweighs a reading's intents by the state of the conversation, and resolves a choice of day trip. */
function inContext(reading: Reading, scene: Scene): Reading {
  const { hasProposed, asked, listed, focus } = scene.memory;
  const isFocusPlanned = plannedItems(focus, scene).length > 0;
  const hasDay = mentionsOf(reading, 'day').length > 0;
  const isAboutFocus =
    !hasProposed &&
    (isFocusPlanned ? !hasDay || says(reading, ['it']) : focus[0]?.is === 'venue') &&
    reading.mentions.every((mention) => familyOf(mention) !== 'thing');
  const getWeight = (intent: Intent): number => {
    if (intent === 'yes' || intent === 'no') {
      if (!hasProposed && !asked) return UNLIKELY;
      return reading.mentions.length === 0 ? LIKELY : 1;
    }
    if (intent === 'amend') return getAmendWeight(reading, scene);
    // After "tell me about the zoo", "great, Friday" adds the zoo and "double it" lengthens its visit.
    if (
      isAboutFocus &&
      (isFocusPlanned ? FOCUS_EDITS.includes(intent) : intent === 'add' && hasDay)
    )
      return FOCUS_WEIGHT;
    return intent === 'run-late' && !tripToday(scene) ? UNLIKELY : 1;
  };
  const mentions = reading.mentions.map((mention): Mention => {
    const anchor = mention.type === 'choice' ? listed.at(mention.index) : undefined;
    return anchor?.is === 'area' ? { ...mention, type: 'outing', anchors: [anchor] } : mention;
  });
  return { ...reading, mentions, guesses: reweigh(reading.guesses, getWeight) };
}

function getAmendWeight({ gist, guesses, mentions }: Reading, { memory }: Scene): number {
  const { hasProposed, asked, requests } = memory;
  const words = gist.split(' ');
  const isSearch = requests.some(({ intent }) => intent.startsWith('find-'));
  const editChance = sumOf(guesses, ({ intent, chance }) => (isEdit(intent) ? chance : 0));
  const mayBeEdit =
    hasEditVerb(words.slice(0, 1)) ||
    (!isSearch && !isFragment(words) && editChance > MIN_RIVAL_CHANCE);
  // A correction needs something to correct, and something to correct it with.
  if (
    mayBeEdit &&
    (!(hasProposed || asked || requests.some(({ intent }) => isEdit(intent))) ||
      mentions.length === 0)
  )
    return UNLIKELY;
  if (requests.length > 0 && mentions.length === 1 && isFragment(words)) return FOCUS_WEIGHT;
  return hasProposed || (requests.length > 0 && words.length <= MAX_FOLLOW_UP_TERMS) ? LIKELY : 1;
}

/** With nothing to correct, a bare name or day is a question about it, and a bare time a new one for "it". */
function standingAlone(reading: Reading, scene: Scene): Reading {
  const isOfFocus =
    plannedItems(scene.memory.focus, scene).length > 0 &&
    mentionsOf(reading, 'item', 'venue').length === 0;
  const about = (): Intent | undefined => {
    if (isOfFocus && mentionsOf(reading, 'minutes').length > 0) return 'length';
    if (
      isOfFocus &&
      (mentionsOf(reading, 'time', 'number').length > 0 ||
        (mentionsOf(reading, 'day', 'part').length > 0 &&
          says(reading, [
            'instead',
            'make it',
            'it be',
            'make that',
            'better',
            'no',
            'not',
            'rather',
            'try',
            'should',
            'please',
          ])))
    )
      return 'move';
    if (
      mentionsOf(reading, 'item').length === 1 &&
      mentionsOf(reading, 'day').length > 0 &&
      !reading.gist.endsWith('?')
    )
      return 'move';
    if (mentionsOf(reading, 'item', 'venue', 'outing', 'area', 'choice').length > 0) return 'what';
    if (mentionsOf(reading, 'food', 'diet').length > 0 || says(reading, ['@nationality near']))
      return 'find-food';
    if (mentionsOf(reading, 'kind').length > 0) return 'find-sights';
    return mentionsOf(reading, 'day').length > 0 ? 'schedule' : undefined;
  };
  return {
    ...reading,
    guesses: reading.guesses.map((guess) =>
      guess.intent === 'amend'
        ? { ...guess, intent: getNearbySearchIntent(reading) ?? about() ?? guess.intent }
        : guess,
    ),
  };
}
