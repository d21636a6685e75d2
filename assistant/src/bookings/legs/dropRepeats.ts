import type { Draft, End } from '../draft';

/**
 * A confirmation repeats itself: a copy for each passenger, a reminder of the time, a summary of a
 * journey above its changes. This leaves each vehicle once, with all that was said of it.
 */
export function dropRepeats(drafts: Draft[]): Draft[] {
  const byDeparture = new Map<string, Draft[]>();
  for (const draft of drafts) {
    const key = [draft.depart.date, draft.depart.minutes].join();
    const same = byDeparture.get(key) ?? [];
    same.push(draft);
    byDeparture.set(key, same);
  }
  const arrivals = new Set(
    [...byDeparture.values()].flatMap((same) =>
      isOneLeg(same) ? same.map(({ arrive }) => arrive.minutes) : [],
    ),
  );

  return [...byDeparture.values()].map((same) => {
    const timed = same.filter(({ arrive }) => arrive.minutes !== undefined);
    const parts = timed.filter(({ arrive }) => !arrivals.has(arrive.minutes));
    const [kept] = [...parts, ...timed];
    const copies = same.filter(({ arrive }) => arrive.minutes === kept?.arrive.minutes);
    const reminders = same.filter(({ arrive }) => arrive.minutes === undefined);
    return [...copies, ...reminders].reduce(merge);
  });
}

function isOneLeg(same: Draft[]): boolean {
  return new Set(same.flatMap(({ arrive }) => arrive.minutes ?? [])).size === 1;
}

function merge(first: Draft, copy: Draft): Draft {
  const fuller = (one: End, other: End): End =>
    (!one.code && other.code && one.zone === other.zone) ||
    (!one.zone && other.zone && copy.arrive.minutes !== undefined)
      ? other
      : one;
  const numbered = first.number || !copy.number ? first : copy;
  return {
    ...first,
    carrier: numbered.carrier ?? copy.carrier,
    number: numbered.number,
    reference: first.reference ?? copy.reference,
    from: fuller(first.from, copy.from),
    to: fuller(first.to, copy.to),
  };
}
