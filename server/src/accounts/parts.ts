import { appStoreSeller } from '../features/billing/appStore';
import { playSeller } from '../features/billing/play';
import type { Sellers } from '../features/billing/seller';
import { appleProvider, googleProvider, type OpenIdProviders } from '../features/signIn/openId';
import type { PhoneApp } from '../features/site/appLinks';
import { createSmtpMailer, type Mailer } from '../mailer';
import { requireSetting, type Settings } from '../settings';

export type AccountParts = {
  /** Without it, links point at the address that the server listens on. */
  publicUrl?: string;
  termsUrl?: string;
  privacyUrl?: string;
  rateScale: number;
  phoneApp: PhoneApp;
  mailer?: Mailer;
  providers: OpenIdProviders;
  sellers: Sellers;
};

/** An outside service with no settings is left out, and the rest works without it. */
export function accountParts(settings: Settings): AccountParts {
  const { SMTP_URL } = settings;
  return {
    publicUrl: settings.PUBLIC_URL,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    rateScale: settings.RATE_LIMIT_SCALE,
    phoneApp: {
      id: settings.DAYMARK_APP_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidFingerprints: settings.ANDROID_FINGERPRINTS,
    },
    mailer: SMTP_URL
      ? createSmtpMailer(SMTP_URL, requireSetting(settings, 'MAIL_FROM', 'SMTP_URL'))
      : undefined,
    providers: providersIn(settings),
    sellers: sellersIn(settings),
  };
}

function providersIn(settings: Settings): OpenIdProviders {
  const providers: OpenIdProviders = {};
  if (settings.APPLE_CLIENT_ID) {
    providers.apple = appleProvider({
      issuer: settings.APPLE_ISSUER,
      clientId: settings.APPLE_CLIENT_ID,
      teamId: requireSetting(settings, 'APPLE_TEAM_ID', 'APPLE_CLIENT_ID'),
      keyId: requireSetting(settings, 'APPLE_KEY_ID', 'APPLE_CLIENT_ID'),
      key: requireSetting(settings, 'APPLE_KEY_FILE', 'APPLE_CLIENT_ID'),
    });
  }
  if (settings.GOOGLE_CLIENT_ID) {
    providers.google = googleProvider({
      issuer: settings.GOOGLE_ISSUER,
      clientId: settings.GOOGLE_CLIENT_ID,
      clientSecret: requireSetting(settings, 'GOOGLE_CLIENT_SECRET', 'GOOGLE_CLIENT_ID'),
    });
  }
  return providers;
}

function sellersIn(settings: Settings): Sellers {
  const { APP_STORE_ROOT_FILE: root, PLAY_ACCOUNT_FILE: account } = settings;
  const product = { appId: settings.DAYMARK_APP_ID, productIds: settings.PREMIUM_PRODUCT_IDS };
  const sellers: Sellers = new Map();
  if (root)
    sellers.set(
      'app-store',
      appStoreSeller({ ...product, root, allowsSandbox: settings.APP_STORE_SANDBOX }),
    );
  if (account)
    sellers.set('play', playSeller({ ...product, account, apiUrl: settings.PLAY_API_URL }));
  return sellers;
}
