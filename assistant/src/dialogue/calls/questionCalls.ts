import type { QuestionIntent } from '../../understanding/intents';
import { type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import type { Scene } from '../scene';
import type { ToolCall } from '../toolCall';
import { buildBookingCall } from './bookingCall';
import { factCall, routeCall } from './factCalls';
import { planQuestion } from './planQuestions';
import { errandCall, foodCall, hotelCall, sightsCall } from './searchCalls';

const DATE_CHANGES = phrases(
  'change, move, extend, shorten, postpone, add, extra, another, one more',
);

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
    case 'booking':
      return buildBookingCall(request, scene);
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
