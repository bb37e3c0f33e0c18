import {promisify} from 'node:util';
import webpack, {type Stats} from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import createPreviewConfig from '../webpack.config';
import {getLoopbackUrl, probePort} from './network';

export type BuildMode = 'development' | 'production';

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview once and serves it on a free port. Rejects on a build error. */
export async function startPreview(
  mode: BuildMode,
  apiUrl: string,
): Promise<Preview> {
  const port = await probePort(0);
  const config = createPreviewConfig({mode, port, apiUrl});
  // An edit made during a run must not change the code under test.
  const compiler = webpack({...config, watchOptions: {ignored: /./}});
  const firstBuild = new Promise<Stats>((resolve, reject) => {
    compiler.hooks.done.tap('startPreview', resolve);
    compiler.hooks.failed.tap('startPreview', reject);
  });
  const server = new WebpackDevServer(
    {
      ...config.devServer,
      client: false,
      liveReload: false,
      webSocketServer: false,
      setupExitSignals: false,
      devMiddleware: {stats: 'none'},
    },
    compiler,
  );

  async function stop(): Promise<void> {
    await server.stop();
    // Closing the compiler writes the filesystem cache for the next run.
    await promisify(compiler.close.bind(compiler))();
  }

  await server.start();
  const stats = await firstBuild;
  if (stats.hasErrors()) {
    await stop();
    throw new Error(
      `The preview has build errors:\n${stats.toString('errors-only')}`,
    );
  }
  return {url: getLoopbackUrl(port), stop};
}
