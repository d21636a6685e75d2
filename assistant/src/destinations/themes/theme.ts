import type { Facet } from '@daymark/atlas/search/guideIndex';

/** Something that a trip can be about. Phrase lists are comma-separated, and plurals match too. */
export type Theme = {
  label: string;
  /** Concrete nouns. They ask for the theme in a mood, and are evidence of it in a guide. */
  terms?: string;
  /** Other phrases that ask for it. They are not looked for in guides. */
  cues?: string;
  /** Phrases that ask for it when they are negated, as in "no phone signal". */
  antonyms?: string;
  /** Phrases that rule it out without a negation, such as "altitude sickness". */
  aversions?: string;
  /** Kinds of passage that are evidence of it. */
  facets?: Facet[];
  /** The few guides that have it, the best first. Without them, reputations.yaml lists its guides. */
  guideIds?: string[];
  /** True if its guides are only where the journey to it starts. */
  isExcursion?: boolean;
  /** Its share of a score beside other themes. The default is 1, and what few places have gets more. */
  weight?: number;
  /** The ids of themes that spoil it. */
  conflicts?: string[];
  /** Its months in the northern hemisphere. They are shifted by six in the southern. */
  season?: number[];
  /** The lowest average high at which it can be enjoyed. */
  minHighC?: number;
};
