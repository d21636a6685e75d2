import type { TransportType } from '@daymark/core/bookings/transport';
import type { TravelMode } from '@daymark/core/geo/travel';
import type { SightCategory, Venue } from '@daymark/core/places/venue';
import type { ItemKind, ItemRole, PlanItem } from '@daymark/core/plan/item';
import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Bus from 'lucide-react-native/icons/bus';
import CableCar from 'lucide-react-native/icons/cable-car';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Castle from 'lucide-react-native/icons/castle';
import Church from 'lucide-react-native/icons/church';
import Coffee from 'lucide-react-native/icons/coffee';
import Crown from 'lucide-react-native/icons/crown';
import Drama from 'lucide-react-native/icons/drama';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Palette from 'lucide-react-native/icons/palette';
import Parasol from 'lucide-react-native/icons/parasol';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Route from 'lucide-react-native/icons/route';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';

import { BOOKING_ICONS } from '@/components/bookings/bookingIcons';
import type { Emblem } from '@/components/views/IconBadge';

const SIGHT_EMBLEMS: Record<SightCategory, Emblem> = {
  landmark: { icon: Camera, tone: 'accent' },
  museum: { icon: Landmark, tone: 'accent' },
  gallery: { icon: Palette, tone: 'accent' },
  palace: { icon: Crown, tone: 'accent' },
  castle: { icon: Castle, tone: 'accent' },
  ruins: { icon: Amphora, tone: 'accent' },
  church: { icon: Church, tone: 'accent' },
  temple: { icon: Flame, tone: 'accent' },
  mosque: { icon: MoonStar, tone: 'accent' },
  synagogue: { icon: Landmark, tone: 'accent' },
  viewpoint: { icon: Binoculars, tone: 'accent' },
  quarter: { icon: Signpost, tone: 'accent' },
  square: { icon: MapPin, tone: 'accent' },
  park: { icon: Trees, tone: 'rest' },
  garden: { icon: Flower2, tone: 'rest' },
  nature: { icon: Mountain, tone: 'rest' },
  hike: { icon: Footprints, tone: 'rest' },
  beach: { icon: Parasol, tone: 'rest' },
  spa: { icon: Bath, tone: 'rest' },
  market: { icon: Store, tone: 'meal' },
  shop: { icon: ShoppingBag, tone: 'meal' },
  zoo: { icon: PawPrint, tone: 'travel' },
  aquarium: { icon: Fish, tone: 'travel' },
  'theme-park': { icon: FerrisWheel, tone: 'travel' },
  boat: { icon: Sailboat, tone: 'travel' },
  ride: { icon: TramFront, tone: 'travel' },
  stadium: { icon: Trophy, tone: 'travel' },
  show: { icon: Drama, tone: 'travel' },
  nightlife: { icon: Martini, tone: 'travel' },
  activity: { icon: Sparkles, tone: 'travel' },
};

const KIND_EMBLEMS: Record<ItemKind, Emblem> = {
  sight: { icon: MapPin, tone: 'accent' },
  meal: { icon: Utensils, tone: 'meal' },
  rest: { icon: Coffee, tone: 'rest' },
  transit: { icon: Route, tone: 'travel' },
  booking: { icon: Ticket, tone: 'travel' },
};

const ROLE_ICONS: Partial<Record<ItemRole, LucideIcon>> = {
  'check-in': BedDouble,
  'check-out': LogOut,
  bags: Luggage,
  free: Sun,
};

export const MODE_ICONS: Record<TravelMode, LucideIcon> = {
  walk: Footprints,
  metro: TrainFrontTunnel,
  tram: TramFront,
  bus: Bus,
  train: TrainFront,
  ferry: Ship,
  taxi: CarTaxiFront,
  car: Car,
  'cable-car': CableCar,
};

export function emblemOfVenue(venue: Venue): Emblem {
  return venue.kind === 'sight' ? SIGHT_EMBLEMS[venue.category] : KIND_EMBLEMS.meal;
}

/** In a plan the colour tells the kind of item, so that meals and breaks stand out from sights. */
export function emblemOfItem(
  { kind, role }: Pick<PlanItem, 'kind' | 'role'>,
  venue: Venue | undefined,
  transportType?: TransportType | null,
): Emblem {
  const { icon, tone } = KIND_EMBLEMS[kind];
  if (transportType) return { icon: BOOKING_ICONS[transportType], tone };
  const ownIcon = venue?.kind === 'sight' ? emblemOfVenue(venue).icon : role && ROLE_ICONS[role];
  return { icon: ownIcon ?? icon, tone };
}
