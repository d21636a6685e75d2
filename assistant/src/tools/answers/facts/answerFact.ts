import type { Situation } from '../../../situation';
import type { Said } from '../answer';
import type { CallOf } from '../answerCall';
import { bookingStatus } from './bookingStatus';
import { customs } from './customs';
import { gettingAround } from './gettingAround';
import { health } from './health';
import { luggage } from './luggage';
import { money } from './money';
import { packing } from './packing';
import { phrases } from './phrases';
import { plugs } from './plugs';
import { type Question, readQuestion } from './question';
import { safety } from './safety';
import { timeZone } from './timeZone';
import { visa } from './visa';
import { weather } from './weather';

const TOPICS: Record<Question['topic'], (question: Question) => Said> = {
  weather,
  packing,
  visa,
  safety,
  health,
  plugs,
  money,
  phrases,
  'time-zone': timeZone,
  customs,
  luggage,
  'getting-around': gettingAround,
  'booking-status': bookingStatus,
};

export function answerFact(situation: Situation, call: CallOf<'fact'>): Said {
  const said = TOPICS[call.topic](readQuestion(situation, call));
  return said.text === '' ? { text: "I don't know that place. Which town do you mean?" } : said;
}
