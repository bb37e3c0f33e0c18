import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {startSmtpSink} from '../../dev/smtpSink.js';
import {connectClient} from '../database/pool.js';
import {createId} from '../ids.js';
import {createSmtpMailer} from '../mail/mailer.js';
import {createTestContext} from '../testing/testContext.js';
import {installJobQueues} from './queue.js';
import {startJobWorkers} from './workers.js';

const context = await createTestContext();
const {jobs} = context;

async function createJob(options = {}) {
  const job = {name: createId(), handler: vi.fn(async () => {}), ...options};
  const client = await connectClient(context.settings.DATABASE_URL);
  await installJobQueues(client, [job]);
  await client.end();
  return job;
}

function runAllJobs(job) {
  return jobs.runBatch(job, context, {includeDelayed: true});
}

describe('the job queue', () => {
  it('runs a job once, with its data', async () => {
    const job = await createJob();
    await context.runInTransaction(transaction =>
      jobs.enqueue(job, {id: 'a'}, {transaction}),
    );

    await runAllJobs(job);
    await runAllJobs(job);

    expect(job.handler.mock.calls.map(([data]) => data)).toEqual([{id: 'a'}]);
  });

  it('drops a job whose transaction rolls back', async () => {
    const job = await createJob();

    await expect(
      context.runInTransaction(async transaction => {
        await jobs.enqueue(job, {}, {transaction});
        throw new Error('Expected failure');
      }),
    ).rejects.toThrow();

    expect(await runAllJobs(job)).toBe(0);
  });

  it('retries only the failed job of a batch', async () => {
    const job = await createJob();
    job.handler.mockRejectedValueOnce(new Error('Expected failure'));
    await jobs.enqueue(job, {id: 'a'});
    await jobs.enqueue(job, {id: 'b'});
    await runAllJobs(job);

    await runAllJobs(job);

    const [failedData, , ...retriedData] = job.handler.mock.calls.map(
      ([data]) => data,
    );
    expect(retriedData).toEqual([failedData]);
  });

  it('waits before it retries a failed job', async () => {
    const job = await createJob();
    job.handler.mockRejectedValueOnce(new Error('Expected failure'));
    await jobs.enqueue(job, {});

    await jobs.runBatch(job, context);

    const {rows} = await context.pool.query(
      `SELECT start_after >= started_on + interval '2 seconds' AS "isDelayed"
       FROM pgboss.job WHERE name = $1`,
      [job.name],
    );
    expect(rows).toEqual([{isDelayed: true}]);
  });

  it.each([
    [550, '5.1.1 No such user', 0],
    [450, '4.2.1 Try again later', 1],
    [530, 'Authentication required', 1],
    [554, '5.7.1 Relay access denied', 1],
  ])(
    'after the recipient reply %i %s, retries %i email jobs',
    async (responseCode, text, expectedCount) => {
      const sink = await startSmtpSink({recipientReply: {responseCode, text}});
      onTestFinished(() => sink.stop());
      const mailer = createSmtpMailer({
        SMTP_URL: sink.url,
        MAIL_FROM: 'tickets@example.org',
      });
      const job = await createJob({
        handler: () =>
          mailer.send({to: 'pat@example.org', subject: 'Receipt', text: '$10'}),
      });
      await jobs.enqueue(job, {});

      await runAllJobs(job);

      expect(await runAllJobs(job)).toBe(expectedCount);
    },
  );

  it('refuses a job that has no queue', async () => {
    await expect(jobs.enqueue({name: 'unregistered'}, {})).rejects.toThrow(
      'does not exist',
    );
  });
});

describe('workers', () => {
  it('run a recurring job at start', async () => {
    const job = await createJob({intervalSeconds: 3600});

    const stopWorkers = await startJobWorkers([job], context);

    await vi.waitFor(() => expect(job.handler).toHaveBeenCalled(), {
      timeout: 10_000,
    });
    await stopWorkers();
  });

  it('finish the running job before they stop', async () => {
    let finishJob;
    const job = await createJob({
      handler: () => new Promise(resolve => (finishJob = resolve)),
    });
    await jobs.enqueue(job, {});
    const stopWorkers = await startJobWorkers([job], context);
    await vi.waitUntil(() => finishJob, {timeout: 10_000});

    const stopped = stopWorkers();
    finishJob();
    await stopped;

    const {rows} = await context.pool.query(
      'SELECT state FROM pgboss.job WHERE name = $1',
      [job.name],
    );
    expect(rows).toEqual([{state: 'completed'}]);
  });
});
