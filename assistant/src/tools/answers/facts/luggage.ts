import { sayList, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import { webSearchLink } from '../links';
import type { Question } from './question';

const LOST =
  'lost, lose, missing, delayed, damaged, misplaced, locate, track*, never came, never arrived, never turned, didnt, hasnt, cant find, where is, wheres, where are, gone';
const RESTRICTED =
  'liquid*, toiletries, shampoo, perfume, wine, bottle*, batter*, power bank*, powerbank*, knife, scissors, vape*';
const STORED =
  'store, storage, storing, locker*, leave, left luggage, drop, stash, keep, check out, checkout';

export function luggage({ situation: { trip }, mentions, countries, text }: Question): Said {
  if (mentions(STORED) && !mentions(`lost, missing, ${RESTRICTED}`)) {
    return {
      text: sentences(
        'Most hotels will hold bags for nothing before check-in and after check-out',
        ...countries.map(({ facts }) => facts?.transport.bags),
      ),
    };
  }
  if (mentions(LOST)) {
    return {
      text: "I can't trace bags. Report it at the airline's baggage desk before you leave the airport, or on its website, and keep the tag and the reference that they give you. Keep receipts for essentials too, since the airline or your insurer should repay them.",
    };
  }
  const airlines = [
    ...new Set(trip.bookings.flatMap(({ type, carrier }) => (type === 'flight' && carrier) || [])),
  ];
  const links =
    airlines.length > 0
      ? airlines.map((airline) =>
          webSearchLink(`${airline} bag rules`, `${airline} baggage allowance`),
        )
      : [webSearchLink('Look up the rules', text)];
  if (mentions(RESTRICTED)) {
    return {
      text: 'At most airports, liquids in hand luggage must be in containers of 100 ml or less. Spare batteries, power banks and vapes go in the cabin, and blades in the hold. Airports and airlines differ, so check yours.',
      links,
    };
  }
  return {
    text: `I don't have airlines' bag rules, and the size, weight and fees depend on your fare. Your booking confirmation or ${airlines.length > 0 ? sayList(airlines, 'or') : "the airline's website"} will have your exact allowance.`,
    links,
  };
}
