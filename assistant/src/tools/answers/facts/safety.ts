import { ADVISORY_LEVELS, type Country, type CountryFacts } from '@daymark/core/places/country';

import { sayEmergencyNumbers } from '../../../info/sayEmergencyNumbers';
import { sayCountry } from '../../../wording/countries';
import { sayMonthAndYear } from '../../../wording/days';
import { sentences } from '../../../wording/sentences';
import type { Link, Said } from '../answer';
import { mentionsIn } from '../cues';
import { fromFacts, type Question } from './question';
import { emergencyFacet, notesAbout, splitSentences, waterFacet } from './sharedFacets';

const ALL_ADVISORIES: Link = {
  label: 'Current travel advisories',
  url: 'https://travel.gc.ca/travelling/advisories',
};

const LGBT_CUES =
  'gay, lesbian*, lgbt*, queer, trans, transgender, bisexual, homosexual*, same sex, two men, two women';
const HAZARDS = 'swim*, shark*, snake*, earthquake*, volcan*, flood*, hurricane*, wildfire*, hik*';

export function safety(question: Question): Said {
  const { mentions } = question;
  if (
    mentions(
      'was stolen, been stolen, got stolen, been robbed, got robbed, was robbed, stole, lost my, lost our',
    )
  )
    return afterLoss(question);
  const shared = emergencyFacet(question) ?? waterFacet(question);
  if (shared) return shared;
  if (
    mentions(
      'advisor*, alert*, warning*, terror*, war, unrest, government, foreign office, state department',
    )
  ) {
    return fromFacts(
      question,
      'travel advisories',
      ({ advisory }, country) => [
        sayAdvisory(advisory, country),
        advisory.reason,
        "I can't see new alerts, so check the current advice",
      ],
      advisoryLinks(question),
    );
  }
  if (mentions(LGBT_CUES)) return answerLgbtQuestion(question);
  if (mentions('racis*, black, jewish, muslim')) {
    return {
      text: "My notes don't cover that, and laws and attitudes vary, so read the official advice.",
      links: advisoryLinks(question),
    };
  }
  if (mentions('night*, dark, late, evening*, alone, solo, area*, neighbo*, district*'))
    return fromFacts(question, 'safety at night', (facts) => [
      facts.safety.night,
      facts.safety.overview,
    ]);

  const wantsTips = mentions(
    'watch out, look out, careful, avoid, beware, aware, scam*, tips, nick*, pinch*, steal*, stolen, rob*, snatch*, mugg*',
  );
  return fromFacts(
    question,
    'safety',
    ({ safety: { overview, night, tips }, advisory }, country) => {
      const pointed = notesAbout(question, [overview, ...tips, night]);
      if (pointed.length > 0 && !wantsTips) return pointed;
      if (mentions(HAZARDS)) return ['I have no notes on that, so follow local signs and warnings'];
      return wantsTips
        ? [overview, ...tips.slice(0, 2)]
        : [overview, sayAdvisory(advisory, country), advisory.reason];
    },
    advisoryLinks(question),
  );
}

function answerLgbtQuestion(question: Question): Said {
  return fromFacts(
    question,
    'LGBT travel',
    ({ safety: { overview, tips }, customs }) => {
      const notes = splitSentences([overview, ...tips, ...customs.manners]).filter((note) =>
        mentionsIn(note)(LGBT_CUES),
      );
      return notes.length > 0
        ? [...notes, 'Laws change, so read the official advice before you go']
        : [
            'My notes have no warning about that, but laws and attitudes vary, so read the official advice',
          ];
    },
    advisoryLinks(question),
  );
}

export function afterLoss({ mentions, countries }: Question): Said {
  const emergency = countries.length === 1 ? countries[0]?.facts?.emergency : undefined;
  return {
    text: sentences(
      mentions('passport*')
        ? 'Contact your embassy or consulate, which can issue an emergency travel document'
        : 'Block any missing cards or phone first',
      'Report it at a police station and keep the report, since your insurer will ask for it',
      emergency && sayEmergencyNumbers(emergency, 'police'),
    ),
  };
}

function sayAdvisory({ score, source }: CountryFacts['advisory'], country: Country): string {
  const meaning = ADVISORY_LEVELS[score - 1]?.toLowerCase();
  return `In ${sayMonthAndYear(source.asOf)} the ${source.name} put ${sayCountry(country)} at level ${score} of ${ADVISORY_LEVELS.length} (${meaning})`;
}

function advisoryLinks({ countries }: Question): Link[] {
  const links = countries.map(({ name, facts }) =>
    facts ? { label: `Current advice: ${name}`, url: facts.advisory.source.url } : ALL_ADVISORIES,
  );
  return [...new Set(links)];
}
