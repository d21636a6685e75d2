import { type Html, html } from '../../../html';
import { PREVIEW_IMAGE_SIZE } from '../previewImage';
import { renderFontFaces } from './fonts';
import { renderBadge } from './icons';
import { PAGE_STYLES } from './styles';

export type PageContent = {
  title: string;
  subtitle: string;
  imageUrl: string;
  body: Html;
  footnote: string;
};

export type PageUrls = { pageUrl: string; previewImageUrl: string; appUrl: string };

export function renderSharedPage(page: PageContent, urls: PageUrls): string {
  const head = html`<meta name="description" content="${page.subtitle}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Daymark" />
    <meta property="og:title" content="${page.title}" />
    <meta property="og:description" content="${page.subtitle}" />
    <meta property="og:url" content="${urls.pageUrl}" />
    <meta property="og:image" content="${urls.previewImageUrl}" />
    <meta property="og:image:width" content="${PREVIEW_IMAGE_SIZE.width}" />
    <meta property="og:image:height" content="${PREVIEW_IMAGE_SIZE.height}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${renderFontFaces('linked')}`;
  const body = html`${renderTopBar('Open in Daymark', urls.appUrl)}${renderContent(page)}`;
  return renderDocument(page.title, head, body);
}

/** A document that loads nothing from the network, so that a phone's print service can render it. */
export function renderPrintablePage(page: PageContent): string {
  return renderDocument(page.title, html`${renderFontFaces('embedded')}`, renderContent(page));
}

export function renderMessagePage(title: string, message: string): string {
  const body = html`${renderTopBar('Plan a trip', '/')}
    <main class="message">
      ${renderBadge('unavailable', 'sight')}
      <h1>${title}</h1>
      <p>${message}</p>
    </main>`;
  return renderDocument(title, html`${renderFontFaces('linked')}`, body);
}

function renderTopBar(linkLabel: string, linkUrl: string): Html {
  return html`<header class="top-bar">
    <span class="brand">Daymark</span>
    <a class="button" href="${linkUrl}">${linkLabel}</a>
  </header>`;
}

function renderContent({ title, subtitle, imageUrl, body, footnote }: PageContent): Html {
  return html`<main>
      <header class="hero">
        <img src="${imageUrl}" alt="" />
        <div>
          <h1 dir="auto">${title}</h1>
          <p class="subtitle">${subtitle}</p>
        </div>
      </header>
      ${body}
    </main>
    <footer>${footnote}</footer>`;
}

function renderDocument(title: string, head: Html, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title} · Daymark</title>
        ${head}${PAGE_STYLES}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
