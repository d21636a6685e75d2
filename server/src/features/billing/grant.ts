import { OPERATOR } from '@daymark/core/accounts/subscription';
import type { User } from '@daymark/core/accounts/user';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { instantAt } from '@daymark/core/time/zones';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { users } from '../users/tables';
import { recordStatement } from './store';

/** Premium to the end of a date in the member's home zone. It replaces any earlier grant. */
export async function grantPremium(
  db: Database,
  email: string,
  lastDate: CalendarDate,
): Promise<User | undefined> {
  const [member] = await db.select().from(users).where(eq(users.email, email));
  if (!member) return undefined;
  const midnight = instantAt({ date: addDays(lastDate, 1), time: '00:00' }, member.homeTimeZone);
  return recordStatement(db, OPERATOR, {
    purchaseId: member.id,
    buyerId: member.id,
    endsAt: new Date(midnight),
    isTrial: false,
    willRenew: false,
    statedAt: new Date(),
  });
}
