import {afterEach, describe, expect, it, vi} from 'vitest';
import {MINUTE_MS} from '../clock.js';
import {
  createEventFixture,
  createInactiveSchoolFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createTicketTypeFixture,
  createUniqueEmail,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {createCode} from './codes.js';

const context = await createTestContext();
const client = context.createClient();
const school = await createSchoolFixture(context);

function requestCode(email) {
  return client.post('/auth/code').send({email});
}

function verifyCode(email, code, schoolId = school.id) {
  return client.post('/auth/verify').send({email, code, schoolId});
}

function getLastCode() {
  return context.mailer.messages.at(-1).text.match(/\d{6}/)[0];
}

async function startSignIn(email = createUniqueEmail()) {
  await requestCode(email).expect(204);
  const code = getLastCode();
  const wrongCode = String((Number(code) + 1) % 1_000_000).padStart(6, '0');
  return {email, code, wrongCode};
}

/** The rate limiter reads the system time, not the injected clock. */
function advanceSystemTime(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
}

afterEach(() => vi.useRealTimers());

describe('signing in', () => {
  it('creates a fan at the chosen school for a new email', async () => {
    const {email, code} = await startSignIn();

    const {body} = await verifyCode(email, code).expect(200);

    expect(body.user).toMatchObject({
      email,
      schoolId: school.id,
      roles: ['fan'],
      pushEnabled: true,
    });
  });

  it('returns a token that authenticates requests', async () => {
    const {email, code} = await startSignIn();
    const {body} = await verifyCode(email, code);

    const response = await context.createClient(body).get('/me');

    expect(response.body).toEqual(body.user);
  });

  it('finds tickets despite the case and spaces of the typed email', async () => {
    const ticketType = await createTicketTypeFixture(
      context,
      await createEventFixture(context, school),
    );
    const {tickets} = await createPurchaseFixture(context, ticketType, {
      email: 'pat@example.com',
    });
    const {code} = await startSignIn('Pat@Example.com');
    const {body} = await verifyCode(' pat@example.com ', code);

    const response = await context.createClient(body).get('/me/tickets');

    expect(response.body.tickets).toMatchObject([{id: tickets[0].id}]);
  });

  it('accepts a code pasted with a space', async () => {
    const {email, code} = await startSignIn();

    const response = await verifyCode(
      email,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.status).toBe(200);
  });

  it('accepts a code that starts with 0', async () => {
    const email = createUniqueEmail();
    const code = await vi.waitUntil(
      async () => (await createCode(context, email)).match(/^0\d{5}$/)?.[0],
      {interval: 1, timeout: 20_000},
    );

    const response = await verifyCode(email, code);

    expect(response.status).toBe(200);
  });

  it('accepts a code only once', async () => {
    const {email, code} = await startSignIn();

    const responses = await Promise.all([
      verifyCode(email, code),
      verifyCode(email, code),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
  });

  it("refuses another email's code", async () => {
    const {code} = await startSignIn();

    const response = await verifyCode(createUniqueEmail(), code);

    expect(response.body.code).toBe('code_expired');
  });

  it('accepts a code just before 10 minutes have passed', async () => {
    const {email, code} = await startSignIn();
    context.clock.advance(10 * MINUTE_MS - 1);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('refuses a code after 10 minutes', async () => {
    const {email, code} = await startSignIn();
    context.clock.advance(10 * MINUTE_MS);

    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('refuses an inactive school', async () => {
    const {email, code} = await startSignIn();

    const response = await verifyCode(
      email,
      code,
      await createInactiveSchoolFixture(context),
    );

    expect(response).toMatchObject({
      status: 422,
      body: {code: 'school_inactive'},
    });
  });

  it('keeps the code usable after an unknown schoolId', async () => {
    const {email, code} = await startSignIn();
    await verifyCode(email, code, 'A'.repeat(16)).expect(404);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it.each([
    '',
    'pat',
    'pat@',
    'pat@example',
    'a@example.org, b@example.org',
    'a@example.org\r\nBcc: b@example.org',
  ])('refuses the email %j', async email => {
    expect((await requestCode(email)).body.code).toBe('invalid_request');
  });

  it.each(["o'brien@example.org", 'pat+tickets@mail.example.k12.ks.us'])(
    'accepts the email %s',
    async email => {
      expect((await requestCode(email)).status).toBe(204);
    },
  );

  it('logs neither the email, the code nor the token', async () => {
    const {email, code} = await startSignIn();
    const {body} = await verifyCode(email, code);
    await context.createClient(body).get('/me');

    const log = context.logLines.join('');

    expect(log).toContain('/auth/verify');
    expect(log).not.toMatch(new RegExp(`${email}|"${code}|${body.token}`));
  });
});

describe('wrong codes', () => {
  it('reports the attempts that remain', async () => {
    const {email, wrongCode} = await startSignIn();

    const response = await verifyCode(email, wrongCode);

    expect(response).toMatchObject({
      status: 400,
      body: {code: 'invalid_code', attemptsRemaining: 4},
    });
  });

  it('accepts the right code after 4 wrong ones', async () => {
    const {email, code, wrongCode} = await startSignIn();
    await Promise.all(
      Array.from({length: 4}, () => verifyCode(email, wrongCode)),
    );

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('refuses the right code after 5 wrong ones', async () => {
    const {email, code, wrongCode} = await startSignIn();
    await Promise.all(
      Array.from({length: 5}, () => verifyCode(email, wrongCode)),
    );

    expect((await verifyCode(email, code)).body.code).toBe('code_locked');
  });

  it('counts concurrent attempts exactly', async () => {
    const {email, wrongCode} = await startSignIn();

    const responses = await Promise.all(
      Array.from({length: 20}, () => verifyCode(email, wrongCode)),
    );

    expect(
      responses.flatMap(({body}) => body.attemptsRemaining ?? []).sort(),
    ).toEqual([1, 2, 3, 4]);
  });

  it('unlocks with a new code', async () => {
    const {email, wrongCode} = await startSignIn();
    await Promise.all(
      Array.from({length: 5}, () => verifyCode(email, wrongCode)),
    );
    advanceSystemTime(30_000);
    const {code} = await startSignIn(email);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('refuses a code that a new one replaced', async () => {
    const {email, code} = await startSignIn();
    await vi.waitUntil(async () => (await createCode(context, email)) !== code);

    expect((await verifyCode(email, code)).body.code).toBe('invalid_code');
  });
});

describe('limits', () => {
  it('refuses a second code within 30 seconds, and says when to retry', async () => {
    advanceSystemTime(0);
    const {email} = await startSignIn();
    advanceSystemTime(6000);

    expect(await requestCode(email)).toMatchObject({
      status: 429,
      headers: {'retry-after': '24'},
      body: {code: 'rate_limited', retryAfterSeconds: 24},
    });
  });

  it('sends a new code at once after the last one was used', async () => {
    const {email, code} = await startSignIn();
    await verifyCode(email, code).expect(200);

    expect((await requestCode(email)).status).toBe(204);
  });

  it('refuses an 11th code within an hour', async () => {
    const email = createUniqueEmail();
    for (let index = 0; index < 10; index++) {
      await startSignIn(email);
      advanceSystemTime(30_000);
    }

    expect((await requestCode(email)).status).toBe(429);
  });

  it('reports the hourly wait again when a refused request is repeated', async () => {
    const email = createUniqueEmail();
    for (let index = 0; index < 10; index++) {
      await startSignIn(email);
      advanceSystemTime(30_000);
    }
    await requestCode(email).expect(429);

    const {body} = await requestCode(email);

    expect(body.retryAfterSeconds).toBeGreaterThan(30);
  });

  it('admits 5,000 sign-ins from one address', async () => {
    const {codesPerAddress, verificationsPerAddress} = context.rateLimits;
    await codesPerAddress.consume('stadium');
    await verificationsPerAddress.consume('stadium');
    await context.pool.query(
      `UPDATE rate_limits SET points = 5000 WHERE key LIKE '%:stadium'`,
    );

    await expect(codesPerAddress.consume('stadium')).resolves.toBeUndefined();
    await expect(
      verificationsPerAddress.consume('stadium'),
    ).resolves.toBeUndefined();
  });

  it('answers 503 when the mail cannot be sent', async () => {
    context.mailer.isAvailable = false;

    expect(await requestCode(createUniqueEmail())).toMatchObject({
      status: 503,
      body: {code: 'mail_unavailable'},
    });
  });

  it('allows an immediate retry after a mail failure', async () => {
    const email = createUniqueEmail();
    context.mailer.isAvailable = false;
    await requestCode(email);
    context.mailer.isAvailable = true;

    expect((await requestCode(email)).status).toBe(204);
  });

  it('leaves no code to guess after a mail failure', async () => {
    const email = createUniqueEmail();
    context.mailer.isAvailable = false;
    await requestCode(email);

    expect((await verifyCode(email, '000000')).body.code).toBe('code_expired');
  });
});
