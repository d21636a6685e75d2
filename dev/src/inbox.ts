import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { App } from '@daymark/server/app';
import { type Html, html } from '@daymark/server/html';
import { sendPage, UNLISTED } from '@daymark/server/http/page';
import type { Mail } from '@daymark/server/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const INBOX_PATH = '/dev/inbox';
const MAX_KEPT = 50;

export type Inbox = {
  settings: { SMTP_URL: string; MAIL_FROM: string };
  /** Newest first. */
  mails: Mail[];
  close(): void;
};

/** A real SMTP server on a free port, which keeps what it is sent and passes nothing on. */
export async function startInbox(): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '', html: markup }) => {
        mails.unshift({ to, subject, text, html: markup || '' });
        mails.splice(MAX_KEPT);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.error(`The inbox lost a connection. ${String(error)}`));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Daymark <hello@daymark.test>' },
    mails,
    close: () => smtp.close(),
  };
}

export function inboxRoutes({ http }: App, { mails }: Inbox): void {
  http.get(`${INBOX_PATH}.json`, UNLISTED, async () => ({ mails }));
  http.get(INBOX_PATH, UNLISTED, (_request, reply) => {
    const lead =
      mails.length > 0 ? 'Newest first. Nothing here left this machine.' : 'No mail yet.';
    return sendPage(
      reply,
      'Inbox',
      html`<p>${lead} <a href="${INBOX_PATH}">Check again</a></p>
        ${mails.map(showMail)}`,
    );
  });
}

function showMail({ to, subject, text, html: markup }: Mail): Html {
  return html`<section>
    <h2>To ${to}</h2>
    <iframe
      title="${subject}"
      srcdoc="${markup}"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      style="width: 100%; height: 480px; border: 0; border-radius: 12px"
    ></iframe>
    <p style="white-space: pre-line; font-size: 13px">${text}</p>
  </section>`;
}
