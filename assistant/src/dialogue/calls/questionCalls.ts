import { foldText } from '@daymark/core/text';

import type { QuestionIntent } from '../../understanding/intents';
import { cueOf } from '../../understanding/model/cues';
import { type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import type { Scene } from '../scene';
import type { ToolCall } from '../toolCall';
import { datesNamed } from './dates';
import { factCall, routeCall } from './factCalls';
import { planQuestion } from './planQuestions';
import { errandCall, foodCall, hotelCall, sightsCall } from './searchCalls';

const DATE_CHANGES = phrases(
  'change, move, extend, shorten, postpone, add, extra, another, one more',
);

/** The booking reader takes the first vehicle that is named, even a rejected one. */
const NOT_FLYING =
  /(n['’]?t|\b(not|no|never|hate|avoid|instead of|rather than)) (fly(ing)?|planes)\b/gi;

export function questionCall(intent: QuestionIntent, request: Request, scene: Scene): ToolCall {
  if (intent === 'dates' && says(request, DATE_CHANGES))
    return { tool: 'chat', is: 'how-to-change-dates' };
  switch (intent) {
    case 'find-food':
      return foodCall(request, scene);
    case 'find-sights':
      return sightsCall(request, scene);
    case 'find-errand':
      return errandCall(request, scene);
    case 'find-hotels':
      return hotelCall(request, scene);
    case 'route':
      return routeCall(request, scene);
    case 'choose-destination':
      return { tool: 'chooseDestination', mood: request.text };
    case 'booking': {
      const dates = request.mentions.flatMap((each) =>
        each.type === 'day' && !each.isOneOf ? datesNamed(each, scene) : [],
      );
      return {
        tool: 'offerBooking',
        text: withRepairedTransport(request).replace(NOT_FLYING, ''),
        dates,
      };
    }
    case 'weather':
    case 'packing':
    case 'visa':
    case 'safety':
    case 'health':
    case 'plugs':
    case 'money':
    case 'phrases':
    case 'time-zone':
    case 'customs':
    case 'luggage':
    case 'getting-around':
    case 'booking-status':
      return factCall(intent, request, scene);
    case 'greeting':
    case 'thanks':
    case 'goodbye':
    case 'identity':
    case 'abilities':
    case 'how-undo-works':
    case 'out-of-scope':
      return { tool: 'chat', is: intent };
    default:
      return planQuestion(intent, request, scene);
  }
}

/** The booking reader parses the raw text, so a transport word that was misspelt there is appended. */
function withRepairedTransport({ text, gist }: Request): string {
  const word = gist.split(' ').find((each) => cueOf(each) === '#ride');
  return word && !foldText(text).includes(word) ? `${text} (${word})` : text;
}
