const path = require('node:path');

const ENTRY_FILE = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      test: filename => filename === ENTRY_FILE,
      plugins: [
        ['module:react-native-dotenv', {allowlist: ['API_URL'], quiet: true}],
      ],
    },
  ],
};
