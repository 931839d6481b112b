// A server feature imports only from the floors beneath its own.
const floors = [
  ['visibility', 'geo', 'service', 'audit', 'maps', 'trending'],
  ['accounts', 'media', 'payments'],
  ['profiles', 'venues'],
  ['notifications', 'points', 'search'],
  ['follows', 'reviews', 'guides', 'events'],
  ['matching', 'feed', 'stories', 'tickets'],
  ['chat', 'discover', 'wallet'],
  ['meetups', 'members', 'translation'],
  ['safety', 'curation'],
  ['moderation', 'privacy', 'venue-files'],
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const serverFeatures = (names) => ({ path: `^server/src/features/(${names.join('|')})/` });

const vendorModules = [
  '@alicloud/',
  '@dr.pogodin/',
  '@maplibre/',
  '@op-engineering/',
  '@parse/node-apn',
  '@react-native-community/(netinfo|datetimepicker|push-notification-ios)',
  '@react-native-(documents|firebase)/',
  '@sentry/',
  'google-auth-library',
  'native-wechat',
  'nodemailer',
  'react-native-(add-calendar-event|camera-kit|config|get-location|image-picker|keychain|localize|pell|permissions|share|video|webview)',
  'twilio',
  'wechatpay-',
];

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'contract-stands-alone',
      { path: '^contract/' },
      { pathNot: '^contract/|node_modules/(zod|unicode-segmenter|htmlparser2)/' },
    ),
    forbid('app-without-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-without-app', { path: '^server/' }, { path: '^app/' }),
    forbid('product-without-tooling', { path: '^(contract|app|server)/' }, { path: '^(dev|test|bench)/' }),
    forbid('source-without-adapters', { path: '^(app|server)/src/' }, { path: '^$1/adapters/' }),
    forbid(
      'vendors-only-in-adapters',
      { path: '^(app|server)/src/' },
      { path: vendorModules.map((name) => `node_modules/${name}`) },
    ),
    forbid(
      'features-meet-through-index',
      { path: '^(app|server)/src/features/([^/]+)/' },
      { path: '^$1/src/features/', pathNot: ['^$1/src/features/$2/', '^$1/src/features/[^/]+/index\\.ts$'] },
    ),
    forbid(
      'shared-layers-without-features',
      { path: '^(app|server)/src/(platform|ports|ui|i18n|navigation|data)/' },
      { path: '^$1/src/features/' },
    ),
    ...floors.flatMap((floor, level) =>
      floor.map((name) =>
        forbid(
          'floors-import-downwards',
          serverFeatures([name]),
          serverFeatures(
            floors
              .slice(level)
              .flat()
              .filter((other) => other !== name),
          ),
        ),
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(android|ios)/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
