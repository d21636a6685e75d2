import type { Reply } from '@daymark/core/chat/message';

import type { Situation } from '../../situation';
import { bullets, lines, sayCount, sentences } from '../../wording/sentences';
import { openDraft, type Outcome } from './draft/draft';
import { rehome } from './draft/rehome';
import { toProposal } from './draft/toProposal';
import type { EditCall } from './editCall';
import { runEdit } from './runEdit';
import { sayKnockOns } from './wording/knockOns';

const MOST_LISTED = 7;
const MOST_CHOICES = 4;

/** Runs a message's edits in turn on a draft of the trip, and offers the result as one proposal. */
export function runEdits(situation: Situation, calls: EditCall[]): Reply {
  let draft = openDraft(situation);
  const outcomes: Outcome[] = [];
  // What is to be left alone binds every call, wherever in the message it was said.
  for (const call of calls.toSorted(
    (one, other) => Number(other.tool === 'keep') - Number(one.tool === 'keep'),
  )) {
    const outcome = runEdit(draft, call);
    outcomes.push(outcome);
    draft = outcome.draft;
  }

  const { originals } = draft;
  const displaced = draft.displaced.filter(({ id }) => originals.has(id));
  const finished = rehome({ ...draft, displaced });
  const proposal = toProposal(finished);
  const closing =
    proposal && sentences(sayKnockOns(finished, displaced), 'Apply it if that looks right');
  const choices = [...new Set(outcomes.flatMap((outcome) => outcome.choices ?? []))].slice(
    0,
    MOST_CHOICES,
  );
  const opens = outcomes.find((outcome) => outcome.opens)?.opens;
  return {
    topic: 'edit',
    text: sayOutcomes(outcomes, closing),
    ...(proposal && { proposal }),
    ...(choices.length > 0 && { choices }),
    ...(opens && { opens }),
  };
}

function sayOutcomes(outcomes: Outcome[], closing: string | undefined): string {
  const said = [...new Set(outcomes.flatMap(({ text }) => (text ? sentences(text) : [])))];
  if (said.length <= 2) return sentences(...said, closing) || "I'll leave the plan as it is.";
  const unlisted = said.length - MOST_LISTED;
  return lines(
    bullets([
      ...said.slice(0, MOST_LISTED),
      unlisted > 0 && `And ${sayCount(unlisted, 'more change')}.`,
    ]),
    closing,
  );
}
