import { z } from 'zod';

import { bookingInputSchema } from '../bookings/transport';
import { travelModeSchema } from '../geo/travel';
import { hotelCardSchema } from '../hotels/hotelCard';
import { venueSchema } from '../places/venue';
import { planChangeSchema } from '../plan/proposal';
import { typedText } from '../text';
import { picksSchema, unplacedSchema } from '../trips/picks';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageTextSchema = typedText(MAX_MESSAGE_LENGTH).min(1, 'Type a message first');

export const factTopicSchema = z.enum([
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
]);

/** What the Assistant took a message to be about. `other` is out of scope. */
export const topicSchema = z.enum([
  'edit',
  'booking',
  'plan',
  ...factTopicSchema.options,
  'find-food',
  'find-sights',
  'find-hotels',
  'choose-destination',
  'small-talk',
  'other',
]);

export const proposalSchema = z.discriminatedUnion('kind', [
  planChangeSchema.extend({
    kind: z.literal('edit'),
    /** From Pick what to see: what the trip's picks become on Apply. */
    picks: picksSchema.extend({ unplaced: z.array(unplacedSchema) }).optional(),
  }),
  z.object({
    kind: z.literal('booking'),
    booking: bookingInputSchema,
    isArrivalEstimated: z.boolean(),
  }),
]);

export const placeCardSchema = z.object({
  name: z.string(),
  venue: venueSchema,
  /** The date whose hours the card shows. */
  date: z.iso.date(),
  distance: z
    .object({ from: z.string(), mode: travelModeSchema, minutes: z.number(), km: z.number() })
    .optional(),
});

/** What the Assistant says. The text answers the question without the cards. */
export const replySchema = z.object({
  text: z.string(),
  topic: topicSchema,
  proposal: proposalSchema.optional(),
  places: z.array(placeCardSchema).optional(),
  hotels: z.array(hotelCardSchema).optional(),
  /** Buttons. Tapping one sends its words as the next message. */
  choices: z.array(z.string()).optional(),
  /** Where to look for what Daymark cannot know. */
  links: z.array(z.object({ label: z.string(), url: z.url({ protocol: /^https$/ }) })).optional(),
  /** A screen that the reply offers to open. */
  opens: z.enum(['picker', 'paywall-picks', 'paywall-paste', 'add-booking', 'explore']).optional(),
});

export const chatMessageSchema = replySchema.partial({ topic: true }).extend({
  id: z.uuid(),
  tripId: z.uuid(),
  /** Its place in the trip's chat, from 1. A reply comes straight after its question. */
  position: z.int(),
  role: z.enum(['user', 'assistant']),
  proposalState: z.enum(['none', 'pending', 'applied', 'discarded']),
  /** Its proposal was applied and taken back, and now counts as discarded. */
  isUndone: z.boolean(),
  createdAt: z.string(),
});

export const answerSchema = chatMessageSchema.extend({
  /** The earlier message that a typed "yes", "no" or "undo that" acted on, as it now stands. */
  actedOn: chatMessageSchema.optional(),
});

export type Topic = z.infer<typeof topicSchema>;
export type Proposal = z.infer<typeof proposalSchema>;
export type ProposalOf<Kind extends Proposal['kind']> = Extract<Proposal, { kind: Kind }>;
export type PlaceCard = z.infer<typeof placeCardSchema>;
export type Reply = z.infer<typeof replySchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type Answer = z.infer<typeof answerSchema>;
