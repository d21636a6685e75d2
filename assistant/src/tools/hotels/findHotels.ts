import type { Reply } from '@daymark/core/chat/message';

import type { Situation } from '../../situation';
import type { HotelCall } from './hotelCall';

export async function findHotels(
  situation: Situation,
  call: HotelCall,
  searchHotels?: (situation: Situation, call: HotelCall) => Promise<Reply>,
): Promise<Reply> {
  return (
    searchHotels?.(situation, call) ?? {
      topic: 'find-hotels',
      text: 'Hotel search is unavailable at the moment.',
    }
  );
}
