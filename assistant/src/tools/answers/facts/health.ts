import { sayEmergencyNumbers } from '../../../info/sayEmergencyNumbers';
import type { Link, Said } from '../answer';
import { fromFacts, type Question } from './question';
import { emergencyFacet, waterFacet } from './sharedFacets';

const HEALTH_ADVICE: Link = {
  label: 'Health advice by country (CDC)',
  url: 'https://wwwnc.cdc.gov/travel/destinations/list',
};
const ASK_A_CLINIC = 'A doctor or travel clinic can advise on your own case';

export function health(question: Question): Said {
  const { mentions } = question;
  const shared = emergencyFacet(question) ?? waterFacet(question);
  if (shared) return shared;
  if (mentions('vacc*, vax*, shot, shots, jab, jabs, immuni*, inocul*, injection*, booster*')) {
    return fromFacts(question, 'vaccinations', (facts) => [facts.health.vaccines, ASK_A_CLINIC], [
      HEALTH_ADVICE,
    ]);
  }
  if (mentions('allerg*, epipen*')) {
    return fromFacts(question, 'allergies', (_, { phrasebook }) => {
      const phrase = phrasebook?.phrases.find(({ id }) => id === 'allergy');
      return [
        "I can't vouch for any kitchen, so tell the staff every time, ideally in writing, and carry your medicine",
        phrase && `“${phrase.english}” is “${phrase.local}”, said “${phrase.sounds}”`,
      ];
    });
  }
  if (mentions('malaria, dengue, zika, mosquito*, covid, outbreak*, altitude, pregnan*, rabies')) {
    return { text: `I have no current advice on that. ${ASK_A_CLINIC}.`, links: [HEALTH_ADVICE] };
  }
  if (mentions('pharmac*, chemist*, drugstore*, painkiller*, paracetamol, ibuprofen, buy')) {
    return fromFacts(question, 'pharmacies', (facts) => [facts.health.pharmacies]);
  }
  if (
    mentions(
      'medicine*, medication*, meds, prescription*, pills, tablets, insulin, adderall, inhaler*',
    )
  ) {
    return fromFacts(question, 'bringing medicines', (facts) => [
      facts.health.medicines,
      'Carry medicines in their own boxes in your hand luggage, with the prescription',
      !facts.health.medicines &&
        'For controlled drugs such as strong painkillers or stimulants, ask the embassy first',
    ]);
  }
  if (
    mentions(
      'doctor*, hospital*, clinic*, dentist*, ill, sick, unwell, hurt, injur*, fever, pain*, bleeding, breath*',
    )
  ) {
    return fromFacts(question, 'medical care', (facts) => [
      sayEmergencyNumbers(facts.emergency),
      facts.emergency.note,
      facts.health.care,
    ]);
  }
  if (mentions('insur*, ehic, ghic, healthcare, health care'))
    return fromFacts(question, 'medical care', (facts) => [facts.health.care]);
  return fromFacts(
    question,
    'health',
    (facts) => [facts.health.vaccines, facts.health.water, facts.health.care],
    [HEALTH_ADVICE],
  );
}
