import { MAX_NOTES_LENGTH, type PlanItem } from '@daymark/core/plan/item';

import { lines } from '../../wording/sentences';
import type { Draft, Outcome } from './draft/draft';
import { withItem } from './draft/items';
import type { Asked } from './editCall';
import { sayItem } from './wording/say';

export function note(draft: Draft, item: PlanItem, { text }: Asked<'note'>): Outcome {
  const [name, words] = [sayItem(item), text.trim()];
  if (item.notes.includes(words)) return { draft, text: `Your note on ${name} already says that` };
  const notes = lines(item.notes, words);
  if (notes.length > MAX_NOTES_LENGTH)
    return { draft, text: `The notes on ${name} are full. Shorten them in the Plan tab first` };
  return { draft: withItem(draft, { ...item, notes }), text: `${name} gets the note “${words}”` };
}
