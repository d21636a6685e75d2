import { findToday } from '@daymark/core/trips/timeline';

import type { Situation } from '../../situation';
import { bullets, lines } from '../../wording/sentences';
import type { Said } from './answer';
import type { CallOf } from './answerCall';
import { placeOn } from './context/whereabouts';

export function chat(situation: Situation, { is }: CallOf<'chat'>): Said {
  const { name } = placeOn(situation);
  const choices = findToday(situation.trip, situation.now)
    ? ["What's next?", 'Somewhere to eat nearby', "What's on tomorrow?"]
    : ['What should I book ahead?', 'Restaurants near the hotel', 'What should I pack?'];

  switch (is) {
    case 'greeting':
      return {
        text: `Hello! Ask me anything about your time in ${name}, or tell me what to change.`,
        choices,
      };
    case 'thanks':
      return { text: "You're welcome." };
    case 'goodbye':
      return { text: `Bye for now, and enjoy ${name}.` };
    case 'identity':
      return {
        text: "I'm Daymark's Trip Assistant: a program, not a person. I work from your plan and Daymark's model-written guides, and I can't see anything live, such as delays or forecasts.",
      };
    case 'abilities':
      return {
        text: lines(
          'I know your whole plan, and I can:',
          bullets([
            'Add, move, swap or drop things, and add day trips',
            'Reshape a day for rain, children or a late start',
            'Find places to eat, things to do and hotels',
            'Add a flight or train that you tell me about',
            'Answer questions on weather, packing, visas, money and getting around',
          ]),
          'Nothing changes until you tap Apply.',
        ),
        choices,
      };
    case 'how-undo-works':
      return {
        text: 'I show you every change first, and nothing happens until you tap Apply. After that, tap Undo on the same card or say “undo that”.',
      };
    case 'how-to-change-dates':
      return {
        text: "I can't change the dates from here. Open this trip's menu and choose Change dates, and the plan will follow.",
      };
    case 'out-of-scope':
      return {
        text: `That's not something I can help with. I can change your plan, find places and answer questions about your trip to ${name}.`,
        choices,
      };
  }
}
