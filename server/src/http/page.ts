import type { FastifyReply } from 'fastify';

import { type Html, html } from '../html';

/** For a route that is no part of the JSON API. */
export const UNLISTED = { schema: { hide: true } };

/** A plain page in Daymark's colours, which needs no script. */
export function renderPage(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Daymark</title>
        <style>
          :root {
            color-scheme: light dark;
            background: light-dark(#efeff4, #000);
          }
          body {
            max-width: 560px;
            margin: auto;
            padding: 16px;
            font:
              16px/1.5 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1,
          h2 {
            font-family: ui-rounded, system-ui, sans-serif;
            font-weight: 800;
          }
          h2 {
            font-size: 17px;
          }
          section {
            margin: 12px 0;
            padding: 1px 16px;
            border-radius: 18px;
            background: light-dark(#fff, #1c1c1e);
          }
          a {
            color: light-dark(#0a60db, #5aa2ff);
          }
          input,
          button {
            padding: 10px 14px;
            font: inherit;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}

export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(renderPage(title, content));
}
