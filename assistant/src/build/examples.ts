import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { type Intent, INTENTS, intentSchema } from '../understanding/intents';

const EXAMPLES_DIR = fileURLToPath(new URL('../../examples', import.meta.url));

/** A sentence with `{slots}`, `(choices|of|words)` and a `[phrase]` to be picked out. */
export type Example = { intent: Intent; template: string };

export type Corpus = {
  examples: Example[];
  /** Whole messages as people write them. They have no slots or choices. */
  messages: Example[];
  /** Templates of messages with several requests, separated by `//`. */
  compounds: string[];
  slots: Map<string, string[]>;
};

export function readCorpus(): Corpus {
  const examples = readExamples(EXAMPLES_DIR);
  const untaught = INTENTS.find((intent) => !examples.some((example) => example.intent === intent));
  if (untaught) throw new Error(`The intent "${untaught}" has no examples`);
  return {
    examples,
    messages: readExamples(join(EXAMPLES_DIR, 'messages')),
    compounds: [...readSections(join(EXAMPLES_DIR, 'compounds')).values()].flat(),
    slots: readSections(join(EXAMPLES_DIR, 'slots')),
  };
}

/** The examples of Help me choose. */
export type MoodCorpus = {
  scopeTemplates: string[];
  sentences: string[];
  slots: Map<string, string[]>;
  clausesByWishLabel: Map<string, string[]>;
  /** Each line has several words, separated by spaces. */
  wordLinesByWishLabel: Map<string, string[]>;
};

export function readMoodCorpus(): MoodCorpus {
  return {
    scopeTemplates: [...readSections(join(EXAMPLES_DIR, 'moods/scopes')).values()].flat(),
    sentences: [...readSections(join(EXAMPLES_DIR, 'moods/sentences')).values()].flat(),
    slots: readSections(join(EXAMPLES_DIR, 'moods/slots')),
    clausesByWishLabel: readSections(join(EXAMPLES_DIR, 'moods/wishes')),
    wordLinesByWishLabel: readSections(join(EXAMPLES_DIR, 'moods/words')),
  };
}

function readExamples(directory: string): Example[] {
  return [...readSections(directory)].flatMap(([heading, templates]) => {
    const { data: intent } = intentSchema.safeParse(heading);
    if (!intent) throw new Error(`The heading "${heading}" in ${directory} is not an intent`);
    return templates.map((template) => ({ intent, template }));
  });
}

/** The lines under each `## heading` of a folder's files. A line that starts with "# " is a comment. */
function readSections(dir: string): Map<string, string[]> {
  const sections = new Map<string, string[]>();
  for (const file of readdirSync(dir)
    .filter((name) => name.endsWith('.txt'))
    .sort()) {
    for (const section of readFileSync(join(dir, file), 'utf8').split(/^## /m).slice(1)) {
      const [heading = '', ...lines] = section.split('\n').map((line) => line.trim());
      sections.set(heading, [
        ...(sections.get(heading) ?? []),
        ...lines.filter((line) => line && !line.startsWith('# ')),
      ]);
    }
  }
  return sections;
}
