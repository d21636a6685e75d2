import type { PlanItem } from '@daymark/core/plan/item';
import type { CalendarDate } from '@daymark/core/time/dates';

import type { Anchor } from '../tools/arguments';
import type { Mention } from '../understanding/entities/entity';
import { sayDay } from '../wording/days';
import { sayList } from '../wording/sentences';
import type { Want } from './memory';
import { anchorOf, dateOf, type Scene } from './scene';

const MOST_CHOICES = 7;
const MOST_NAMED_IN_TEXT = 3;

export type Option = { label: string; anchor?: Anchor };

export type Question = {
  text: string;
  wants: Want;
  options?: Option[];
  /** The mention that the answer takes the place of. */
  about?: Mention;
};

/** Stops a request short of its tool call, with the one question that would let it go on. */
export class Unclear extends Error {
  constructor(readonly question: Question) {
    super(question.text);
  }
}

export function itemOptions(items: PlanItem[], scene: Scene): Option[] {
  return items.slice(0, MOST_CHOICES).map((item) => {
    const hasNamesake = items.some((other) => other !== item && other.title === item.title);
    return {
      label: hasNamesake ? `${item.title} on ${sayDay(dateOf(item, scene))}` : item.title,
      anchor: anchorOf(item),
    };
  });
}

export function dayOptions(dates: CalendarDate[], { calendar }: Scene): Option[] {
  const coming = dates.filter((date) => date >= calendar.today);
  return (coming.length > 0 ? coming : dates)
    .slice(0, MOST_CHOICES)
    .map((date) => ({ label: sayDay(date) }));
}

export function whichOne(options: Option[], about?: Mention): Unclear {
  const names = sayList(
    options.map(({ label }) => label),
    'or',
  );
  const text =
    options.length <= MOST_NAMED_IN_TEXT
      ? `Which do you mean: ${names}?`
      : 'Which one do you mean?';
  return new Unclear({ text, wants: 'thing', options, about });
}

export function whichDay(text: string, scene: Scene, about?: Mention): Unclear {
  return new Unclear({
    text,
    wants: 'day',
    options: dayOptions(scene.calendar.numbered, scene),
    about,
  });
}
