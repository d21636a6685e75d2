import { z } from 'zod';

import { deviceAtom } from './deviceAtom';

const schema = z.object({ userId: z.string(), passport: z.string() }).nullable();

/** A passport that was chosen here, until the server has it. */
export const unsentPassportAtom = deviceAtom({ name: 'unsent-passport', schema }, null);
