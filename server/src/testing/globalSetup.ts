import type {TestProject} from 'vitest/node';
import {
  createDatabase,
  createScratchDatabaseUrl,
  dropDatabase,
  getDatabaseName,
  listDatabaseNames,
  replaceDatabaseName,
} from '../../dev/databases.js';
import {migrateDatabase} from '../database/migrations.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = createScratchDatabaseUrl('homestand_test');
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl).catch(async error => {
    await dropDatabase(templateUrl);
    throw error;
  });
  project.provide('templateDatabaseUrl', templateUrl);

  // Every database of this run starts with the template's name.
  return async () => {
    const names = await listDatabaseNames(templateUrl);
    await Promise.all(
      names
        .filter(name => name.startsWith(getDatabaseName(templateUrl)))
        .map(name => dropDatabase(replaceDatabaseName(templateUrl, name))),
    );
  };
}
