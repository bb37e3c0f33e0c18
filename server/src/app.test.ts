import {readFile} from 'node:fs/promises';
import {describe, expect, it} from 'vitest';
import {z} from 'zod';
import {generateOpenApiJson} from './http/openApi.js';
import {defineRoute} from './http/route.js';
import {routes} from './routes.js';
import {findFreePort} from './testing/serverProcess.js';
import {createTestContext} from './testing/testContext.js';

const echoRoute = defineRoute({
  method: 'post',
  path: '/echo',
  access: 'public',
  body: z.object({text: z.string()}),
  responses: {},
  async handler({body, ipAddress}, {pool}) {
    const {rows} = await pool.query('SELECT $1::text AS text', [body.text]);
    return {status: 200, body: {...rows[0], ipAddress}};
  },
});

const failingRoute = defineRoute({
  method: 'get',
  path: '/failure',
  access: 'public',
  responses: {},
  handler: async () => {
    throw Object.assign(new Error('Internal cause'), {detail: 'Row value'});
  },
});

const additionalRoutes = [echoRoute, failingRoute];
const context = await createTestContext({additionalRoutes});
const client = context.createClient();
const proxiedContext = await createTestContext({
  additionalRoutes,
  environment: {DATABASE_URL: context.settings.DATABASE_URL, TRUST_PROXY: '1'},
});
const offlineContext = await createTestContext({
  environment: {
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/none`,
  },
});

describe('errors', () => {
  it('names the invalid field', async () => {
    expect(await client.post('/echo').send({text: 1})).toMatchObject({
      status: 400,
      body: {code: 'invalid_request', issues: [{path: 'body.text'}]},
    });
  });

  it('answers 400 for a missing body', async () => {
    expect((await client.post('/echo')).status).toBe(400);
  });

  it('neither echoes nor logs malformed JSON', async () => {
    const response = await client
      .post('/echo')
      .type('json')
      .send('{"number": x5555444433331111}');

    expect(response.status).toBe(400);
    expect(response.text + context.logLines.join('')).not.toContain('x5555');
  });

  it('answers 413 for a body over 256 KB', async () => {
    expect(
      await client.post('/echo').send({text: 'a'.repeat(257 * 1024)}),
    ).toMatchObject({status: 413, body: {code: 'body_too_large'}});
  });

  it('answers 400 for text that PostgreSQL cannot store', async () => {
    expect((await client.post('/echo').send({text: 'a\u0000'})).status).toBe(
      400,
    );
  });

  it('answers 400 for a malformed percent escape', async () => {
    expect((await client.get('/wallet-passes/%E0%A4%A')).status).toBe(400);
  });

  it('answers an unknown path in the error format', async () => {
    expect(await client.get('/dev/inbox')).toMatchObject({
      status: 404,
      body: {code: 'not_found'},
    });
  });

  it("keeps an unexpected error's cause out of the response", async () => {
    const response = await client.get('/failure');

    expect(response).toMatchObject({
      status: 500,
      body: {code: 'internal_error'},
    });
    expect(response.text).not.toContain('Internal cause');
  });

  it("logs an unexpected error's message without its other properties", async () => {
    await client.get('/failure');

    expect(context.logLines.join('')).toContain('Internal cause');
    expect(context.logLines.join('')).not.toContain('Row value');
  });
});

describe('the request log', () => {
  it("omits the fan's location", async () => {
    await client.get('/schools?lat=37.123456&lng=-94.654321');
    await client.get('/health');

    expect(context.logLines.join('')).toContain('/schools');
    expect(context.logLines.join('')).not.toContain('37.123456');
  });
});

describe('X-Forwarded-For', () => {
  it.each([
    ['is ignored by default', context, '127.0.0.1'],
    [
      'gives the address that the trusted proxy saw',
      proxiedContext,
      '192.0.2.2',
    ],
  ])('%s', async (_title, {createClient}, expectedAddress) => {
    const {body} = await createClient()
      .post('/echo')
      .set('X-Forwarded-For', '192.0.2.1, 192.0.2.2')
      .send({text: ''});

    expect(body.ipAddress).toBe(expectedAddress);
  });
});

describe('without the database', () => {
  it.each([
    ['/health', 204],
    ['/health/ready', 503],
    ['/schools', 503],
    ['/me/tickets', 503],
  ])('GET %s answers %i', async (path, expectedStatus) => {
    expect(
      (await offlineContext.createClient({token: 'any'}).get(path)).status,
    ).toBe(expectedStatus);
  });
});

describe('openapi.json', () => {
  it('matches the routes (run "npm run generate:api" if it does not)', async () => {
    const committedJson = await readFile(
      new URL('../openapi.json', import.meta.url),
      'utf8',
    );

    expect(JSON.parse(committedJson)).toEqual(
      JSON.parse(generateOpenApiJson(routes)),
    );
  });
});
