import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { APICallError, generateText, type LanguageModel as ChatModel, stepCountIs } from 'ai';

import type { LanguageModel } from '../assistant';
import { sceneOf } from '../dialogue/scene';
import { type ToolCall, toolCallSchema } from '../dialogue/toolCall';
import { briefingOn } from './briefing';
import { createVeil } from './privacy';
import { withRealValues } from './references';
import { toolsFor } from './tools';

/** One try, and one more after being told what was wrong with it. */
const MOST_STEPS = 2;
const MOST_CALLS = 8;
const MOST_OUTPUT_TOKENS = 1024;

export type ModelSettings = {
  /** Of an OpenAI-compatible server, up to and including /v1. */
  url: string;
  name: string;
  apiKey?: string;
  /** For all the steps of one message. */
  timeoutMs: number;
  /** Told why the built-in reply stood, in words that hold nothing of the message. */
  onFailure: (reason: string) => void;
};

class UnusableCalls extends Error {
  override name = 'UnusableCalls';
}

export function createChatModel({ url, name, apiKey }: ModelSettings): ChatModel {
  return createOpenAICompatible({ name: 'self-hosted', baseURL: url, apiKey }).chatModel(name);
}

/** A self-hosted model that only chooses tools. Nothing that it writes is shown as a reply. */
export function openModel(settings: ModelSettings): LanguageModel {
  const { timeoutMs, onFailure } = settings;
  const model = createChatModel(settings);

  const ask: LanguageModel = async (situation, text, memory) => {
    const scene = sceneOf(situation, memory);
    const veil = createVeil(situation.trip);
    const { toolCalls, finishReason } = await generateText({
      model,
      system: briefingOn(scene, veil.hide),
      prompt: veil.hide(text),
      tools: toolsFor(scene),
      toolChoice: 'required',
      temperature: 0,
      maxOutputTokens: MOST_OUTPUT_TOKENS,
      maxRetries: 0,
      stopWhen: stepCountIs(MOST_STEPS),
      abortSignal: AbortSignal.timeout(timeoutMs),
    });
    // Part of a request would make a wrong proposal, so one bad call spoils them all.
    const isWhole = finishReason !== 'length' && !toolCalls.some(({ invalid }) => invalid);
    if (!isWhole || toolCalls.length === 0 || toolCalls.length > MOST_CALLS)
      throw new UnusableCalls();

    return toolCalls.map(({ toolName, input }): ToolCall => {
      const call = toolCallSchema.parse(
        withRealValues(Object.assign({}, input, { tool: toolName }), scene, veil.reveal),
      );
      // A booking is read from the traveller's own words, never from the model's account of them.
      return call.tool === 'offerBooking' ? { ...call, text } : call;
    });
  };

  return (situation, text, memory) =>
    ask(situation, text, memory).catch((error: unknown) => void onFailure(describeFailure(error)));
}

/** The SDK's messages quote the request and the reply. */
export function describeFailure(error: unknown): string {
  if (APICallError.isInstance(error))
    return error.statusCode ? `Unusable reply with status ${error.statusCode}` : 'Unreachable';
  return error instanceof Error ? error.name : 'Unknown';
}
