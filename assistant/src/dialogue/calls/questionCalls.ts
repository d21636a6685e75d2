import type { QuestionIntent } from '../../understanding/intents';
import type { Request } from '../../understanding/request';
import type { Scene } from '../scene';
import type { ToolCall } from '../toolCall';
import { datesNamed } from './dates';
import { factCall, routeCall } from './factCalls';
import { planQuestion } from './planQuestions';
import { errandCall, foodCall, hotelCall, sightsCall } from './searchCalls';

export function questionCall(intent: QuestionIntent, request: Request, scene: Scene): ToolCall {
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
      return { tool: 'offerBooking', text: request.text, dates };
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
