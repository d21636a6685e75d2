/** Model-written: borders that a visitor cannot cross and recross in a day. */
const CLOSED_BORDERS: Record<string, string[]> = {
  AF: ['CN', 'PK', 'TJ', 'TM'],
  AM: ['AZ', 'TR'],
  AZ: ['GE', 'IR', 'RU'],
  BY: ['LT', 'LV', 'PL', 'UA'],
  DZ: ['EH', 'LY', 'MA'],
  ER: ['DJ', 'ET', 'SD'],
  HT: ['DO'],
  IL: ['LB', 'SY'],
  IN: ['CN', 'MM', 'PK'],
  KP: ['CN', 'KR', 'RU'],
  RU: ['EE', 'FI', 'LT', 'LV', 'NO', 'PL', 'UA'],
};

export function isBorderClosed(one: string, other: string): boolean {
  return Boolean(CLOSED_BORDERS[one]?.includes(other) || CLOSED_BORDERS[other]?.includes(one));
}
