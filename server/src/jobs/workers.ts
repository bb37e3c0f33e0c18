import {setTimeout} from 'node:timers/promises';
import type {Dependencies} from '../dependencies.js';
import type {JobDefinition} from './job.js';

const POLL_INTERVAL_MS = 1000;

/**
 * Polls with `fetch` rather than pg-boss's `work`, which fails a whole batch
 * for one job and leaves a rejection unhandled if the connection drops.
 */
async function runWorker(
  definition: JobDefinition,
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const {jobs, logger} = dependencies;
  const {name, intervalSeconds} = definition;
  const idleMs = intervalSeconds ? intervalSeconds * 1000 : POLL_INTERVAL_MS;
  while (!signal.aborted) {
    let jobCount = 0;
    try {
      if (intervalSeconds) {
        await jobs.enqueue(definition, {});
      }
      jobCount = await jobs.runBatch(definition, dependencies);
    } catch (error) {
      logger.error({err: error, job: name}, 'Job polling failed');
    }
    if (jobCount === 0) {
      // The timer rejects only when the signal aborts, which ends the loop.
      await setTimeout(idleMs, undefined, {signal}).catch(() => {});
    }
  }
}

/** Works every queue. The returned function waits for running jobs and stops. */
export async function startJobWorkers(
  definitions: JobDefinition[],
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  await dependencies.jobs.startMaintenance();
  const controller = new AbortController();
  const workers = definitions.map(definition =>
    runWorker(definition, dependencies, controller.signal),
  );
  return async () => {
    controller.abort();
    await Promise.all(workers);
    await dependencies.jobs.stopMaintenance();
  };
}
