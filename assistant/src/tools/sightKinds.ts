import type { Sight } from '@daymark/core/places/venue';

import type { SightKind } from './arguments';

export function isOfKind(
  sight: Sight,
  { categories, tags, setting, isForChildren, isFree }: SightKind,
): boolean {
  return (
    (categories.length === 0 || categories.includes(sight.category)) &&
    (tags.length === 0 || tags.some((tag) => sight.tags.includes(tag))) &&
    (!setting || sight.setting === setting) &&
    (!isForChildren || sight.children === 'great') &&
    (!isFree || sight.price === 0)
  );
}
