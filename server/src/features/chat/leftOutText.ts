import { bullets, lines } from '@daymark/assistant/wording/sentences';
import type { PlanItem } from '@daymark/core/plan/item';

const MAX_LISTED_ITEMS = 6;

/** Lists the items that a booking removed. An item with a note is listed even past the limit. */
export function describeLeftOut(items: PlanItem[]): string | undefined {
  if (items.length === 0) return undefined;
  const labels = items
    .filter(({ notes }, index) => notes !== '' || index < MAX_LISTED_ITEMS)
    .map(({ title, notes }) => (notes ? `${title} (your note: ${notes})` : title));
  const omittedCount = items.length - labels.length;
  return lines(
    'To make room for it, I removed:',
    bullets([...labels, omittedCount > 0 && `${omittedCount} more`]),
  );
}
