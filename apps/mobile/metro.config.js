const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./build-settings');

// Xcode and Android Studio do not see a shell's variables, so they can also come from a file.
const envFile = path.join(__dirname, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

const settings = readBuildSettings(process.env);
Object.assign(process.env, settings);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The shared packages and the hoisted node_modules are above this folder.
  watchFolders: [path.join(__dirname, '../..')],
  // Babel writes the settings into the code, so what was cached under others is stale.
  cacheVersion: JSON.stringify(settings),
});
