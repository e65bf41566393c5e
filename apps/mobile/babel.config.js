const { settingNames } = require('./build-settings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: settingNames }],
  ],
};
