import type { Reply, Topic } from '@daymark/core/chat/message';

import { type EditIntent, type Intent, isEdit } from '../understanding/intents';
import type { Question } from './unclear';

export type Act = 'apply' | 'discard' | 'undo';

export const NOT_UNDERSTOOD: Reply = {
  topic: 'other',
  text: "I didn't understand that, so I've changed nothing. I can change your plan, find places and hotels, and answer questions about the trip.",
  choices: ['Show me the whole trip', 'What should I book ahead?', 'What can you do?'],
};

export const ONLY_WONDERING =
  "I've changed nothing. If you'd like to see how it would work out, ask for the change: you get a preview, and can discard it.";

/** What each edit does, to finish "Do you want me to …?". */
const DEEDS: Record<EditIntent, string> = {
  add: 'add that to the plan',
  swap: 'replace it with something else',
  remove: 'take it out of the plan',
  move: 'move it',
  earlier: 'make it earlier',
  later: 'make it later',
  longer: 'give it more time',
  shorter: 'give it less time',
  length: 'change how long it takes',
  exchange: 'have them trade places',
  note: 'add a note',
  closed: 'find something to do instead',
  slower: 'slow the pace',
  fuller: 'fit more in',
  different: 'plan something different',
  rain: 'plan for rain',
  children: 'make the plan suit children',
  'less-walking': 'cut down the walking',
  cheaper: 'make the plan cheaper',
  'late-start': 'start later',
  'early-start': 'start earlier',
  'early-finish': 'finish the sightseeing earlier',
  'early-night': 'plan an early night',
  free: 'clear that time',
  'more-of': 'plan more of that kind',
  'fewer-of': 'plan fewer of that kind',
  'none-of': 'take out everything of that kind',
  'run-late': 'push back the rest of today',
  'day-trip': 'plan a day trip',
  'cancel-day-trip': 'cancel the day trip',
  'plan-around': 'plan the days around sights that you pick',
};

const TOPICS: Partial<Record<Intent, Topic>> = {
  route: 'getting-around',
  'find-food': 'find-food',
  'find-sights': 'find-sights',
  'find-errand': 'getting-around',
  'find-hotels': 'find-hotels',
};

export function askConsent(intent: EditIntent): Question {
  return {
    text: `I'm not sure that I followed. Do you want me to ${DEEDS[intent]}?`,
    wants: 'consent',
    options: [{ label: 'Yes' }, { label: 'No' }],
  };
}

export function sayQuestion({ text, options = [] }: Question, intent: Intent): Reply {
  const topic = isEdit(intent) ? 'edit' : (TOPICS[intent] ?? 'plan');
  return { text, topic, ...(options.length > 0 && { choices: options.map(({ label }) => label) }) };
}

/** The reply to a message that calls no tool. */
export function sayTalk(intent: Intent, hasProposed: boolean): { reply: Reply; act?: Act } {
  switch (intent) {
    case 'yes':
      if (hasProposed) return { act: 'apply', reply: { topic: 'edit', text: 'Done.' } };
      return {
        reply: {
          topic: 'small-talk',
          text: "Good. Tell me if there's anything that you'd like to change or know.",
        },
      };
    case 'undo':
      return { act: 'undo', reply: { topic: 'edit', text: 'Undone.' } };
    case 'no':
    case 'keep':
      return {
        ...(hasProposed && { act: 'discard' }),
        reply: { topic: 'plan', text: "All right, I'll leave the plan as it is." },
      };
    case 'musing':
      return {
        reply: {
          topic: 'plan',
          text: ONLY_WONDERING,
        },
      };
    case 'remark':
      return {
        reply: {
          topic: 'other',
          text: "I've changed nothing. If you'd like that reflected in the plan, tell me what to add, move or take out.",
        },
      };
    default:
      return { reply: NOT_UNDERSTOOD };
  }
}
