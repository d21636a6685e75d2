import type { Intent } from '../understanding/intents';
import { type Model, reweigh } from '../understanding/model/model';
import { mentionsOf, says } from '../understanding/request';
import { type Reading, understand } from '../understanding/understand';
import { keepCall } from './calls/editCalls';
import { decide, type Decision, resolve } from './decide';
import { followUp } from './followUp';
import { plannedItems, type Scene } from './scene';
import { isEditCall, type ToolCall } from './toolCall';

const UNPROMPTED = 0.2;

/** A decision for each thing that a message asks, read in the light of the conversation. */
export function interpret(model: Model, scene: Scene, text: string): Decision[] {
  const readings = understand(model, scene, text).map((reading) => inContext(reading, scene));
  const [first] = readings;
  const continued = first && readings.length === 1 ? followUp(first, scene) : undefined;
  return (
    continued?.map((request) => resolve(request, scene)) ??
    readings.map((reading) => decide(standingAlone(reading, scene), scene))
  );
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
        ...edits,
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

/** "Yes" and "no" are unlikely when nothing waits for either. */
function inContext(reading: Reading, { memory }: Scene): Reading {
  if (memory.hasProposed || memory.asked) return reading;
  return {
    ...reading,
    guesses: reweigh(reading.guesses, (intent) =>
      intent === 'yes' || intent === 'no' ? UNPROMPTED : 1,
    ),
  };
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
      (mentionsOf(reading, 'time').length > 0 ||
        says(reading, ['instead', 'make it', 'make that', 'better']))
    )
      return 'move';
    if (mentionsOf(reading, 'item', 'venue', 'outing', 'area', 'choice').length > 0) return 'what';
    if (mentionsOf(reading, 'food', 'diet').length > 0) return 'find-food';
    if (mentionsOf(reading, 'kind').length > 0) return 'find-sights';
    return mentionsOf(reading, 'day').length > 0 ? 'schedule' : undefined;
  };
  return {
    ...reading,
    guesses: reading.guesses.map((guess) =>
      guess.intent === 'amend' ? { ...guess, intent: about() ?? guess.intent } : guess,
    ),
  };
}
