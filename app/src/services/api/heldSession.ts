import { sessionSchema } from '@daymark/core/accounts/user';
import { z } from 'zod';

import { parseJson } from '@/lib/parseJson';
import type { Secrets } from '@/services/secrets/types';

const SECRET_NAME = 'daymark.session';

const heldSessionSchema = sessionSchema.extend({
  /** The guest that this member was, until the server has moved their trip. */
  guest: z.object({ id: z.string(), refreshToken: z.string() }).optional(),
});

export type HeldSession = z.infer<typeof heldSessionSchema>;

export type SessionHolder = {
  get: () => HeldSession | undefined;
  set: (session: HeldSession | undefined) => void;
  /** Changes the session only if it is still that user's. */
  amend: (userId: string, changes: Partial<HeldSession>) => void;
  /** Takes up whatever another browser tab has stored. */
  reload: () => void;
};

export function holdSession(
  secrets: Secrets,
  onChange: (session: HeldSession | undefined) => void,
): SessionHolder {
  let text = secrets.read(SECRET_NAME);
  let held = parseJson(text, heldSessionSchema);

  function reload(): void {
    const stored = secrets.read(SECRET_NAME);
    if (stored === text) return;
    text = stored;
    held = parseJson(text, heldSessionSchema);
    onChange(held);
  }

  function set(session: HeldSession | undefined): void {
    secrets.write(SECRET_NAME, JSON.stringify(session ?? null));
    reload();
  }

  return {
    get: () => held,
    set,
    amend: (userId, changes) => {
      reload();
      if (held?.user.id === userId) set({ ...held, ...changes });
    },
    reload,
  };
}
