import type { TransportType } from '@daymark/core/bookings/transport';

import type { Hub } from '../guides/guide';

export const HUB_KIND_BY_TRANSPORT: Record<TransportType, Hub['kind']> = {
  flight: 'airport',
  train: 'station',
  bus: 'coach',
  ferry: 'port',
  cruise: 'port',
};
