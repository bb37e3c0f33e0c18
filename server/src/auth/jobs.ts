import {defineJob, type JobDefinition} from '../jobs/job.js';
import {deleteExpiredCodes} from './codes.js';
import {deleteExpiredSessions} from './sessions.js';

const deleteExpiredCredentialsJob = defineJob({
  name: 'delete-expired-credentials',
  intervalSeconds: 3600,
  async handler(_data, {pool, clock}) {
    await deleteExpiredCodes(pool, clock.now());
    await deleteExpiredSessions(pool, clock.now());
  },
});

export const authJobs: JobDefinition[] = [deleteExpiredCredentialsJob];
