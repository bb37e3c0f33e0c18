import concurrently from 'concurrently';
import {
  getLoopbackUrl,
  LOOPBACK_HOST,
  probePort,
  waitForUrl,
} from './stack/network';
import {checkServerPrerequisites} from './stack/prerequisites';
import {getServerSetting, ROOT_DIRECTORY} from './stack/serverSettings';

/** Each port, under the name of the setting that changes it. */
const ports = {
  PORT: Number(getServerSetting('PORT')),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8080),
  RCT_METRO_PORT: Number(process.env.RCT_METRO_PORT ?? 8081),
};
const apiUrl = getLoopbackUrl(ports.PORT);
const previewUrl = getLoopbackUrl(ports.PREVIEW_PORT);

async function checkPorts(): Promise<void> {
  for (const [setting, port] of Object.entries(ports)) {
    await probePort(port).catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Port ${port} is not available (${error.code}). Stop the process that uses it, or set ${setting} to another port.`,
      );
    });
  }
}

async function printAddressesWhenReady(signal: AbortSignal): Promise<void> {
  await waitForUrl(`${apiUrl}/health/ready`, signal);
  await waitForUrl(previewUrl, signal);
  console.log(`
  Homestand is running. Ctrl-C stops it.

    Preview  ${previewUrl}
    API      ${apiUrl}
    Metro    ${getLoopbackUrl(ports.RCT_METRO_PORT)}
`);
}

async function startDevelopment(): Promise<void> {
  await checkServerPrerequisites();
  await checkPorts();

  const {result} = concurrently(
    [
      {name: 'server', command: 'npm run --silent dev --prefix server'},
      {
        name: 'metro',
        command: `react-native start --no-interactive --host ${LOOPBACK_HOST} --port ${ports.RCT_METRO_PORT}`,
      },
      {
        name: 'preview',
        command: 'webpack serve --config dev/webpack.config.js',
        env: {PREVIEW_PORT: ports.PREVIEW_PORT, PREVIEW_API_URL: apiUrl},
      },
    ],
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ['success', 'failure'],
      prefixColors: ['blue', 'magenta', 'green'],
    },
  );

  const exitController = new AbortController();
  // Rejects only when the processes exit first, and they report their own errors.
  printAddressesWhenReady(exitController.signal).catch(() => undefined);
  await result.catch(() => {
    process.exitCode = 1;
  });
  exitController.abort();
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
