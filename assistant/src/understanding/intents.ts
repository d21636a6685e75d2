import { z } from 'zod';

/** What a clause can ask to have changed. */
export const editIntentSchema = z.enum([
  'add',
  'swap',
  'remove',
  'move',
  'earlier',
  'later',
  'longer',
  'shorter',
  'length',
  'exchange',
  'note',
  'closed',
  'slower',
  'fuller',
  'different',
  'rain',
  'children',
  'less-walking',
  'cheaper',
  'late-start',
  'early-start',
  'early-finish',
  'early-night',
  'free',
  'more-of',
  'fewer-of',
  'none-of',
  'run-late',
  'day-trip',
  'cancel-day-trip',
  'plan-around',
]);

/** What a clause can ask to be told or shown. */
export const questionIntentSchema = z.enum([
  'find-food',
  'find-sights',
  'find-errand',
  'find-hotels',
  'booking',
  'route',
  'choose-destination',
  'dates',
  'party',
  'stay',
  'bookings',
  'busiest',
  'lightest',
  'missing',
  'next',
  'day-trips',
  'schedule',
  'start',
  'end',
  'meals',
  'free-time',
  'walking',
  'why',
  'cost',
  'book-ahead',
  'what',
  'when',
  'how-long',
  'where',
  'hours',
  'suits-children',
  'effort',
  'before',
  'after',
  'weather',
  'packing',
  'visa',
  'safety',
  'health',
  'plugs',
  'money',
  'phrases',
  'time-zone',
  'customs',
  'luggage',
  'getting-around',
  'booking-status',
  'greeting',
  'thanks',
  'goodbye',
  'identity',
  'abilities',
  'how-undo-works',
  'out-of-scope',
]);

/** Moves in the conversation, and talk that asks for nothing. */
export const talkIntentSchema = z.enum([
  'yes',
  'no',
  'undo',
  'amend',
  'others',
  'keep',
  'musing',
  'remark',
]);

export const intentSchema = z.enum([
  ...editIntentSchema.options,
  ...questionIntentSchema.options,
  ...talkIntentSchema.options,
]);

export type EditIntent = z.infer<typeof editIntentSchema>;
export type QuestionIntent = z.infer<typeof questionIntentSchema>;
export type TalkIntent = z.infer<typeof talkIntentSchema>;
export type Intent = z.infer<typeof intentSchema>;

export const INTENTS = intentSchema.options;

const EDITS = new Set<Intent>(editIntentSchema.options);
const QUESTIONS = new Set<Intent>(questionIntentSchema.options);

export function isEdit(intent: Intent): intent is EditIntent {
  return EDITS.has(intent);
}

export function isQuestion(intent: Intent): intent is QuestionIntent {
  return QUESTIONS.has(intent);
}
