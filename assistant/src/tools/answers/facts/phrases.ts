import type { Country, Phrasebook, PhraseId } from '@daymark/core/places/country';
import { foldText } from '@daymark/core/text';

import { sayCountry } from '../../../wording/countries';
import { bullets, lines, sayList, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import { webSearchLink } from '../links';
import { phrasesFor, wordsToTranslate } from './phraseWords';
import type { Question } from './question';

const BASICS: PhraseId[] = ['hello', 'please', 'thank-you', 'excuse-me', 'speak-english', 'bill'];
const MOST_LANGUAGES_NAMED = 3;

type Tongue = { language: string; phrasebook: Phrasebook | null };

export function phrases(question: Question): Said {
  const { mentions, countries, text } = question;
  if (mentions('mean, means, meaning') && !mentions('say')) return explain(question);
  const wanted = wordsToTranslate(text, namesIn(question));
  if (
    wanted === undefined &&
    mentions('speak*, spoken, language*, english') &&
    !mentions('phrase*, words')
  ) {
    return { text: lines(...countries.map((country) => sayLanguages(question, country))) };
  }
  const foreign = tonguesOf(question).filter(({ language }) => language !== 'English');
  if (foreign.length === 0)
    return { text: "English is spoken there, so you won't need a phrasebook." };
  const answers = foreign.map((tongue) => translate(tongue, wanted));
  const links = answers.flatMap((answer) => answer.links ?? []);
  return {
    text: lines(...answers.map((answer) => answer.text)),
    links: links.length > 0 ? links : undefined,
  };
}

function explain(question: Question): Said {
  const asked = foldText(question.text).replace(
    /^(what does|what do|whats the meaning of|what is the meaning of) | means?\b.*/g,
    '',
  );
  const phrase = tonguesOf(question)
    .flatMap(({ phrasebook }) => phrasebook?.phrases ?? [])
    .find(({ local, sounds }) =>
      [...local.replace(/\(.*?\)/g, '').split('/'), sounds].map(foldText).includes(asked),
    );
  return phrase
    ? { text: `“${phrase.local}” means “${phrase.english}”.` }
    : {
        text: "That isn't in my short phrasebook, so try a translator.",
        links: [webSearchLink('Translate it', question.text)],
      };
}

function translate({ language, phrasebook }: Tongue, wanted: string | undefined): Said {
  const ids = wanted === undefined ? BASICS : phrasesFor(wanted);
  const found = ids.flatMap((id) => phrasebook?.phrases.find((phrase) => phrase.id === id) ?? []);
  if (found.length === 0) {
    return {
      text: `${phrasebook ? `That isn't in my short ${language} phrasebook` : `I have no ${language} phrasebook`}, so try a translator.`,
      links: [
        webSearchLink(
          'Translate it',
          wanted ? `translate ${wanted} into ${language}` : `basic ${language} phrases`,
        ),
      ],
    };
  }
  if (wanted !== undefined) {
    return {
      text: lines(
        ...found.map(
          ({ english, local, sounds }) =>
            `“${english}” in ${language} is “${local}”, said “${sounds}”.`,
        ),
      ),
    };
  }
  return {
    text: lines(
      `A little ${language} goes a long way:`,
      bullets(found.map(({ english, local, sounds }) => `${english} – ${local} (${sounds})`)),
      'I know a few more for eating out, paying and getting help.',
    ),
  };
}

/** The language named, or else each country's own. A phrasebook serves every country that speaks it. */
function tonguesOf({ situation: { atlas }, mentions, countries }: Question): Tongue[] {
  const all = atlas.listCountries();
  const named = all
    .flatMap(({ languages }) => languages)
    .find((name) => name !== 'English' && mentions(foldText(name)));
  const own = countries.flatMap(
    ({ phrasebook, languages }) => phrasebook?.language ?? languages[0] ?? [],
  );
  return [...new Set(named ? [named] : own)].map((language) => ({
    language,
    phrasebook:
      [...countries, ...all].find(({ phrasebook }) => phrasebook?.language === language)
        ?.phrasebook ?? null,
  }));
}

function namesIn(question: Question): string[] {
  const places = [...question.places, ...question.countries].map(({ name }) => name);
  return [...places, ...tonguesOf(question).map(({ language }) => language)];
}

function sayLanguages({ mentions }: Question, country: Country): string {
  const { phrasebook, facts } = country;
  const languages = phrasebook
    ? [phrasebook.language]
    : country.languages.slice(0, MOST_LANGUAGES_NAMED);
  const spoken =
    languages.length > 0 && `People in ${sayCountry(country)} speak ${sayList(languages)}`;
  if (languages[0] === 'English') return facts?.english ?? sentences(spoken);
  const english = facts?.english ?? "I don't know how far English will get you";
  return mentions('english')
    ? sentences(english, !facts && spoken)
    : sentences(spoken, facts?.english);
}
