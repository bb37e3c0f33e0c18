const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** These packages publish JSX, or worklets that need the Babel plugin. */
const UNCOMPILED_PACKAGES = [
  'nativewind',
  'react-native-css-interop',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
];

// Inline, because a template file's child compilation fails on incremental rebuilds.
const PAGE_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Homestand preview</title>
  </head>
  <body><div id="root"></div></body>
</html>`;

const resolveFromRoot = (...segments) => path.join(ROOT_DIRECTORY, ...segments);

/**
 * @param {{mode?: 'development' | 'production', port?: number, apiUrl?: string}} options
 * @returns {import('webpack').Configuration & {devServer: import('webpack-dev-server').Configuration}}
 */
module.exports = function createPreviewConfig({
  mode = 'development',
  port = Number(process.env.PREVIEW_PORT ?? 8080),
  apiUrl = process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:4000',
}) {
  return {
    mode,
    context: ROOT_DIRECTORY,
    entry: './dev/preview.tsx',
    output: {publicPath: '/'},
    devtool: false,
    stats: 'errors-warnings',
    infrastructureLogging: {level: 'warn'},
    performance: false,
    cache: {
      type: 'filesystem',
      cacheDirectory: resolveFromRoot('build', 'webpack-cache'),
      buildDependencies: {
        config: [__filename, resolveFromRoot('babel.config.js')],
      },
    },
    optimization: {
      minimize: false,
      // A separate vendor chunk is not regenerated when only the app's code changes.
      splitChunks: {chunks: 'all'},
    },
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // Libraries ship their browser builds as .web.* files.
      extensions: [
        '.web.tsx',
        '.web.ts',
        '.web.js',
        '.tsx',
        '.ts',
        '.js',
        '.json',
      ],
    },
    module: {
      rules: [
        {test: /\.m?js$/, resolve: {fullySpecified: false}},
        {
          test: /\.[jt]sx?$/,
          include: [
            ...['App.tsx', 'src', 'dev'].map(name => resolveFromRoot(name)),
            ...UNCOMPILED_PACKAGES.map(name =>
              resolveFromRoot('node_modules', name, path.sep),
            ),
          ],
          loader: 'babel-loader',
          options: {
            cwd: ROOT_DIRECTORY,
            envName: mode,
            sourceType: 'unambiguous',
            // Replaces the options of the same preset in babel.config.js.
            presets: [
              [
                'module:@react-native/babel-preset',
                {disableImportExportTransform: true, enableBabelRuntime: false},
              ],
            ],
          },
        },
        {test: /\.css$/, use: ['style-loader', 'css-loader', 'postcss-loader']},
        {test: /\.(png|ttf)$/, type: 'asset/resource'},
      ],
    },
    plugins: [
      new HtmlWebpackPlugin({
        templateContent: PAGE_HTML,
        favicon: 'src/assets/logo.svg',
      }),
      // The same origin without the app: the phone while the app is not running.
      new HtmlWebpackPlugin({
        templateContent: PAGE_HTML,
        favicon: 'src/assets/logo.svg',
        filename: 'closed.html',
        chunks: [],
      }),
      new DefinePlugin({
        __DEV__: mode === 'development',
        global: 'globalThis',
        // React Native defines process.env, and some libraries read it.
        'process.env': {NODE_ENV: JSON.stringify(mode)},
      }),
    ],
    devServer: {
      host: '127.0.0.1',
      port,
      hot: false,
      compress: false,
      static: false,
      client: {logging: 'warn', overlay: {warnings: false}},
      proxy: [{context: ['/api'], target: apiUrl, pathRewrite: {'^/api': ''}}],
    },
  };
};
