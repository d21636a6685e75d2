import type { User } from '@daymark/core/accounts/user';

import type { Database } from '../../db/database';
import { fieldError, notFound } from '../../http/apiError';
import { periodOf } from '../quota/store';
import { lockUser, updateUser } from './store';

type Profile = Partial<Pick<User, 'passport' | 'homeTimeZone'>>;

export function changeProfile(db: Database, userId: string, changes: Profile): Promise<User> {
  return db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    if (!user) throw notFound('account');
    const { passport, homeTimeZone } = { ...user, ...changes };
    // Stepping into another month, forwards or back, would bring that month's plans.
    if (periodOf({ ...user, homeTimeZone }) !== periodOf(user)) {
      throw fieldError(
        'homeTimeZone',
        'It is a different month there just now. Change your time zone tomorrow',
        'conflict',
      );
    }
    return updateUser(tx, userId, { passport, homeTimeZone });
  });
}
