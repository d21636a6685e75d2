import {
  countryFactsSchema,
  electricitySchema,
  entryKindSchema,
  type EntryPolicy,
  phraseIdSchema,
  sourceSchema,
} from '@daymark/core/places/country';
import { monthKeySchema } from '@daymark/core/time/dates';
import { countries } from 'countries-list';
import { z } from 'zod';

/** Named sets of passports, such as `eu`. */
export type PassportGroups = Record<string, string[]>;

/** One policy, and the countries in which it holds. */
export type EntryFile = Omit<EntryPolicy, 'country'> & { in: string[] };

const writtenSourceSchema = z.strictObject({ ...sourceSchema.shape, asOf: monthKeySchema });

/** Country codes and group names with spaces between, which become a list of codes. */
function countryListSchema(groups: PassportGroups = {}): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) =>
      list
        .trim()
        .split(/\s+/)
        .flatMap((word) => groups[word] ?? word),
    )
    .superRefine((codes, context) => {
      for (const code of codes.filter((each) => !Object.hasOwn(countries, each))) {
        context.addIssue(`${code} is neither a country code nor a passport group`);
      }
    });
}

function refuseRepeats(codes: string[], context: z.RefinementCtx): void {
  for (const code of codes.filter((each, index) => codes.indexOf(each) !== index)) {
    context.addIssue(`${code} is listed twice`);
  }
}

export const passportGroupsFileSchema = z.record(
  z.string().regex(/^[a-z-]+$/),
  countryListSchema(),
);

export const electricityFileSchema = z
  .array(z.strictObject({ ...electricitySchema.shape, in: countryListSchema() }))
  .superRefine((rows, context) =>
    refuseRepeats(
      rows.flatMap((row) => row.in),
      context,
    ),
  );

export function entryFileSchema(groups: PassportGroups): z.ZodType<EntryFile> {
  const ruleSchema = z.strictObject({
    entry: entryKindSchema.exclude(['unknown']),
    days: z.int().positive().nullable().default(null),
    note: z.string().nullable().default(null),
    passports: countryListSchema(groups),
  });
  return z.strictObject({
    in: countryListSchema(groups),
    source: writtenSourceSchema,
    rules: z.array(ruleSchema).superRefine((rules, context) =>
      refuseRepeats(
        rules.flatMap((rule) => rule.passports),
        context,
      ),
    ),
  });
}

export const languageFileSchema = z.strictObject({
  name: z.string(),
  /** Every phrase, as it is written and as it sounds. */
  phrases: z.record(phraseIdSchema, z.tuple([z.string(), z.string()])),
});

const { money, emergency, health, customs, advisory, transport } = countryFactsSchema.shape;

/** Parts with optional fields are strict, so that a misspelt one is a fault rather than left out. */
export const factsFileSchema = z.strictObject({
  ...countryFactsSchema.shape,
  /** The name of a file in languages/. */
  language: z.string().optional(),
  money: money.strict(),
  emergency: emergency.strict(),
  health: health.strict(),
  customs: customs.strict(),
  advisory: advisory.extend({ source: writtenSourceSchema }).strict(),
  transport: transport.strict(),
});
