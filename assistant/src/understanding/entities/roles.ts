import { phrases, phraseTable } from '../text/phrases';
import type { Role } from './entity';

const MOST_WORDS = 5;

const CUES = phraseTable<Role>({
  to: 'to, into, onto, for, with, ->, towards',
  from: 'from, off, out of, between, currently on, leaving',
  before:
    'before, pre, between @item and, between @meal and, between the @kind and, ahead of, prior to, in front of, earlier than, precede, precedes, on the way to, on our way to, before we go to, before going to, before we see, before we do, before visiting, before we have',
  after: `after, following, behind, later than, follow, follows, post, once, once we have had, once we have seen, once we have done, done with, done at, we finish, we finish at, finishing, finished with, finished at,
    after we see, after we visit, after visiting, after seeing, after we have had, after we have seen, after we leave, after we have done`,
  near: 'near, near to, near of, nearby, around, round, close to, closest to, nearest, nearest to, close by, closer to, next to, beside, area of, distance of, walk of, walk from, stroll of, stroll from, reach of, throw of, throw from, blocks of, steps from, vicinity of, surroundings of, proximity of, zone of, corner from, @minutes of, distance from, distance to, far from, opposite, along, overlooking, @kind on, @kind at, @kind by, @food by, @food at',
  beside:
    '@day has, @day we see, @day we do, @day we are doing, @day we are seeing, @day we are at, @day we visit, @day we go to, day that has, day which has, date as, day as, day with, morning as, afternoon as, together with, alongside, day we see, day we do, day we visit, day we go to, day of, day we are at',
  instead:
    'instead of, in place of, in lieu of, as opposed to, something other than, anything other than, somewhere other than, than, something less, somewhere less, not, not on, not at, rather than on, rather than at, instead of on, instead of at, than go to, than see, than do, instead of going to, instead of visiting, place of',
  except:
    'except, except for, except on, apart from, other than, but not, but not on, just not, just not on, hands off, not touch, not mess with, not change, not alter, not use, without changing, anywhere but, without touching, without losing, without dropping, anything but, @day but, avoid, keep, keeping, aside from',
  until: 'until, @time up to, @time through, @time -, @time to, between @time and',
  by: 'by',
});

const EXCLUDED_DAY = phrases(
  'is locked, is fixed, is sacred, is off limits, is spoken for, is taken, stays as, must stay, must remain, stay as, untouched, is left, is untouched, is not touched, stays untouched, stays the same, remains as, should stay as, must not change, does not change, alone, as it is, as is, is perfect',
);

/** Words that may stand between a cue and what it governs. */
const PASSED_OVER = new Set(
  phrases('the, a, an, our, my, that, this, some, about, nice, good, like, least'),
);

/** The part that a mention plays, from the symbols before it. */
export function roleAfter(symbols: readonly string[]): Role {
  const lead = symbols.slice(-2 * MOST_WORDS);
  // In "after Tuesday's lunch" the cue governs the lunch too.
  if (lead.at(-1) === 's') lead.splice(-2);
  // "A stroll round a market" is a visit to one, and not a search near one.
  if (/\b(a?round|along) an?$/.test(lead.join(' '))) return 'main';
  if (/(,|and|then) after that$/.test(lead.join(' '))) return 'main';
  while (PASSED_OVER.has(lead.at(-1) ?? '')) lead.pop();
  for (let length = Math.min(MOST_WORDS, lead.length); length > 0; length--) {
    const role = CUES.get(lead.slice(-length).join(' '));
    if (role) return role;
  }
  return 'main';
}

/** The role of the mention that starts `rest`, from the symbols on both sides of it. */
export function getRole(lead: readonly string[], rest: readonly string[]): Role {
  const text = `${rest.join(' ')} `
    .replace(/^@day ((and|or|,) @day )+/, '@day ')
    .replace('@day are', '@day is');
  return EXCLUDED_DAY.some((phrase) => text.startsWith(`@day ${phrase} `))
    ? 'except'
    : roleAfter(lead);
}
