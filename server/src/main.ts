import {systemClock} from './clock.js';
import {assertDatabaseMigrated} from './database/migrations.js';
import {createDependencies} from './dependencies.js';
import {createLogger} from './logger.js';
import {createSmtpMailer} from './mail/mailer.js';
import {createCardProcessor} from './payments/hyperswitchProcessor.js';
import {startServer, stopOnSignal} from './server.js';
import {parseSettings, readEnvironment, settingsSchema} from './settings.js';
import {runEntryPoint} from './startupError.js';
import {loadWalletCredentials} from './wallet/credentials.js';

await runEntryPoint(async () => {
  const settings = parseSettings(settingsSchema, readEnvironment());
  await assertDatabaseMigrated(settings.DATABASE_URL);

  const logger = createLogger(settings.LOG_LEVEL);
  const dependencies = createDependencies({
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    cardProcessor: createCardProcessor(settings, logger),
    walletCredentials: loadWalletCredentials(settings),
  });
  await dependencies.signingKeys.assertSecretMatches(dependencies.pool);

  const server = await startServer(dependencies);
  stopOnSignal(server.stop);
  logger.info({host: settings.HOST, port: server.port}, 'Server is listening');
});
