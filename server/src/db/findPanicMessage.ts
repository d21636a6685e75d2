/** Each message of PostgreSQL's wire protocol is a type byte, a length that counts itself, and a body. */
const TYPE_BYTE_COUNT = 1;
const LENGTH_BYTE_COUNT = 4;
const ERROR_RESPONSE_TYPE = 'E'.charCodeAt(0);

/** The text of the error in `response` whose severity is PANIC, if there is one. */
export function findPanicMessage(response: Buffer): string | undefined {
  let start = 0;
  while (start < response.length) {
    const end = start + TYPE_BYTE_COUNT + response.readUInt32BE(start + TYPE_BYTE_COUNT);
    if (response[start] === ERROR_RESPONSE_TYPE) {
      const body = response.toString('utf8', start + TYPE_BYTE_COUNT + LENGTH_BYTE_COUNT, end);
      // Each field starts with its code: V is the severity, and M is the message.
      const fields = new Map(body.split('\0').map((field) => [field[0], field.slice(1)]));
      if (fields.get('V') === 'PANIC') return fields.get('M');
    }
    start = end;
  }
  return undefined;
}
