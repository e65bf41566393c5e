const TESTS = '\\.test\\.ts$';
const MOBILE = '^apps/mobile/src';

/** Libraries that exist only on a phone. Screens reach them through the ports. */
const DEVICE_LIBRARIES = [
  '@react-native-[^/]+/',
  '@sentry/',
  'react-native-(blob-util|image-picker|keychain|localize|share|get-random-values)/',
].map((library) => `node_modules/${library}`);

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('packages-import-no-app', { path: '^packages/' }, { path: '^(apps|integrations)/' }),
    forbid(
      'packages-stay-pure',
      { path: '^packages/', pathNot: TESTS },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'domain-imports-no-package',
      { path: '^packages/domain/' },
      { path: '^packages/', pathNot: '^packages/domain/' },
    ),
    forbid(
      'apps-import-neither-each-other-nor-integrations',
      { path: '^apps/([^/]+)/' },
      { path: '^(apps|integrations)/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'product-reaches-no-tooling',
      { path: '^(apps|packages|integrations)/', pathNot: TESTS },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbid(
      'kit-imports-no-feature',
      { path: `${MOBILE}/(ui|i18n)/` },
      { path: `${MOBILE}/(features|shell|navigation|data)/` },
    ),
    forbid(
      'features-import-no-other-screens',
      { path: `${MOBILE}/features/([^/]+)/` },
      {
        path: `${MOBILE}/features/.+(-screen\\.tsx|/screens\\.ts)$`,
        pathNot: `${MOBILE}/features/$1/`,
      },
    ),
    forbid(
      'device-libraries-stay-in-native',
      { path: MOBILE, pathNot: `${MOBILE}/native/` },
      { path: [...DEVICE_LIBRARIES, `${MOBILE}/native/`] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^integrations/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
