import type { Intent } from '../intents';
import { type Guess, reweigh } from '../model/model';
import { phrases } from '../text/phrases';

/** A rule applies when a clause has one of the phrases of `when` and none of those of `unless`. */
type Rule = { intents: Intent[]; when?: string[]; unless?: string[]; weight: number };

const RULES: Rule[] = [
  { intents: ['none-of', 'fewer-of', 'more-of'], unless: ['@kind'], weight: 0.1 },
  {
    intents: ['length'],
    unless: phrases('@minutes, until, long, length, duration, by, @number'),
    weight: 0.1,
  },
  {
    intents: ['longer', 'shorter', 'length', 'earlier', 'later'],
    when: ['@venue'],
    unless: ['@item'],
    weight: 0.1,
  },
  {
    intents: ['move'],
    when: ['@time'],
    unless: phrases(
      '@item, @venue, @meal, @nth, @kind, @food, @choice, it, that, one, eat, table, restaurant, meal, feed, food, reservation',
    ),
    weight: 0.2,
  },
  {
    intents: ['swap'],
    when: phrases('time, timing, date'),
    unless: phrases('@venue, @kind, @food, a, something, else, instead, another, replace, swap'),
    weight: 0.01,
  },
  {
    intents: ['safety'],
    when: phrases('emergencies, ambulance, scam, scams, cons, pickpocket, pickpockets, 911'),
    weight: 8,
  },
  { intents: ['money'], when: phrases('cash, tipping, gratuity, percent, plastic'), weight: 4 },
  { intents: ['customs'], when: phrases('dress, etiquette, rude, manners'), weight: 4 },
  { intents: ['booking'], when: phrases('@code, @hub, confirmed'), weight: 4 },
  { intents: ['remove'], when: ['@venue'], weight: 0.3 },
  {
    intents: ['plan-around'],
    unless: phrases('@venue, @item, @outing, pick, picks, picker, choose, select, list, tick'),
    weight: 0.15,
  },
  {
    intents: ['find-errand'],
    when: phrases('@food, @diet, @meal'),
    unless: ['@errand'],
    weight: 0.05,
  },
  {
    intents: ['late-start', 'early-start', 'early-finish', 'slower', 'fuller', 'free'],
    when: ['@item'],
    unless: ['@day'],
    weight: 0.3,
  },
  {
    intents: ['route', 'walking', 'find-hotels'],
    when: phrases('@food, @diet, restaurant, restaurants, eat'),
    unless: phrases('hotel, hotels, room, rooms, bed'),
    weight: 0.2,
  },
  {
    intents: ['none-of', 'fewer-of', 'more-of'],
    when: ['@kind'],
    unless: phrases('@item, @venue, @day'),
    weight: 2.5,
  },
  {
    intents: ['day-trip'],
    when: phrases('@outing, @town, excursion, town, village'),
    unless: phrases('@item, @time'),
    weight: 2.5,
  },
  { intents: ['find-errand'], when: phrases('buy, groceries, milk, supplies'), weight: 4 },
  {
    intents: ['find-hotels'],
    when: phrases(
      '@stars, double room, single room, twin room, family room, guest house, guest houses',
    ),
    weight: 100,
  },
  {
    intents: ['shorter'],
    when: phrases('more short, more quick, more brief, more fast'),
    weight: 20,
  },
  { intents: ['out-of-scope'], when: phrases('@item, @venue, @outing, @stay, @nth'), weight: 0.1 },
];

/** In a long message, unfamiliar words can outweigh the entities. This restores the entities' weight. */
export function weighByEntities(guesses: Guess[], symbols: string[]): Guess[] {
  const text = ` ${symbols.join(' ')} `;
  const hasAny = (list: string[]): boolean => list.some((phrase) => text.includes(` ${phrase} `));
  const matching = RULES.filter(
    ({ when, unless = [] }) => (!when || hasAny(when)) && !hasAny(unless),
  );
  return reweigh(guesses, (intent) =>
    matching.reduce(
      (product, rule) => product * (rule.intents.includes(intent) ? rule.weight : 1),
      1,
    ),
  );
}
