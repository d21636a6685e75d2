import { calendarDateSchema } from '@daymark/core/time/dates';
import { z } from 'zod';

import { answerCallSchema } from '../tools/answers/answerCall';
import { type EditCall, editCallSchema } from '../tools/edits/editCall';
import { hotelCallSchema } from '../tools/hotels/hotelCall';

/** Travel that the message reports, with the days that it names, in order. */
export const bookingCallSchema = z.object({
  tool: z.literal('offerBooking'),
  text: z.string(),
  dates: z.array(calendarDateSchema),
});

export const toolCallSchema = z.discriminatedUnion('tool', [
  ...editCallSchema.options,
  ...answerCallSchema.options,
  hotelCallSchema,
  bookingCallSchema,
]);

export type ToolCall = z.infer<typeof toolCallSchema>;

const EDIT_TOOLS = new Set<string>(editCallSchema.options.map(({ shape }) => shape.tool.value));

export function isEditCall(call: ToolCall): call is EditCall {
  return EDIT_TOOLS.has(call.tool);
}
