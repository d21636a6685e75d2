import type { SightCategory, Tag } from '@daymark/core/places/venue';

import type { Guide } from '../guides/guide';
import { getStems } from './stems';

type SummaryField = 'place' | 'aliases' | 'region' | 'tagline' | 'bestMonths' | 'climate';

/** What is needed to compare one guide with the others, without loading it. */
export type GuideProfile = Pick<Guide, SummaryField> & {
  /** From 1 (very cheap) to 5 (very expensive). */
  costLevel: number;
  /** From 1 for the first guide in popularity.yaml to 0 for one that it does not list. */
  popularity: number;
  /** By theme id: from 1 for the first guide in the theme's list to nearly 0 for the last. */
  reputations: Map<string, number>;
  totalPassageWeight: number;
};

/** One statement in a guide, such as a highlight, a sight or a dish. */
export type Passage = {
  profile: GuideProfile;
  kind: 'highlight' | 'overview' | 'sight' | 'day-trip' | 'dish';
  /** A short form that can be quoted by itself. */
  quote: string;
  /** The stems of its whole text, with a space before and after each. */
  stems: string;
  /** How central it is to the place, from 3 for a highlight down to nearly 0. */
  weight: number;
  closedMonths: number[];
};

/** Something that a place brings to mind, from atlas/data/associations. */
export type Association = {
  profile: GuideProfile;
  /** A noun phrase, such as "yellow trams". */
  text: string;
  /** The number of distinct content roots in `text`. */
  rootCount: number;
};

/** An inverted index over the text of every guide. */
export type GuideIndex = {
  /** The most popular first. */
  profiles: GuideProfile[];
  passages: Passage[];
  /** Indexes into `passages`, by stem or facet. */
  postings: Map<string, number[]>;
  associationsByRoot: Map<string, Association[]>;
};

export type Facet = `category:${SightCategory}` | `tag:${Tag}` | 'children:great' | 'dish';

export function findPassagesByFacet(index: GuideIndex, facet: Facet): Passage[] {
  return readPostings(index, facet);
}

/** The passages that contain the words of `phrase` consecutively, in the singular or the plural. */
export function findPassagesByPhrase(index: GuideIndex, phrase: string): Passage[] {
  const stems = getStems(phrase);
  const paddedStems = padStems(stems);
  return readPostings(index, stems[0] ?? '').filter((passage) =>
    passage.stems.includes(paddedStems),
  );
}

/** 1 for the first of `rankedIds`, falling linearly, and 0 if `id` is absent. */
export function getRankScore(rankedIds: string[], id: string): number {
  return rankedIds.includes(id) ? 1 - rankedIds.indexOf(id) / rankedIds.length : 0;
}

export function padStems(stems: string[]): string {
  return ` ${stems.join(' ')} `;
}

function readPostings({ postings, passages }: GuideIndex, key: string): Passage[] {
  return (postings.get(key) ?? [])
    .map((passageIndex) => passages[passageIndex])
    .filter((passage) => passage !== undefined);
}
