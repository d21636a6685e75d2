import { sayDay } from '@daymark/assistant/wording/days';
import { sayList, sentences } from '@daymark/assistant/wording/sentences';
import type { ChatMessage, Reply } from '@daymark/core/chat/message';
import { daysTouchedBy } from '@daymark/core/chat/touchedDays';
import type { Plan } from '@daymark/core/plan/day';

import { ApiError } from '../../http/apiError';
import type { Desk } from '../tripChanges/applyChange';
import { type Act, ACTS } from './proposals';
import { findActiveProposal, type MessageRow, readMessages, toMessage } from './store';

const MOST_DAYS_NAMED = 3;

export type Outcome = { reply: Reply; actedOn?: ChatMessage };

/** Carries out a typed "yes", "no" or "undo that", and says what really came of it. */
export async function carryOut(desk: Desk, act: Act): Promise<Outcome> {
  const row = await findSubject(desk, act);
  if (!row) return say(`There is no change of mine to ${act}`);
  // "Undo that", said of a proposal that still waits, turns it down.
  const meant = act === 'undo' && row.proposalState === 'pending' ? 'discard' : act;
  try {
    // A savepoint, so that a refusal takes back its own writes and the chat is still saved.
    const actedOn = toMessage(await desk.tx.transaction((tx) => ACTS[meant]({ ...desk, tx }, row)));
    return { ...say(sayResult(actedOn, desk.trip)), actedOn };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return say(
      error.message,
      error.code === 'outside_trip' && 'Tap Add to trip to lengthen the trip',
    );
  }
}

async function findSubject({ tx, trip }: Desk, act: Act): Promise<MessageRow | undefined> {
  if (act === 'undo') return findActiveProposal(tx, trip.id);
  const [last] = await readMessages(tx, trip.id, { limit: 1 });
  return last?.content.proposal && last;
}

function sayResult({ proposal, proposalState, isUndone }: ChatMessage, plan: Plan): string {
  if (!proposal || (proposalState === 'discarded' && !isUndone)) {
    return "All right, I've discarded that. Your plan stays as it is";
  }
  if (proposal.kind === 'booking') {
    const travel = `The ${proposal.booking.type} to ${proposal.booking.toName}`;
    return isUndone
      ? `Undone. ${travel} is no longer in your trip`
      : `Done. ${travel} is in your trip`;
  }
  const dates = daysTouchedBy(plan, proposal).map(({ date }) => sayDay(date));
  const days = dates.length > 0 && dates.length <= MOST_DAYS_NAMED ? sayList(dates) : 'your plan';
  return isUndone ? `Undone. I've taken back the change to ${days}` : `Done. I've changed ${days}`;
}

function say(...parts: Parameters<typeof sentences>): Outcome {
  return { reply: { topic: 'edit', text: sentences(...parts) } };
}
