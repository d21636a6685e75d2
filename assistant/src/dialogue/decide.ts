import { sumOf } from '@daymark/planner/collections';

import type { Mention } from '../understanding/entities/entity';
import { type Intent, isEdit, isQuestion } from '../understanding/intents';
import { mentionsOf, type Request } from '../understanding/request';
import type { Reading } from '../understanding/understand';
import { editCalls } from './calls/editCalls';
import { questionCall } from './calls/questionCalls';
import type { Scene } from './scene';
import { isEditCall, type ToolCall } from './toolCall';
import { type Question, Unclear } from './unclear';
import { findUnusedMentions } from './unusedMentions';

/** What a request comes to: its tool calls, or the question that stands in their way. Talk has neither. */
export type Decision = {
  request: Request;
  calls: ToolCall[];
  question?: Question;
  confidence: number;
};

const GUESSES_TRIED = 5;
const LEAST_CHANCE_TRIED = 0.015;
/** Probability that is spread thinly over many intents is weaker evidence than one rival. */
const TAIL_WEIGHT = 0.4;
const NO_SUBJECT_WEIGHT = 0.15;
const NO_REQUEST_INTENTS: Intent[] = ['keep', 'musing', 'remark'];
const UNUSED_MENTION_WEIGHT = 0.15;
/** Low enough that even a certain edit is confirmed before it is proposed. */
const INCOMPLETE_EDIT_WEIGHT = 0.5;
/** Their messages name sights, days and times that no call needs. */
const FREE_TEXT_INTENTS: Intent[] = ['note', 'run-late', 'closed', 'plan-around'];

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
  const candidates = guesses
    .slice(0, GUESSES_TRIED)
    .filter(({ chance }, index) => index === 0 || chance >= LEAST_CHANCE_TRIED)
    .map(({ intent, chance }) => resolve({ ...said, intent }, scene, chance));
  const weighted = favourCompleteEdits(candidates, scene).map((decision) =>
    lacksSubject(decision) ? scaleConfidence(decision, NO_SUBJECT_WEIGHT) : decision,
  );
  const total = TAIL_WEIGHT * (1 - sumConfidence(candidates)) + sumConfidence(weighted);
  const best = weighted
    .map((decision) => ({
      ...decision,
      confidence:
        sumConfidence(
          weighted.filter((other) => getOutcomeKey(other) === getOutcomeKey(decision)),
        ) / total,
    }))
    .reduce((most, each) => (each.confidence > most.confidence ? each : most));
  const ignoresRequest = listUnusedMentions(best, scene).some(({ rank }) => rank === 0);
  if (ignoresRequest) return scaleConfidence(best, INCOMPLETE_EDIT_WEIGHT);
  // An edit that was not asked for is the worst outcome, so that possibility counts twice.
  const noRequestChance =
    sumConfidence(weighted.filter(({ request }) => NO_REQUEST_INTENTS.includes(request.intent))) /
    total;
  const hasException = said.mentions.some(
    ({ type, role }) => type === 'day' && (role === 'except' || role === 'instead'),
  );
  return isEdit(best.request.intent) && !hasException
    ? scaleConfidence(best, 1 - noRequestChance)
    : best;
}

/** Redistributes the edits' share of the probability towards those that use more of the message. */
function favourCompleteEdits(decisions: Decision[], scene: Scene): Decision[] {
  const edits = decisions.filter(({ calls }) => calls.some(isEditCall));
  const weighted = edits.map((edit) =>
    scaleConfidence(edit, UNUSED_MENTION_WEIGHT ** listUnusedMentions(edit, scene).length),
  );
  const scale = sumConfidence(edits) / sumConfidence(weighted);
  return decisions.map((decision) => {
    const edit = weighted[edits.indexOf(decision)];
    return edit ? scaleConfidence(edit, scale) : decision;
  });
}

export function listUnusedMentions({ request, calls }: Decision, scene: Scene): Mention[] {
  const isChecked = calls.some(isEditCall) && !FREE_TEXT_INTENTS.includes(request.intent);
  return isChecked ? findUnusedMentions(request, calls, scene) : [];
}

function lacksSubject({ request, question }: Decision): boolean {
  return (
    question?.wants === 'thing' &&
    !question.about &&
    !(question.options?.length && mentionsOf(request, 'day').length > 0)
  );
}

function getOutcomeKey({ request: { intent }, calls, question }: Decision): string {
  return JSON.stringify([calls, question?.text, ['yes', 'undo'].includes(intent) && intent]);
}

function scaleConfidence(decision: Decision, factor: number): Decision {
  return { ...decision, confidence: decision.confidence * factor };
}

function sumConfidence(decisions: Decision[]): number {
  return sumOf(decisions, ({ confidence }) => confidence);
}
