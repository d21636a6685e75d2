import type { BedOption } from '@daymark/core/hotels/rooms';

import type { SandboxHotel } from './catalogue';
import type { Scene } from './pictures/drawPicture';

export type RoomType = {
  id: string;
  name: string;
  description: string;
  scene: Scene;
  priceFactor: number;
  roomCount: number;
  minStars: number;
  bedOptions: BedOption[];
};

/** In ascending order of price. */
const ROOM_TYPES: RoomType[] = [
  {
    id: 'classic',
    name: 'Classic room',
    description: '20 m² · Walk-in shower',
    scene: 'double',
    priceFactor: 1,
    roomCount: 12,
    minStars: 0,
    bedOptions: [
      { id: 'double', label: '1 double bed', sleeps: 2 },
      { id: 'twin', label: '2 single beds', sleeps: 2 },
    ],
  },
  {
    id: 'superior',
    name: 'Superior room',
    description: '28 m² · City view, bath',
    scene: 'double',
    priceFactor: 1.3,
    roomCount: 6,
    minStars: 3,
    bedOptions: [
      { id: 'king', label: '1 king bed', sleeps: 2 },
      { id: 'king-sofa', label: '1 king and 1 sofa bed', sleeps: 3 },
      { id: 'triple', label: '3 single beds', sleeps: 3 },
    ],
  },
  {
    id: 'family',
    name: 'Family room',
    description: '36 m² · Bath and shower',
    scene: 'twin',
    priceFactor: 1.6,
    roomCount: 3,
    minStars: 0,
    bedOptions: [
      { id: 'double-twin', label: '1 double and 2 single beds', sleeps: 4 },
      { id: 'two-doubles', label: '2 double beds', sleeps: 4 },
    ],
  },
  {
    id: 'suite',
    name: 'Two-bedroom suite',
    description: '62 m² · Two bathrooms',
    scene: 'lounge',
    priceFactor: 2.4,
    roomCount: 2,
    minStars: 3,
    bedOptions: [
      { id: 'two-kings', label: '2 king beds', sleeps: 4 },
      { id: 'king-bunks', label: '1 king and 2 bunk beds', sleeps: 6 },
    ],
  },
];

export function listRoomTypes({ content }: SandboxHotel): RoomType[] {
  return ROOM_TYPES.filter(({ minStars }) => content.stars >= minStars);
}
