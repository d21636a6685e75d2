import { isEdit, isQuestion } from '../understanding/intents';
import { mentionsOf, type Request } from '../understanding/request';
import type { Reading } from '../understanding/understand';
import { editCalls } from './calls/editCalls';
import { questionCall } from './calls/questionCalls';
import { isSubject } from './calls/targets';
import { isBlank } from './calls/when';
import type { Scene } from './scene';
import type { ToolCall } from './toolCall';
import { type Question, Unclear } from './unclear';

/** What a request comes to: its tool calls, or the question that stands in their way. Talk has neither. */
export type Decision = {
  request: Request;
  calls: ToolCall[];
  question?: Question;
  confidence: number;
};

const GUESSES_TRIED = 5;
const LEAST_CHANCE_TRIED = 0.015;
/** Multiplies the chance of a guess that has nothing to act on, or that ignores a named item. */
const POOR_FIT_WEIGHT = 0.15;

export function resolve(request: Request, scene: Scene, confidence = 1): Decision {
  const { intent } = request;
  try {
    if (isEdit(intent)) return { request, confidence, calls: editCalls(intent, request, scene) };
    // Someone who wonders aloud about a sight is best helped by hearing what it is.
    const asks =
      intent === 'musing' && mentionsOf(request, 'item', 'venue').length > 0 ? 'what' : intent;
    return {
      request,
      confidence,
      calls: isQuestion(asks) ? [questionCall(asks, request, scene)] : [],
    };
  } catch (error) {
    if (error instanceof Unclear)
      return { request, confidence, calls: [], question: error.question };
    throw error;
  }
}

/** Guesses that come to the same thing, as "add" and "move" often do, pool their chances. */
export function decide({ guesses, ...said }: Reading, scene: Scene): Decision {
  const outcomes = new Map<string, Decision>();
  const tried = guesses
    .slice(0, GUESSES_TRIED)
    .filter(({ chance }, place) => place === 0 || chance >= LEAST_CHANCE_TRIED);
  let total = 1;
  for (const { intent, chance } of tried) {
    const resolved = resolve({ ...said, intent }, scene);
    const lacksSubject =
      resolved.question?.wants === 'thing' &&
      !resolved.question.about &&
      !(resolved.question.options?.length && mentionsOf(said, 'day').length > 0);
    const isPoorFit = lacksSubject || addsDespiteNamedItem(resolved);
    const decision = { ...resolved, confidence: isPoorFit ? chance * POOR_FIT_WEIGHT : chance };
    total -= chance - decision.confidence;
    const outcome = JSON.stringify([
      decision.calls,
      decision.question?.text,
      ['yes', 'undo'].includes(intent) && intent,
    ]);
    const same = outcomes.get(outcome);
    outcomes.set(
      outcome,
      same ? { ...same, confidence: same.confidence + decision.confidence } : decision,
    );
  }
  const best = [...outcomes.values()].reduce((most, each) =>
    each.confidence > most.confidence ? each : most,
  );
  return { ...best, confidence: best.confidence / total };
}

/** An addition with no day or position makes no use of a planned item that the clause names. */
function addsDespiteNamedItem({ request, calls }: Decision): boolean {
  return (
    mentionsOf(request, 'item').some(isSubject) &&
    (request.phrase !== undefined || mentionsOf(request, 'venue', 'kind').length > 0) &&
    calls.some((call) => call.tool === 'add' && isBlank(call.when))
  );
}
