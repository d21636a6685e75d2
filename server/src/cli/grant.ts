import { emailSchema } from '@daymark/core/accounts/signIn';
import { calendarDateSchema } from '@daymark/core/time/dates';
import { z } from 'zod';

import { openDatabase } from '../db/openDatabase';
import { grantPremium } from '../features/billing/grant';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { StartupError } from '../startupError';

const argumentsSchema = z.tuple([emailSchema, calendarDateSchema]);

export async function grant(words: string[], distDir: string): Promise<void> {
  try {
    console.log(await run(words, distDir));
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
}

async function run(words: string[], distDir: string): Promise<string> {
  const { data } = argumentsSchema.safeParse(words);
  if (!data)
    throw new StartupError(
      'Give an e-mail address and a date: daymark grant ana@example.com 2031-12-31',
    );
  const [email, lastDate] = data;
  const { db, close } = await openDatabase(readSettings(process.env), distDir, createLog('error'));
  const member = await grantPremium(db, email, lastDate).finally(close);
  if (!member)
    throw new StartupError(`No account has the address ${email}. They must sign in once first.`);
  return `The grant to ${email} runs to the end of ${lastDate}. Their tier is now ${member.tier}.`;
}
