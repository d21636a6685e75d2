import { getPhoneticKey } from '../text/phonetics';

/** Only the commonest words of the examples are matched by sound, so that names are left alone. */
const PHONETIC_WORD_COUNT = 400;

export const DIMENSIONS = 100;
/** Vectors have length 1, and are stored as bytes after multiplying by this. */
export const VECTOR_SCALE = 254;

export type VocabularyData = {
  /** Commonest first. */
  words: string[];
  vectors: Int8Array;
  /** The words of the examples and the lexicon, commonest first. */
  familiar: string[];
};

/** The words that the Assistant has heard of, and what they mean. */
export class Vocabulary {
  readonly familiar: ReadonlySet<string>;
  private readonly ranks: Map<string, number>;
  private readonly vectors: Int8Array;
  private readonly familiarByInitial = new Map<string, string[]>();
  private readonly vectorCache = new Map<string, Float32Array>();
  private readonly familiarBySound: Map<string, string>;

  constructor({ words, vectors, familiar }: VocabularyData) {
    this.familiar = new Set(familiar);
    this.ranks = new Map(words.map((word, rank) => [word, rank]));
    this.vectors = vectors;
    this.familiarBySound = new Map(
      familiar
        .slice(0, PHONETIC_WORD_COUNT)
        .reverse()
        .map((word) => [getPhoneticKey(word), word]),
    );
    for (const word of familiar) {
      if (!this.familiarByInitial.get(word.charAt(0))?.push(word))
        this.familiarByInitial.set(word.charAt(0), [word]);
    }
  }

  /** 0 for the commonest word in English, and Infinity for an unknown one. */
  rankOf(word: string): number {
    return this.ranks.get(word) ?? Infinity;
  }

  /** The familiar words that start with either of a word's first two letters. */
  familiarLike(word: string): string[] {
    return [...new Set(word.slice(0, 2))].flatMap(
      (letter) => this.familiarByInitial.get(letter) ?? [],
    );
  }

  findHomophone(word: string): string | undefined {
    return this.familiarBySound.get(getPhoneticKey(word));
  }

  /** The mean of the words' vectors. Unknown words count as zero. The caller must not modify the result. */
  vectorOf(words: readonly string[]): Float32Array {
    const key = words.join(' ');
    const vector = this.vectorCache.get(key) ?? this.computeVector(words);
    // Only familiar words are cached, so that user input cannot grow the cache without bound.
    if (key === '' || this.familiar.has(key)) this.vectorCache.set(key, vector);
    return vector;
  }

  private computeVector(words: readonly string[]): Float32Array {
    const vector = new Float32Array(DIMENSIONS);
    for (const word of words) {
      const rank = this.ranks.get(word);
      if (rank === undefined) continue;
      for (let i = 0; i < DIMENSIONS; i++) {
        vector[i] =
          (vector[i] ?? 0) +
          (this.vectors[rank * DIMENSIONS + i] ?? 0) / VECTOR_SCALE / words.length;
      }
    }
    return vector;
  }

  /** The cosine between two words: 1 for the same meaning, and about 0 for unrelated ones. */
  likeness(word: string, other: string): number {
    const vector = this.vectorOf([other]);
    return this.vectorOf([word]).reduce((sum, value, i) => sum + value * (vector[i] ?? 0), 0);
  }
}
