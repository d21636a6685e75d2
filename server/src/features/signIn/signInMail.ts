import { CODE_LIFE_MINUTES } from '@daymark/core/accounts/signIn';

import { html } from '../../html';
import type { Mail } from '../../mailer';

const TITLE = 'Sign in to Daymark';
const SMALL_PRINT = `Use either one, once, within ${CODE_LIFE_MINUTES} minutes, and never pass them on. If you did not ask to sign in, you can ignore this e-mail.`;
const HEAVY = 'font-family: Nunito, ui-rounded, system-ui, Arial, sans-serif; font-weight: 800';

/** Tables and inline styles are what every mail program can draw. */
export function signInMail(to: string, link: string, code: string): Mail {
  return {
    to,
    subject: TITLE,
    text: `${TITLE} by opening this link:\n\n${link}\n\nOr type this code in the app: ${code}\n\n${SMALL_PRINT}\n`,
    html: html`<!doctype html>
      <html lang="en">
        <head>
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${TITLE}</title>
        </head>
        <body style="margin: 0; padding: 16px; background: #efeff4">
          <table
            role="presentation"
            align="center"
            cellspacing="0"
            style="width: 100%; max-width: 440px; font: 16px/1.5 system-ui, Arial, sans-serif; color: #111114; text-align: center"
          >
            <tr>
              <td
                style="padding: 24px; border-radius: 22px 22px 0 0; background-color: #0a56c9; background-image: linear-gradient(135deg, #0a56c9, #4a3fc4); color: #ffffff"
              >
                <h1 style="margin: 0; font-size: 24px; ${HEAVY}">${TITLE}</h1>
                Your trips are one tap away
              </td>
            </tr>
            <tr>
              <td style="padding: 24px; border-radius: 0 0 22px 22px; background: #ffffff">
                <a
                  href="${link}"
                  target="_blank"
                  style="display: block; padding: 14px; border-radius: 27px; background: #0a60db; color: #ffffff; font-size: 17px; text-decoration: none; ${HEAVY}"
                  >Sign in</a
                >
                <p style="margin: 20px 0 8px">Or type this code in the app</p>
                <p
                  style="margin: 0; padding: 8px; border-radius: 18px; background: #efeff4; font-size: 30px; letter-spacing: 6px; ${HEAVY}"
                >
                  ${code}
                </p>
                <p style="margin: 20px 0 0; font-size: 13px; color: #63636b">${SMALL_PRINT}</p>
              </td>
            </tr>
          </table>
        </body>
      </html>`.markup,
  };
}
