import { CODE_LIFE_MINUTES } from '@daymark/core/accounts/signIn';

import { html } from '../../html';
import type { Mail } from '../../mailer';
import { MAIL_HEADING_STYLE, renderMailLayout } from '../../mailLayout';

const TITLE = 'Sign in to Daymark';
const SMALL_PRINT = `Use either one, once, within ${CODE_LIFE_MINUTES} minutes, and never pass them on. If you did not ask to sign in, you can ignore this e-mail.`;

export function signInMail(to: string, link: string, code: string): Mail {
  return {
    to,
    subject: TITLE,
    text: `${TITLE} by opening this link:\n\n${link}\n\nOr type this code in the app: ${code}\n\n${SMALL_PRINT}\n`,
    html: renderMailLayout(
      TITLE,
      'Your trips are one tap away',
      html`<a
          href="${link}"
          target="_blank"
          style="display: block; padding: 14px; border-radius: 27px; background: #0a60db; color: #ffffff; font-size: 17px; text-decoration: none; ${MAIL_HEADING_STYLE}"
          >Sign in</a
        >
        <p style="margin: 20px 0 8px">Or type this code in the app</p>
        <p
          style="margin: 0; padding: 8px; border-radius: 18px; background: #efeff4; font-size: 30px; letter-spacing: 6px; ${MAIL_HEADING_STYLE}"
        >
          ${code}
        </p>
        <p style="margin: 20px 0 0; font-size: 13px; color: #63636b">${SMALL_PRINT}</p>`,
    ),
  };
}
