import type { Reply } from '@daymark/core/chat/message';

import { offerBooking } from '../bookings/offerBooking';
import type { Situation } from '../situation';
import { runAnswer } from '../tools/answers/runAnswer';
import { runEdits } from '../tools/edits/runEdits';
import { findHotels } from '../tools/hotels/findHotels';
import type { Want } from './memory';
import { NOT_UNDERSTOOD } from './talk';
import { isEditCall, type ToolCall } from './toolCall';

export type SearchHotels = Parameters<typeof findHotels>[2];

/** A reply, and what its tool still has to be told. */
export type Result = { reply: Reply; wants?: Want };

/** Edits make one proposal between them. Without any, each question is answered in turn. */
export async function runCalls(
  situation: Situation,
  calls: ToolCall[],
  searchHotels: SearchHotels,
): Promise<Result> {
  const edits = calls.filter(isEditCall);
  if (edits.length > 0) return { reply: runEdits(situation, edits) };

  const results = await Promise.all(calls.map((call) => runCall(situation, call, searchHotels)));
  const [first = { reply: NOT_UNDERSTOOD }, ...others] = results;
  return others.reduce(
    (all, { reply }) => ({
      ...all,
      reply: { ...reply, ...all.reply, text: `${all.reply.text}\n\n${reply.text}` },
    }),
    first,
  );
}

async function runCall(
  situation: Situation,
  call: ToolCall,
  searchHotels: SearchHotels,
): Promise<Result> {
  if (isEditCall(call)) return { reply: runEdits(situation, [call]) };
  if (call.tool === 'findHotels') return { reply: await findHotels(situation, call, searchHotels) };
  if (call.tool === 'offerBooking') {
    const { isIncomplete, ...reply } = offerBooking(situation, call);
    return { reply, wants: isIncomplete ? 'booking' : undefined };
  }
  const { needs, ...reply } = runAnswer(situation, call);
  return { reply, wants: needs };
}
