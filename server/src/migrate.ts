import {migrateDatabase} from './database/migrations.js';
import {parseSettings, readEnvironment, settingsSchema} from './settings.js';
import {runEntryPoint} from './startupError.js';

await runEntryPoint(async () => {
  const {DATABASE_URL} = parseSettings(
    settingsSchema.pick({DATABASE_URL: true}),
    readEnvironment(),
  );
  const appliedNames = await migrateDatabase(DATABASE_URL);
  console.log(
    appliedNames.length > 0
      ? `Applied ${appliedNames.join(', ')}.`
      : 'The database is up to date.',
  );
});
