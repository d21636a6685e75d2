import { z } from 'zod';

/** What each advisory score means, from 1 upwards. */
export const ADVISORY_LEVELS = [
  'Take the usual care',
  'Take extra care',
  'Go only if you must',
  'Do not go',
] as const;

/** The lowest score that advises against travel. */
export const MIN_UNSAFE_ADVISORY_SCORE = 3;

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Use a two-letter country code such as PT');

/** Who says so, where, and the month (YYYY-MM) in which it was last known to hold. */
export const sourceSchema = z.object({
  name: z.string(),
  url: z.url({ protocol: /^https$/ }),
  asOf: z.string(),
});

export const entryKindSchema = z.enum([
  'visa-free',
  'eta',
  'on-arrival',
  'e-visa',
  'visa',
  'unknown',
]);

/** What a tourist with one passport needs. */
export const entrySchema = z.object({
  entry: entryKindSchema,
  /** The longest stay, where there is a known limit. */
  days: z.int().nullable(),
  note: z.string().nullable(),
});

export const entryPolicySchema = z.object({
  country: z.string(),
  /** No passport is in two rules. Empty where the policy has not been written. */
  rules: z.array(entrySchema.extend({ passports: z.array(z.string()) })),
  source: sourceSchema.nullable(),
});

export const plugTypeSchema = z.enum([...'ABCDEFGHIJKLMNO']);

export const electricitySchema = z.object({
  plugs: z.array(plugTypeSchema).min(1),
  /** Two figures where it differs by region. */
  volts: z.array(z.int()).min(1),
});

export const phraseIdSchema = z.enum([
  'hello',
  'good-morning',
  'good-evening',
  'goodbye',
  'please',
  'thank-you',
  'yes',
  'no',
  'excuse-me',
  'sorry',
  'how-are-you',
  'my-name',
  'speak-english',
  'not-understood',
  'toilet',
  'station',
  'how-much',
  'pay-by-card',
  'table',
  'water',
  'coffee',
  'beer',
  'no-meat',
  'allergy',
  'cheers',
  'delicious',
  'bill',
  'help',
  'doctor',
]);

export const phrasebookSchema = z.object({
  language: z.string(),
  phrases: z.array(
    z.object({ id: phraseIdSchema, english: z.string(), local: z.string(), sounds: z.string() }),
  ),
});

/** Whole sentences, so that any of them can open a reply or stand alone on a screen. */
const prose = z.string().regex(/^\P{Ll}.*[.!?]$/u, 'Write whole sentences');
const phoneNumber = z.string().regex(/^\d{2,8}$/, 'Use digits in quotes, such as "112"');

export const countryFactsSchema = z.object({
  money: z.object({ cards: prose, cash: prose, taxes: prose.optional() }),
  tipping: z.object({ restaurants: prose, taxis: prose, hotels: prose }),
  emergency: z.object({
    police: phoneNumber,
    ambulance: phoneNumber,
    fire: phoneNumber,
    note: prose.optional(),
  }),
  health: z.object({
    isTapWaterSafe: z.boolean(),
    water: prose,
    vaccines: prose,
    care: prose,
    pharmacies: prose,
    medicines: prose.optional(),
  }),
  /** 1 for Monday to 7 for Sunday. */
  weekend: z.array(z.int().min(1).max(7)).min(1),
  customs: z.object({
    greeting: prose,
    dining: prose,
    dress: prose,
    shopHours: prose,
    alcohol: prose,
    smoking: prose.optional(),
    manners: z.array(prose).min(1),
  }),
  safety: z.object({ overview: prose, night: prose, tips: z.array(prose).min(1) }),
  advisory: z.object({
    score: z.int().min(1).max(ADVISORY_LEVELS.length),
    reason: prose.optional(),
    source: sourceSchema,
  }),
  transport: z.object({
    taxis: prose,
    driving: prose,
    trains: prose.optional(),
    bags: prose.optional(),
  }),
  /** How far English will get a visitor. */
  english: prose,
});

/** Every country has the first few fields. `facts` is null until its file has been written. */
export const countrySchema = z.object({
  code: z.string(),
  name: z.string(),
  currency: z.object({ code: z.string(), name: z.string(), symbol: z.string() }).nullable(),
  languages: z.array(z.string()),
  electricity: electricitySchema.nullable(),
  entryPolicy: entryPolicySchema,
  phrasebook: phrasebookSchema.nullable(),
  facts: countryFactsSchema.nullable(),
});

export type Source = z.infer<typeof sourceSchema>;
export type EntryKind = z.infer<typeof entryKindSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type EntryPolicy = z.infer<typeof entryPolicySchema>;
export type Electricity = z.infer<typeof electricitySchema>;
export type PhraseId = z.infer<typeof phraseIdSchema>;
export type Phrasebook = z.infer<typeof phrasebookSchema>;
export type CountryFacts = z.infer<typeof countryFactsSchema>;
export type Country = z.infer<typeof countrySchema>;

/** A passport that the policy does not name is `unknown`, never visa-free. */
export function entryFor(policy: EntryPolicy, passport: string): Entry {
  if (passport === policy.country) {
    return { entry: 'visa-free', days: null, note: 'Citizens may stay as long as they like.' };
  }
  const rule = policy.rules.find(({ passports }) => passports.includes(passport));
  return { entry: rule?.entry ?? 'unknown', days: rule?.days ?? null, note: rule?.note ?? null };
}
