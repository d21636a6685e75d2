import { type Point, pointSchema } from '@daymark/core/geo/point';
import parseWikitext from 'wtf_wikipedia';
import { z } from 'zod';

import type { DumpPage } from './readDumpPages';

const LISTING_TYPES = ['see', 'do', 'eat'] as const;
const MAX_NAME_LENGTH = 80;
const LISTING_PATTERN = /\{\{\s*(see|do|eat|listing)\s*\|/i;

const textField = z.string().trim().catch('');
const templateSchema = z.object({
  template: textField,
  type: textField,
  name: textField,
  alt: textField,
  lat: textField,
  long: textField,
  hours: textField,
  price: textField,
  content: textField,
  wikidata: textField,
  image: textField,
});

export type Listing = Point & {
  type: (typeof LISTING_TYPES)[number];
  name: string;
  alias: string;
  hours: string;
  price: string;
  description: string;
  /** A proxy for fame, from the length of the description and the links to Wikidata and an image. */
  prominence: number;
  pageTitle: string;
};

export function hasListings({ wikitext }: DumpPage): boolean {
  return LISTING_PATTERN.test(wikitext);
}

/** Returns the see, do and eat listings that have a name and coordinates. Invalid coordinates go to `onWarning`. */
export function parseListings(
  { title, wikitext }: DumpPage,
  onWarning: (message: string) => void,
): Listing[] {
  return parseWikitext(wikitext)
    .templates()
    .flatMap((template): Listing | [] => {
      const fields = templateSchema.parse(template.json());
      const typeName = fields.template === 'listing' ? fields.type.toLowerCase() : fields.template;
      const type = LISTING_TYPES.find((name) => name === typeName);
      if (!type || !fields.name || !fields.lat || !fields.long || fields.lat === 'NA') return [];

      const point = pointSchema.safeParse({
        lat: Number(fields.lat),
        lng: Number(fields.long),
      }).data;
      if (!point) {
        onWarning(
          `${title}: skipped "${fields.name}", whose coordinates "${fields.lat}, ${fields.long}" are invalid`,
        );
        return [];
      }
      return {
        ...point,
        type,
        name: fields.name.slice(0, MAX_NAME_LENGTH),
        alias: fields.alt,
        hours: fields.hours,
        price: fields.price,
        description: parseWikitext(fields.content).sentence()?.text() ?? '',
        prominence:
          Math.min(fields.content.length, 600) +
          (fields.wikidata ? 300 : 0) +
          (fields.image ? 200 : 0),
        pageTitle: title,
      };
    });
}
