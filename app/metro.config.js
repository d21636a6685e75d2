const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** What each name in DAYMARK_STAND_INS replaces. A bundle made without that setting holds none of them. */
const STAND_INS = {
  api: { module: '@/services/api/backend', file: 'backend.ts' },
  payments: { module: '@/services/payments/submitCard', file: 'payments.ts' },
  billing: { module: '@/services/billing/store', file: 'billing.ts' },
};

const chosen = (process.env.DAYMARK_STAND_INS ?? '').split(/[\s,]+/).filter(Boolean);
const replacements = new Map(
  chosen.map((name) => {
    const standIn = STAND_INS[name];
    if (!standIn)
      throw new Error(
        `DAYMARK_STAND_INS takes ${Object.keys(STAND_INS).join(', ')}, not "${name}"`,
      );
    return [standIn.module, path.join(__dirname, '../dev/app', standIn.file)];
  }),
);

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, replacements.get(name) ?? name, platform);

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
