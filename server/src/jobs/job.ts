import type {Dependencies} from '../dependencies.js';

export interface JobDefinition<Data extends object = object> {
  name: string;
  /** Makes the job recurring: one process runs it per interval, with empty data. */
  intervalSeconds?: number;
  /**
   * Runs at least once per job, and again after it throws, unless SMTP refused
   * its recipient for good. `data` is stored in the database, so it holds ids
   * only: never an email address or card data.
   */
  handler(data: Data, dependencies: Dependencies): Promise<void>;
}

export function defineJob<Data extends object>(
  definition: JobDefinition<Data>,
): JobDefinition<Data> {
  return definition;
}
