import type { HotelResult } from '@daymark/core/hotels/hotel';
import type { Place } from '@daymark/core/places/place';

const COMMA = Buffer.from(',');

/** The JSON of `results`, without the array's brackets. */
export function encodeBatch(results: HotelResult[]): Buffer {
  return Buffer.from(JSON.stringify(results)).subarray(1, -1);
}

/** The JSON of `{ place, hotels }`, from the outputs of `encodeBatch`. */
export function encodeSearchReply(place: Place, encodedBatches: Buffer[]): Buffer {
  return Buffer.concat([
    Buffer.from(`{"place":${JSON.stringify(place)},"hotels":[`),
    ...encodedBatches
      .filter((batch) => batch.length > 0)
      .flatMap((batch, index) => (index === 0 ? [batch] : [COMMA, batch])),
    Buffer.from(']}'),
  ]);
}
