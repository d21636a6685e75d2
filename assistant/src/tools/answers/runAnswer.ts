import type { Situation } from '../../situation';
import type { Answer } from './answer';
import type { AnswerCall } from './answerCall';
import { chat } from './chat';
import { answerFact } from './facts/answerFact';
import { findErrand } from './finds/findErrand';
import { findFood } from './finds/findFood';
import { findSights } from './finds/findSights';
import { aboutDay } from './plan/aboutDay';
import { aboutThing } from './plan/aboutThing';
import { aboutTrip } from './plan/aboutTrip';
import { route } from './plan/route';

/** A call that needs nothing but the situation. */
export type LocalAnswerCall = Exclude<AnswerCall, { tool: 'chooseDestination' }>;

/** Runs one of the tools that change nothing, and words its result. */
export function runAnswer(situation: Situation, call: LocalAnswerCall): Answer {
  switch (call.tool) {
    case 'findFood':
      return { topic: 'find-food', ...findFood(situation, call) };
    case 'findSights':
      return { topic: 'find-sights', ...findSights(situation, call) };
    case 'findErrand':
      return { topic: 'getting-around', ...findErrand(situation, call) };
    case 'aboutTrip':
      return { topic: 'plan', ...aboutTrip(situation, call) };
    case 'aboutDay':
      return { topic: 'plan', text: aboutDay(situation, call) };
    case 'aboutThing':
      return { topic: 'plan', ...aboutThing(situation, call) };
    case 'route':
      return { topic: 'getting-around', ...route(situation, call) };
    case 'fact':
      return { topic: call.topic, ...answerFact(situation, call) };
    case 'chat':
      return {
        topic: call.is === 'out-of-scope' ? 'other' : 'small-talk',
        ...chat(situation, call),
      };
  }
}
