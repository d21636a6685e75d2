import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bus from 'lucide-react-native/icons/bus';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';

import type { BookingType } from '@/lib/bookingForm';

export const BOOKING_ICONS: Record<BookingType, LucideIcon> = {
  flight: Plane,
  train: TrainFront,
  bus: Bus,
  ferry: Ship,
  cruise: Anchor,
  stay: BedDouble,
};
