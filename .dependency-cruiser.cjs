const TESTS = '\\.test\\.tsx?$|/testing/';
const PHONE_MODULES =
  'node_modules/(expo-(?!router/|status-bar/)[^/]+|@shopify/react-native-skia|@react-native-community/[^/]+|react-native-(webrtc|notify-kit|incall-manager))/';

/**
 * @param {string} name
 * @param {string} comment
 * @param {object} from
 * @param {object} to
 */
const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbid('no-cycles', 'No module depends on itself.', {}, { circular: true }),
    forbid('resolvable', 'Every import leads somewhere.', {}, { couldNotResolve: true }),
    forbid(
      'domain-is-pure',
      'The domain imports no other workspace, no React and nothing of Node.',
      { path: '^packages/domain/', pathNot: TESTS },
      { pathNot: '^packages/domain/' },
    ),
    forbid(
      'contract-is-data',
      'The contract needs only the domain and zod.',
      { path: '^packages/contract/', pathNot: TESTS },
      { pathNot: '^packages/|node_modules/zod/' },
    ),
    forbid(
      'packages-by-name',
      'A package is used through its index.',
      { path: '^(apps/[^/]+|packages/[^/]+|bench)/', pathNot: TESTS },
      { path: '^packages/', pathNot: '^$1/|^packages/[^/]+/src/index\\.ts$' },
    ),
    forbid(
      'apps-meet-in-the-contract',
      'The app and the server never import each other.',
      { path: '^apps/([^/]+)/', pathNot: TESTS },
      { path: '^(apps|bench|e2e|scripts)/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'server-shared-layers',
      'Shared layers never import a feature, the demo or the command line.',
      { path: '^apps/server/src/(db|core|ports|http)/', pathNot: TESTS },
      { path: '^apps/server/src/(features|demo|cli)/' },
    ),
    forbid(
      'server-features',
      'A feature does not know how it is started.',
      { path: '^apps/server/src/features/', pathNot: TESTS },
      { path: '^apps/server/src/(demo|cli)/' },
    ),
    forbid(
      'app-shared-layers',
      'Shared layers never import a feature or a route.',
      { path: '^apps/app/src/(ui|state|platform)/', pathNot: TESTS },
      { path: '^apps/app/src/(features|app)/' },
    ),
    forbid(
      'app-routes-on-top',
      'Features never import a route.',
      { path: '^apps/app/src/features/', pathNot: TESTS },
      { path: '^apps/app/src/app/' },
    ),
    forbid(
      'device-apis-in-platform',
      'Device APIs live in platform/, each with its web twin.',
      { path: '^apps/app/src/', pathNot: `^apps/app/src/platform/|${TESTS}` },
      { path: PHONE_MODULES },
    ),
    forbid(
      'app-without-node',
      'A phone has no Node.',
      { path: '^apps/app/src/', pathNot: TESTS },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'tests-stay-out',
      'The product never imports a test or its helpers.',
      { path: '^(apps|packages)/[^/]+/src/', pathNot: TESTS },
      { path: TESTS, pathNot: 'node_modules/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/app/)?(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    // The app's `@/` imports, restated from the root, which is where they are resolved from here.
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
