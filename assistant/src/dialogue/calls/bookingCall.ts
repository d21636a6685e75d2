import { foldText } from '@daymark/core/text';

import { cueOf } from '../../understanding/model/cues';
import type { Request } from '../../understanding/request';
import type { Scene } from '../scene';
import type { ToolCall } from '../toolCall';
import { datesNamed } from './dates';

/** Chat wording that no confirmation uses, and what the booking reader should see in its place. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/(n['’]?t|\b(not|no|never|hate|avoid|instead of|rather than)) (fly(ing)?|planes)\b/gi, ''],
  [/\b(flight|train|bus|coach|ferry|cruise)['’]s\b/gi, '$1 is'],
  [/\breach(es|ing)?\b/gi, ', arriving at'],
  [/\b(interrail|eurail)\b/gi, 'train'],
  [/\b((in|with) )?(direction|destination|towards)( of| to)?\b(?!:)/gi, 'to'],
  [/\bof the (morning|afternoon|evening)\b/gi, 'in the $1'],
  [/\bfor (your|the|our|my) (records?|information|info|reference)\b/gi, ''],
];

export function buildBookingCall(request: Request, scene: Scene): ToolCall {
  const dates = request.mentions.flatMap((each) =>
    each.type === 'day' && !each.isOneOf ? datesNamed(each, scene) : [],
  );
  const text = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    appendRepairedTransport(request),
  );
  return { tool: 'offerBooking', text, dates };
}

/** The booking reader parses the raw text, so a transport word that was misspelt there is appended. */
function appendRepairedTransport({ text, gist }: Request): string {
  const word = gist.split(' ').find((each) => cueOf(each) === '#ride');
  return word && !foldText(text).split(' ').includes(word) ? `${text} (${word})` : text;
}
