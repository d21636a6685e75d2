import { endpoints } from '@daymark/core/api/endpoints';
import { ERROR_STATUS, errorReplySchema } from '@daymark/core/api/errors';
import { getHotelPhotoPath } from '@daymark/core/hotels/hotel';
import type { PosterPlace } from '@daymark/core/places/posterNames';
import type { SharedContent } from '@daymark/core/sharing/sharedContent';
import { LINK_UNAVAILABLE_MESSAGE, SHARED_PATH } from '@daymark/core/sharing/shareLink';
import accepts from '@fastify/accepts';
import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

import { ApiError } from '../../http/apiError';
import { UNLISTED } from '../../http/page';
import type { HotelService } from '../hotels/service';
import { type PageContent, renderMessagePage, renderSharedPage } from './pages/document';
import { FONTS } from './pages/fonts';
import {
  createPageFormatter,
  type FormatOptions,
  getFormatOptions,
  type PageFormatter,
} from './pages/format';
import { createHotelPage, createStayPage } from './pages/hotelPage';
import { createTripPage } from './pages/tripPage';
import { type ReadPoster, toSvgDataUrl } from './posters';
import { renderPreviewImage } from './previewImage';
import type { ShareService } from './service';
import type { ActiveLink } from './store';

const HTML_TYPE = 'text/html; charset=utf-8';
const PREVIEW_FILE_NAME = 'preview.jpg';
const MAX_CACHED_CHARACTERS = 3_000_000;

/** Up to this size, one synchronous gzip call takes less time than a compression stream. */
const MAX_SYNC_GZIP_BYTES = 256 * 1024;

/** Link-preview crawlers often accept any type, which would otherwise select JSON. */
const PREVIEW_CRAWLER_PATTERN = /bot|facebookexternalhit|whatsapp|preview/i;

/** `no-store` makes a revocation take effect at once. */
const LINK_HEADERS = { 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' };

type Dependencies = {
  shares: ShareService;
  hotels: Pick<HotelService, 'readPhoto'>;
  readPoster: ReadPoster;
};

type TokenRequest = FastifyRequest<{ Params: { token: string } }>;

/** A Fastify plugin with the routes that a link's recipient uses without a session. */
export async function registerPublicShareRoutes(
  http: FastifyInstance,
  { shares, hotels, readPoster }: Dependencies,
): Promise<void> {
  await http.register(accepts);
  await http.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_GZIP_BYTES,
  });

  const tripPages = new LRUCache<string, string>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (page) => page.length,
  });

  /** The link and its trip's revision are read for each request, so a cached page is never stale. */
  async function getPage(link: ActiveLink, options: FormatOptions): Promise<string> {
    if (link.tripRevision === null) return renderPage(link, options);
    const key = JSON.stringify([link.id, link.tripRevision, options]);
    const page = tripPages.get(key) ?? (await renderPage(link, options));
    tripPages.set(key, page);
    return page;
  }

  async function renderPage(link: ActiveLink, options: FormatOptions): Promise<string> {
    const { token } = link;
    const content = await shares.readContent(link);
    const photoId = findPhotoId(content);
    const imageUrl = photoId
      ? getHotelPhotoPath(photoId)
      : toSvgDataUrl(await readPoster(findPosterPlace(content)));
    const formatter = createPageFormatter(options);
    const pageUrl = shares.getUrl(token);
    return renderSharedPage(createPage(content, imageUrl, formatter), {
      pageUrl,
      previewImageUrl: `${pageUrl}/${PREVIEW_FILE_NAME}`,
      appUrl: `/app${SHARED_PATH}/${token}`,
    });
  }

  async function handleLink(request: TokenRequest, reply: FastifyReply): Promise<unknown> {
    reply.headers(LINK_HEADERS);
    const { token } = request.params;
    if (!prefersHtml(request)) return shares.readContent(await shares.readLink(token));
    try {
      const link = await shares.readLink(token);
      const page = await getPage(link, getFormatOptions(request.languages()[0]));
      return reply.type(HTML_TYPE).send(page);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return reply.code(ERROR_STATUS[error.code]).type(HTML_TYPE).send(renderErrorPage(error));
    }
  }

  async function handlePreview(request: TokenRequest, reply: FastifyReply): Promise<FastifyReply> {
    const content = await shares.readContent(await shares.readLink(request.params.token));
    const photoId = findPhotoId(content);
    const source = photoId
      ? (await hotels.readPhoto(photoId)).bytes
      : await readPoster(findPosterPlace(content));
    const image = await renderPreviewImage(source);
    return reply
      .headers({ ...LINK_HEADERS, 'cross-origin-resource-policy': 'cross-origin' })
      .type('image/jpeg')
      .send(image);
  }

  // The router serves only JSON and files, so this endpoint declares its OpenAPI schema here.
  const { path, summary, params, reply: contentSchema } = endpoints.getSharedContent;
  const response = { 200: contentSchema, default: errorReplySchema };
  http.get(path, { schema: { summary, security: [], params, response } }, handleLink);
  http.get(
    `${path}/${PREVIEW_FILE_NAME}`,
    { ...UNLISTED, config: { rate: 'costly' } },
    handlePreview,
  );
  for (const { urlPath, bytes } of FONTS) {
    http.get(urlPath, UNLISTED, (_request, reply) =>
      reply.header('cache-control', 'public, max-age=2592000').type('font/woff2').send(bytes),
    );
  }
}

function prefersHtml(request: FastifyRequest): boolean {
  const isCrawler = PREVIEW_CRAWLER_PATTERN.test(request.headers['user-agent'] ?? '');
  return request.type(isCrawler ? ['html', 'json'] : ['json', 'html']) === 'html';
}

function createPage(
  content: SharedContent,
  imageUrl: string,
  formatter: PageFormatter,
): PageContent {
  switch (content.targetType) {
    case 'trip':
      return createTripPage(content.trip, imageUrl, formatter);
    case 'hotel':
      return createHotelPage(content.hotel, imageUrl, formatter);
    case 'stay':
      return createStayPage(content.stay, imageUrl, formatter);
  }
}

function renderErrorPage({ code }: ApiError): string {
  return code === 'gone' || code === 'not_found'
    ? renderMessagePage(LINK_UNAVAILABLE_MESSAGE, 'Ask the person who sent it for a new link.')
    : renderMessagePage("This can't be shown just now", 'Try again in a moment.');
}

function findPhotoId(content: SharedContent): string | null {
  if (content.targetType === 'trip') return null;
  const hotel = content.targetType === 'hotel' ? content.hotel : content.stay.hotel;
  return hotel?.photoId ?? null;
}

function findPosterPlace(content: SharedContent): PosterPlace | undefined {
  return content.targetType === 'trip' ? content.trip.places[0] : undefined;
}
