import type { SharedItem } from '@daymark/core/sharing/sharedContent';
import {
  Anchor,
  BedDouble,
  Bus,
  Coffee,
  Link2Off,
  LogOut,
  Luggage,
  MapPin,
  Plane,
  Route,
  Ship,
  Sun,
  Ticket,
  TrainFront,
  Utensils,
} from 'lucide-static';

import { type Html, html } from '../../../html';

/** Keyed by an item's transport type, role or kind. */
const ICONS = {
  flight: Plane,
  train: TrainFront,
  bus: Bus,
  ferry: Ship,
  cruise: Anchor,
  transfer: Route,
  journey: Route,
  outing: Route,
  'check-in': BedDouble,
  'check-out': LogOut,
  bags: Luggage,
  break: Coffee,
  free: Sun,
  sight: MapPin,
  meal: Utensils,
  rest: Coffee,
  transit: Route,
  booking: Ticket,
  unavailable: Link2Off,
};

/** `kind` selects the badge's colour. */
export function renderBadge(icon: keyof typeof ICONS, kind: SharedItem['kind']): Html {
  const svg: Html = { markup: ICONS[icon] };
  return html`<span class="badge ${kind}" aria-hidden="true">${svg}</span>`;
}
