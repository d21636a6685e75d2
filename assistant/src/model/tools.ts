import { tool, type ToolSet } from 'ai';
import { z } from 'zod';

import type { Scene } from '../dialogue/scene';
import { type ToolCall, toolCallSchema } from '../dialogue/toolCall';
import { findInventions } from './references';

const PURPOSES: Record<ToolCall['tool'], string> = {
  add: 'Add a sight, a meal or something of their own to the plan',
  swap: 'Replace an item of the plan with something else',
  remove: 'Take an item out of the plan',
  move: 'Move an item to another day, time or position',
  shift: 'Make an item earlier or later on its day',
  resize: 'Change how long an item lasts',
  exchangeItems: 'Have two items of the plan trade places',
  note: 'Write a note on an item',
  reshape: 'Change the pace or character of whole days',
  exchangeDays: 'Have two days trade places',
  runLate: 'Push back the rest of today, during the trip',
  dayTrip: 'Plan a day trip out of town',
  cancelDayTrip: 'Spend the day of a day trip in town instead',
  planAround: 'Plan all the days again around chosen sights, or with none, let them pick',
  keep: "Name what the message's other changes must leave alone",
  findFood: 'Suggest places to eat or drink',
  findSights: 'Suggest things to see or do',
  findErrand: 'Find a pharmacy, cash machine, shop or the like',
  findHotels: "Search for hotels on the trip's dates",
  aboutTrip: 'Answer a question about the whole trip',
  aboutDay: 'Answer a question about one day',
  aboutThing: 'Answer a question about one item, sight or area',
  route: 'Say how far something is, and how to get there',
  fact: 'Answer a practical question about the place or the country',
  chooseDestination: 'Suggest where to go on another trip',
  offerBooking: 'Offer to add a flight, train, bus, ferry or cruise that they have booked',
  chat: 'Reply to small talk, or to a message that no other tool fits',
};

/** The tools of the built-in understanding. None is run here, so a valid call ends the model's turn. */
export function toolsFor(scene: Scene): ToolSet {
  return Object.fromEntries(
    toolCallSchema.options.map(({ shape: { tool: name, ...fields } }) => {
      const inputSchema = z.object<z.ZodRawShape>(fields).superRefine((input, context) => {
        for (const value of findInventions(input, scene))
          context.addIssue(`${value} is not part of this trip`);
      });
      return [name.value, tool({ description: PURPOSES[name.value], inputSchema })];
    }),
  );
}
