import { type Phrasebook, type PhraseId, phraseIdSchema } from '@daymark/core/places/country';

import { readYamlFile } from '../readYamlFile';
import { languageFileSchema } from './countryFiles';

const ENGLISH: Record<PhraseId, string> = {
  hello: 'Hello',
  'good-morning': 'Good morning',
  'good-evening': 'Good evening',
  goodbye: 'Goodbye',
  please: 'Please',
  'thank-you': 'Thank you',
  yes: 'Yes',
  no: 'No',
  'excuse-me': 'Excuse me',
  sorry: 'Sorry',
  'how-are-you': 'How are you?',
  'my-name': 'My name is…',
  'speak-english': 'Do you speak English?',
  'not-understood': "I don't understand",
  toilet: 'Where is the toilet?',
  station: 'Where is the station?',
  'how-much': 'How much is it?',
  'pay-by-card': 'Can I pay by card?',
  table: 'A table for two, please',
  water: 'Water, please',
  coffee: 'A coffee, please',
  beer: 'A beer, please',
  'no-meat': "I don't eat meat or fish",
  allergy: "I'm allergic to…",
  cheers: 'Cheers!',
  delicious: "It's delicious",
  bill: 'The bill, please',
  help: 'Help!',
  doctor: 'I need a doctor',
};

export function readPhrasebook(path: string): Phrasebook {
  const { name, phrases } = readYamlFile(path, languageFileSchema);
  return {
    language: name,
    phrases: phraseIdSchema.options.map((id) => {
      const [local, sounds] = phrases[id];
      return { id, english: ENGLISH[id], local, sounds };
    }),
  };
}
