import type { Atlas } from '@daymark/atlas/atlas';
import { endpoints } from '@daymark/core/api/endpoints';

import type { Database } from '../../db/database';
import { fieldError } from '../../http/apiError';
import type { Router } from '../../http/router';
import { changeProfile } from './profile';

export function userRoutes(route: Router, db: Database, atlas: Pick<Atlas, 'findCountry'>): void {
  route(endpoints.getUser, ({ user }) => user);
  route(endpoints.changeProfile, ({ user, body }) => {
    if (body.passport && !atlas.findCountry(body.passport))
      throw fieldError('passport', 'No country has that code');
    return changeProfile(db, user.id, body);
  });
}
