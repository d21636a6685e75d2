import type { Random } from '@daymark/planner/solver/random';

import type { Corpus } from './examples';

/** Expands `(choices|of|words)` and `{slots}`. It draws without replacement, so no alternative is missed. */
export class TemplateFiller {
  private readonly remaining = new Map<string, string[]>();

  constructor(
    private readonly slots: Corpus['slots'],
    private readonly random: Random,
  ) {}

  fill(template: string): string {
    return template
      .replace(/\(([^()]*\|[^()]*)\)/g, (key, choices: string) =>
        this.draw(key, choices.split('|')),
      )
      .replace(/\{([\w-]+)\}/g, (key, name: string) => {
        const values = this.slots.get(name);
        if (!values)
          throw new Error(
            `"${template}" uses the slot ${key}, which examples/slots does not define`,
          );
        return this.fill(this.draw(key, values));
      });
  }

  private draw(key: string, alternatives: string[]): string {
    if (!this.remaining.get(key)?.length)
      this.remaining.set(key, shuffle(alternatives, this.random));
    return this.remaining.get(key)?.pop() ?? '';
  }
}

export function shuffle<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, key: random.next() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}
