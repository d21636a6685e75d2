import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import type { SessionService } from './service';

export function sessionRoutes(route: Router, sessions: SessionService): void {
  route(endpoints.startGuestSession, ({ body }) =>
    sessions.startForNewUser({ isGuest: true, homeTimeZone: body.homeTimeZone }),
  );
  route(endpoints.refreshSession, ({ body }) => sessions.refresh(body.refreshToken));
  route(endpoints.signOut, async ({ body }) => {
    await sessions.end(body.refreshToken);
    return {};
  });
}
