import { type Html, html } from './html';

export const MAIL_HEADING_STYLE =
  'font-family: Nunito, ui-rounded, system-ui, Arial, sans-serif; font-weight: 800';

/** Uses tables and inline styles, which all mail clients render. */
export function renderMailLayout(title: string, subtitle: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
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
              <h1 style="margin: 0; font-size: 24px; ${MAIL_HEADING_STYLE}">${title}</h1>
              ${subtitle}
            </td>
          </tr>
          <tr>
            <td style="padding: 24px; border-radius: 0 0 22px 22px; background: #ffffff">
              ${content}
            </td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}
