import type { FastifyInstance } from 'fastify';

import { UNLISTED } from '../../http/page';

export type PhoneApp = { id: string; appleTeamId?: string; androidFingerprints: string[] };

/** Tells iOS and Android that links under /app/ and /shared/ open in the phone app. */
export function appLinks(
  http: FastifyInstance,
  { id, appleTeamId, androidFingerprints }: PhoneApp,
): void {
  if (appleTeamId) {
    http.get('/.well-known/apple-app-site-association', UNLISTED, async () => ({
      applinks: {
        details: [
          {
            appIDs: [`${appleTeamId}.${id}`],
            components: [{ '/': '/app/*' }, { '/': '/shared/*' }],
          },
        ],
      },
    }));
  }
  if (androidFingerprints.length > 0) {
    http.get('/.well-known/assetlinks.json', UNLISTED, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: id,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
