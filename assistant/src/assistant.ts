import type { Atlas } from '@daymark/atlas/atlas';
import type { Reply } from '@daymark/core/chat/message';

import { createDestinationSuggester, type SuggestDestinations } from './destinations/suggester';
import { passportTold } from './dialogue/calls/factCalls';
import type { Decision } from './dialogue/decide';
import { callsOf, interpret } from './dialogue/interpret';
import type { DialogueMemory } from './dialogue/memory';
import { rememberQuestion, rememberReply, rememberTalk } from './dialogue/remember';
import { runCalls, type SearchHotels, type ToolServices } from './dialogue/runCalls';
import { type Scene, sceneOf } from './dialogue/scene';
import {
  type Act,
  askConsent,
  NOT_UNDERSTOOD,
  ONLY_WONDERING,
  sayQuestion,
  sayTalk,
} from './dialogue/talk';
import type { ToolCall } from './dialogue/toolCall';
import type { Question } from './dialogue/unclear';
import type { Situation } from './situation';
import { isEdit } from './understanding/intents';
import { loadModel } from './understanding/model/model';

/** Below this confidence an edit is confirmed before it is proposed. */
const MIN_EDIT_CONFIDENCE = 0.7;
const MIN_QUESTION_CONFIDENCE = 0.45;
/** Below this, a language model is consulted. */
const SURE = 0.55;
/** Below this, the Assistant says that it did not understand. */
const PLAUSIBLE = 0.2;

/** A second opinion on a message that the built-in understanding is unsure of. */
export type LanguageModel = (
  situation: Situation,
  text: string,
  memory: DialogueMemory,
) => Promise<ToolCall[] | undefined>;

export type Turn = {
  reply: Reply;
  /** To be stored beside the trip, and passed in with the next message. */
  memory: DialogueMemory;
  /** A typed "yes", "no" or "undo that", for the caller to carry out on the latest proposal. */
  act?: Act;
  /** The country of the traveller's passport, when they have just said it. */
  passport?: string;
};

export type Assistant = {
  reply(situation: Situation, text: string, memory: DialogueMemory): Promise<Turn>;
};

export type LoadedAssistant = Assistant & {
  /** Help me choose, which shares the Assistant's word vectors. It is built once for each atlas. */
  getDestinationSuggester(atlas: Atlas): SuggestDestinations;
};

export type AssistantOptions = { searchHotels?: SearchHotels; model?: LanguageModel };

/** Opens what `buildAssistant` wrote. */
export function openAssistant(
  dir: string,
  { searchHotels, model }: AssistantOptions = {},
): LoadedAssistant {
  const understanding = loadModel(dir);
  const suggesters = new WeakMap<Atlas, SuggestDestinations>();

  function getDestinationSuggester(atlas: Atlas): SuggestDestinations {
    const suggester = suggesters.get(atlas) ?? createDestinationSuggester(atlas, understanding);
    suggesters.set(atlas, suggester);
    return suggester;
  }

  return {
    getDestinationSuggester,
    async reply(situation, text, memory) {
      const services: ToolServices = {
        searchHotels,
        suggestDestinations: (request) => getDestinationSuggester(situation.atlas)(request),
      };
      const scene = sceneOf(situation, memory);
      const decisions = interpret(understanding, scene, text);
      const isUnsure = decisions.some(({ confidence }) => confidence < SURE);
      const calls = isUnsure
        ? await model?.(situation, text, memory).catch(() => undefined)
        : undefined;
      if (!calls?.length) return takeTurn(decisions, scene, services);
      const { reply } = await runCalls(situation, calls, services);
      return { reply, memory: rememberReply([], calls, reply, scene) };
    },
  };
}

async function takeTurn(
  decisions: Decision[],
  scene: Scene,
  services: ToolServices,
): Promise<Turn> {
  const [first] = decisions;
  const isActUnsure =
    first && ['yes', 'undo'].includes(first.request.intent) && first.confidence < SURE;
  if (!first || first.confidence < PLAUSIBLE || isActUnsure)
    return { reply: NOT_UNDERSTOOD, memory: scene.memory };

  for (const decision of decisions) {
    const question = questionOf(decision);
    if (question)
      return {
        reply: sayQuestion(question, decision.request.intent),
        memory: rememberQuestion(decisions, decision, question, scene),
      };
  }

  const calls = callsOf(decisions, scene);
  if (calls.length === 0)
    return {
      ...sayTalk(first.request.intent, scene.memory.hasProposed),
      memory: rememberTalk(first.request, scene),
    };

  const { reply, wants } = await runCalls(scene, calls, services);
  const requests = decisions.map(({ request }) => request);
  // A "thanks" between a proposal and its correction does not break the thread.
  const memory =
    first.request.intent === 'thanks'
      ? scene.memory
      : rememberReply(requests, calls, reply, scene, wants);
  const text =
    first.request.intent === 'musing' ? `${reply.text}\n\n${ONLY_WONDERING}` : reply.text;
  return { reply: { ...reply, text }, memory, passport: passportTold(first.request, scene) };
}

function questionOf({ request: { intent }, confidence, question }: Decision): Question | undefined {
  // An edit's own question, such as "What time?", also confirms the intent.
  const minConfidence = question ? MIN_QUESTION_CONFIDENCE : MIN_EDIT_CONFIDENCE;
  return isEdit(intent) && confidence < minConfidence ? askConsent(intent) : question;
}
