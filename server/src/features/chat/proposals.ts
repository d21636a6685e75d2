import { lines } from '@daymark/assistant/wording/sentences';
import type { ParsedRequestOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import { bookingInputSchema } from '@daymark/core/bookings/transport';
import type { Proposal, ProposalOf } from '@daymark/core/chat/message';
import { stillHolds } from '@daymark/core/plan/proposal';

import { ApiError, fieldError } from '../../http/apiError';
import { addBooking } from '../bookings/changes';
import { deleteBooking } from '../bookings/store';
import { refreshTripInfo } from '../info/store';
import { editPlan } from '../plans/editPlan';
import { updateUnplacedPicks } from '../plans/store';
import { applyChange, type Desk } from '../tripChanges/applyChange';
import { reviseTrip } from '../trips/store';
import { describeLeftOut } from './leftOutText';
import { canReverse, type PickState, reversalOf, reversingEdits } from './reversal';
import { type MessageRow, updateMessage } from './store';

export type ApplyOptions = ParsedRequestOf<typeof endpoints.applyProposal>['body'];

/** What can be done with a proposal. Each gives its message as it then stands, and does nothing twice. */
export const ACTS = { apply, discard, undo };

export type Act = keyof typeof ACTS;

async function apply(desk: Desk, row: MessageRow, options: ApplyOptions = {}): Promise<MessageRow> {
  const { tx, atlas, trips, trip } = desk;
  const proposal = corrected(proposalOf(row), options);
  if (row.proposalState === 'applied') return row;
  if (row.proposalState === 'discarded') {
    throw new ApiError(
      'conflict',
      `That change was ${row.isUndone ? 'undone' : 'discarded'}; ask again`,
    );
  }
  if (trip.status === 'generating') throw planChanged();

  let { text } = row.content;
  if (proposal.kind === 'edit') {
    await applyEdit(desk, proposal);
  } else {
    const { leftOut } = await addBooking(desk, proposal.booking, {
      source: 'assistant',
      extendTrip: options.extendTrip,
    });
    text = lines(text, describeLeftOut(leftOut));
  }
  const changed = await trips.read(trip, tx);
  await refreshTripInfo(tx, atlas, changed);
  return updateMessage(tx, row.id, {
    content: { ...row.content, text, proposal },
    proposalState: 'applied',
    activeSince: new Date(),
    reversal: reversalOf(trip, changed),
  });
}

async function discard({ tx }: Desk, row: MessageRow): Promise<MessageRow> {
  proposalOf(row);
  if (row.proposalState === 'applied') {
    throw new ApiError('conflict', 'That change is already in your trip. Undo it instead');
  }
  return updateMessage(tx, row.id, { proposalState: 'discarded', activeSince: null });
}

async function undo(desk: Desk, row: MessageRow): Promise<MessageRow> {
  const { tx, atlas, trips, trip, stamp } = desk;
  const { reversal } = row;
  if (row.isUndone) return row;
  if (!reversal) throw new ApiError('conflict', "That wasn't applied, so there is nothing to undo");
  if (trip.status === 'generating' || !canReverse(trip, reversal)) throw createUndoError();

  await editPlan(tx, trip, reversingEdits(trip, reversal), stamp);
  if (reversal.picks) await savePicks(desk, reversal.picks.was);
  if (reversal.addedBooking) await deleteBooking(tx, trip.id, reversal.addedBooking.id);
  if (reversal.dates) {
    const revertedTrip = await trips.read(trip, tx);
    const leftOut = await applyChange(
      { ...desk, trip: revertedTrip },
      { dates: reversal.dates.was },
    );
    // Items added to the new days since the apply would be lost. Throwing rolls the undo back.
    if (leftOut.length > 0) throw createUndoError();
  }
  await refreshTripInfo(tx, atlas, await trips.read(trip, tx));
  return updateMessage(tx, row.id, {
    proposalState: 'discarded',
    isUndone: true,
    activeSince: null,
    reversal: null,
  });
}

async function applyEdit(desk: Desk, proposal: ProposalOf<'edit'>): Promise<void> {
  const { tx, trip, stamp } = desk;
  if (!stillHolds(trip, proposal)) throw planChanged();
  await editPlan(tx, trip, proposal.edits, stamp);
  if (proposal.picks) await savePicks(desk, proposal.picks);
}

async function savePicks({ tx, trip }: Desk, { unplaced, ...picks }: PickState): Promise<void> {
  await reviseTrip(tx, trip.id, picks);
  await updateUnplacedPicks(tx, trip.id, unplaced);
}

function proposalOf({ content }: MessageRow): Proposal {
  if (!content.proposal) throw new ApiError('conflict', 'That message proposes no change');
  return content.proposal;
}

function corrected(proposal: Proposal, { arriveAt }: ApplyOptions): Proposal {
  if (proposal.kind !== 'booking' || !arriveAt) return proposal;
  const { data: booking, error } = bookingInputSchema.safeParse({ ...proposal.booking, arriveAt });
  if (error) throw fieldError('arriveAt', error.issues.map(({ message }) => message).join('. '));
  return { ...proposal, booking, isArrivalEstimated: false };
}

function createUndoError(): ApiError {
  return new ApiError(
    'plan_changed',
    "That can't be undone without spoiling a later change. Ask for what you want instead",
  );
}

function planChanged(): ApiError {
  return new ApiError('plan_changed', 'Plan changed; ask again');
}
