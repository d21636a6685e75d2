import type { Reply } from '@daymark/core/chat/message';

import { offerBooking } from '../bookings/offerBooking';
import type { SuggestDestinations } from '../destinations/suggester';
import type { Situation } from '../situation';
import { chooseDestination } from '../tools/answers/chooseDestination';
import { runAnswer } from '../tools/answers/runAnswer';
import type { EditCall } from '../tools/edits/editCall';
import { runEdits } from '../tools/edits/runEdits';
import { findHotels } from '../tools/hotels/findHotels';
import type { Want } from './memory';
import { NOT_UNDERSTOOD } from './talk';
import { isEditCall, type ToolCall } from './toolCall';

export type SearchHotels = Parameters<typeof findHotels>[2];

/** What some tools need besides the situation. */
export type ToolServices = { searchHotels: SearchHotels; suggestDestinations: SuggestDestinations };

/** A reply, and what its tool still has to be told. */
export type Result = { reply: Reply; wants?: Want };

/** All the edits make one proposal, and then each question is answered in turn. */
export async function runCalls(
  situation: Situation,
  calls: ToolCall[],
  services: ToolServices,
): Promise<Result> {
  const edits = calls.filter(isEditCall);
  const answers = await Promise.all(
    calls.flatMap((call) => (isEditCall(call) ? [] : runCall(situation, call, services))),
  );
  const results: Result[] =
    edits.length > 0 ? [{ reply: runEdits(situation, edits) }, ...answers] : answers;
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
  call: Exclude<ToolCall, EditCall>,
  { searchHotels, suggestDestinations }: ToolServices,
): Promise<Result> {
  if (call.tool === 'findHotels') return { reply: await findHotels(situation, call, searchHotels) };
  if (call.tool === 'chooseDestination')
    return { reply: chooseDestination(situation, call, suggestDestinations) };
  if (call.tool === 'offerBooking') {
    const { isIncomplete, ...reply } = offerBooking(situation, call);
    return { reply, wants: isIncomplete ? 'booking' : undefined };
  }
  const { needs, ...reply } = runAnswer(situation, call);
  return { reply, wants: needs };
}
