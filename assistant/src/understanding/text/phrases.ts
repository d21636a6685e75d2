/** A list written as "one, another one, a third", which stays readable where an array would fill a page. */
export function phrases(list: string): string[] {
  return list
    .split(',')
    .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/** From each phrase to the key that it is listed under. */
export function phraseTable<Key extends string>(
  lists: Partial<Record<Key, string>>,
): Map<string, Key> {
  const entries = Object.entries(lists) as [Key, string][];
  return new Map(
    entries.flatMap(([key, list]) => phrases(list).map((phrase) => [phrase, key] as const)),
  );
}
