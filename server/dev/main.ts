import {systemClock} from '../src/clock.js';
import {migrateDatabase} from '../src/database/migrations.js';
import {createDependencies} from '../src/dependencies.js';
import {createLogger} from '../src/logger.js';
import {createSmtpMailer} from '../src/mail/mailer.js';
import {startServer, stopOnSignal} from '../src/server.js';
import {runEntryPoint} from '../src/startupError.js';
import {loadWalletCredentials} from '../src/wallet/credentials.js';
import {createDatabase, hasDatabase} from './databases.js';
import {FakeCardProcessor} from './fakeCardProcessor.js';
import {createInboxRoute, testDataRoutes} from './routes.js';
import {seedEmptyDatabase} from './seed/seed.js';
import {assertDevelopmentDatabase} from './seed/seedCheck.js';
import {loadDevelopmentSettings} from './settings.js';
import {startSmtpSink} from './smtpSink.js';
import {generateWalletCredentials} from './walletCredentials.js';

await runEntryPoint(async () => {
  const smtpSink = await startSmtpSink({
    onMessage: ({to, subject}) => console.log(`Email to ${to}: ${subject}`),
  });
  const settings = loadDevelopmentSettings({SMTP_URL: smtpSink.url});
  if (!(await hasDatabase(settings.DATABASE_URL))) {
    await createDatabase(settings.DATABASE_URL);
  }
  await assertDevelopmentDatabase(settings.DATABASE_URL);
  await migrateDatabase(settings.DATABASE_URL);

  const configuredCredentials = loadWalletCredentials(settings);
  const generatedCredentials = await generateWalletCredentials();
  const dependencies = createDependencies({
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    cardProcessor: new FakeCardProcessor(),
    walletCredentials: {
      apple: configuredCredentials.apple ?? generatedCredentials.apple,
      google: configuredCredentials.google ?? generatedCredentials.google,
    },
  });
  await dependencies.signingKeys.assertSecretMatches(dependencies.pool);
  if (await seedEmptyDatabase(dependencies.pool, dependencies)) {
    console.log('Seeded the development database.');
  }

  const server = await startServer(dependencies, [
    createInboxRoute(smtpSink),
    ...testDataRoutes,
  ]);
  stopOnSignal(async () => {
    await server.stop();
    await smtpSink.stop();
  });
  console.log(`Homestand API: http://${settings.HOST}:${server.port}`);
});
