const {existsSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');
const {assertReleaseApiUrl} = require('./scripts/releaseApiUrl');

// react-native-dotenv prefers process.env, so the value that is validated here
// is the value that it inlines into index.js.
const envFile = path.join(__dirname, '.env');
if (existsSync(envFile)) {
  process.loadEnvFile(envFile);
}
const apiUrl = process.env.API_URL;

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // Invalidates the cached index.js when API_URL changes.
  cacheVersion: `${defaultConfig.cacheVersion}:${apiUrl}`,
  transformer: {
    // Runs at the start of every bundle, including those of Xcode and Gradle.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertReleaseApiUrl(apiUrl);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
