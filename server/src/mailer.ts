import { lazy } from '@daymark/atlas/lazy';

import { isLoopback } from './http/loopback';

/** Under the app's own time limit, so that it hears why. */
const PATIENCE_MS = 10_000;

export type Mail = { to: string; subject: string; text: string; html: string };
export type Mailer = { send(mail: Mail): Promise<void> };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const defaults = {
    // Otherwise a server that offers no STARTTLS would be sent codes and the password in the clear.
    requireTLS: !isLoopback(url),
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  // Imported on first use, to shorten start-up.
  const getTransport = lazy(async () => (await import('nodemailer')).createTransport(url.href));
  return {
    async send(mail) {
      const transport = await getTransport();
      await transport.sendMail({ ...mail, from });
    },
  };
}
