import type { Term } from '../entities/findTerms';
import { roleAfter } from '../entities/roles';
import type { Intent } from '../intents';
import { type Input, toInputs } from '../model/features';
import { classify, type Guess, type Model } from '../model/model';
import { phrases } from '../text/phrases';
import { findDistractors } from './distractors';
import { weighByEntities } from './evidence';
import { phraseIn } from './phrase';
import { type Range, splitSegments } from './segments';
import { splitRequests } from './splitRequests';
import { weighByStance } from './stance';

const ADDABLE = phrases(
  '@item, @venue, @outing, @town, @kind, @food, @meal, @choice, @nth, @sights, one, that, there, something, anything',
);

const ENDS_WITH_NEW_NOUN =
  /\b(for|with|in|into) an? (?!change|replacement|substitute|alternative|swap|bit)\p{L}+$/u;

/** A message's terms, any stretch of which can be classified. */
export class Message {
  readonly whole: Range;
  readonly segments: Range[];
  private readonly inputs: Input[];
  private readonly guessed = new Map<string, Guess[]>();

  constructor(
    readonly text: string,
    readonly terms: Term[],
    private readonly model: Model,
  ) {
    this.whole = [0, terms.length];
    this.segments = splitSegments(this.symbols(this.whole));
    this.inputs = toInputs(terms, model.vocabulary);
  }

  findRequestRanges(threshold: number): Range[] {
    return splitRequests(this.model, this.inputs, this.whole, threshold);
  }

  /** The indexes, in the whole message, of the days and times in `range` that `intent` does not apply to. */
  findDistractors(range: Range, intent: Intent): number[] {
    return findDistractors(this.model.distractorTagger, this.inputs.slice(...range), intent).map(
      (index) => range[0] + index,
    );
  }

  guesses(range: Range): Guess[] {
    const guesses =
      this.guessed.get(range.join()) ??
      weighByStance(
        weighByEntities(
          classify(this.model.classifier, this.inputs.slice(...range)),
          this.symbols(range),
        ),
        this.segmentsIn(range).map((segment) => this.symbols(segment)),
      );
    this.guessed.set(range.join(), guesses);
    return guesses;
  }

  /** The chance that a stretch has any of some intents. */
  chance(range: Range, intents: readonly Intent[]): number {
    return this.guesses(range).reduce(
      (sum, guess) => sum + (intents.includes(guess.intent) ? guess.chance : 0),
      0,
    );
  }

  symbols(range: Range): string[] {
    return this.terms.slice(...range).map(({ symbol }) => symbol);
  }

  /** Whether a stretch mentions one of these in its own right, and not just to say where or when. */
  isAbout([from, to]: Range, wanted: readonly string[]): boolean {
    return this.symbols([from, to]).some(
      (symbol, i) =>
        wanted.includes(symbol) &&
        !['before', 'after', 'near', 'beside', 'until'].includes(
          roleAfter(this.symbols([from, from + i])),
        ),
    );
  }

  phrase([from, to]: Range): Range | undefined {
    const intent = this.guesses([from, to])[0]?.intent;
    const isRequired =
      intent === 'swap'
        ? ENDS_WITH_NEW_NOUN.test(this.symbols([from, to]).join(' '))
        : intent === 'add' && !this.isAbout([from, to], ADDABLE);
    const found = phraseIn(this.inputs.slice(from, to), this.model, isRequired);
    return found && [from + found[0], from + found[1]];
  }

  typed([from, to]: Range): string {
    return this.text.slice(this.terms[from]?.start, this.terms[to - 1]?.end);
  }

  segmentsIn([from, to]: Range): Range[] {
    return this.segments
      .map((segment): Range => [Math.max(segment[0], from), Math.min(segment[1], to)])
      .filter(([start, end]) => start < end);
  }
}
