import { type Needs, pack, type Suggestion } from './needs';

const OLDEST_IN_NAPPIES = 2;
const OLDEST_IN_A_PUSHCHAIR = 4;
const OLDEST_YOUNG_CHILD = 9;

export function packForChildren({ trip, countries, home }: Needs): Suggestion[] {
  if (trip.children === 0) return [];
  const { childAges } = trip.preferences;
  const youngest = childAges.length > 0 ? Math.min(...childAges) : OLDEST_YOUNG_CHILD;
  const crossesBorder = countries.some(({ code }) => code !== home?.code);
  return [
    crossesBorder &&
      pack(
        'child-papers',
        "The children's passports",
        'A child without both parents may need a letter of consent',
      ),
    youngest <= OLDEST_IN_NAPPIES && pack('nappies', 'Nappies and wipes'),
    youngest <= OLDEST_IN_A_PUSHCHAIR &&
      pack('pushchair', 'A folding pushchair or carrier', 'The days are long for small legs'),
    youngest <= OLDEST_YOUNG_CHILD && pack('spare-clothes', 'Spare clothes for the day bag'),
    pack('snacks', 'Snacks', 'For queues and late meals'),
    pack('games', 'Games, books or headphones', 'For the journey'),
  ];
}
