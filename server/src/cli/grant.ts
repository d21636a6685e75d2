import { emailSchema } from '@daymark/core/accounts/signIn';
import { calendarDateSchema } from '@daymark/core/time/dates';
import { z } from 'zod';

import { grantPremium } from '../features/billing/grant';
import { StartupError } from '../startupError';
import type { CommandContext } from './commandContext';

const argumentsSchema = z.tuple([emailSchema, calendarDateSchema]);

export async function runGrant(args: string[], { connect }: CommandContext): Promise<string> {
  const { data } = argumentsSchema.safeParse(args);
  if (!data)
    throw new StartupError(
      'Give an e-mail address and a date: daymark grant member@example.com 2031-12-31',
    );
  const [email, lastDate] = data;
  const { db, close } = await connect();
  const member = await grantPremium(db, email, lastDate).finally(close);
  if (!member)
    throw new StartupError(`No account has the address ${email}. They must sign in once first.`);
  return `The grant to ${email} runs to the end of ${lastDate}. Their tier is now ${member.tier}.`;
}
