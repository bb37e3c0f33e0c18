import {describe, expect, it, vi} from 'vitest';
import {createDependencies} from './dependencies.js';
import {defineRoute} from './http/route.js';
import {startServer} from './server.js';
import {createTestContext} from './testing/testContext.js';

const context = await createTestContext({environment: {PORT: '0'}});

describe('startServer', () => {
  it('finishes a request in progress before it stops', async () => {
    let finishRequest;
    const slowRoute = defineRoute({
      method: 'get',
      path: '/slow',
      access: 'public',
      responses: {},
      async handler(_request, {pool}) {
        await new Promise(resolve => (finishRequest = resolve));
        await pool.query('SELECT 1');
        return {status: 204};
      },
    });
    const server = await startServer(createDependencies(context), [slowRoute]);
    const response = fetch(`http://127.0.0.1:${server.port}/slow`);
    await vi.waitUntil(() => finishRequest, {timeout: 10_000});

    const stopped = server.stop();
    finishRequest();

    expect((await response).status).toBe(204);
    await stopped;
  });

  it('names a port that is in use', async () => {
    const PORT = context.server.address().port;

    await expect(
      startServer({...context, settings: {...context.settings, PORT}}),
    ).rejects.toThrow(`Port ${PORT} on 127.0.0.1 is in use`);
  });
});
