import {spawnSync} from 'node:child_process';
import {createHash, createPublicKey} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {strFromU8, unzipSync} from 'fflate';
import {jwtVerify} from 'jose';
import {afterAll, describe, expect, it} from 'vitest';
import {generateWalletCredentials} from '../../dev/walletCredentials.js';
import {MINUTE_MS} from '../clock.js';
import {updateEvent} from '../events/service.js';
import {
  createEventFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createSeasonFixture,
  createTicketFixture,
  createTicketTypeFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {voidTicket} from '../tickets/revocation.js';

const walletCredentials = await generateWalletCredentials();
const context = await createTestContext({walletCredentials});
const unconfiguredContext = await createTestContext({
  environment: {DATABASE_URL: context.settings.DATABASE_URL},
});
const directory = mkdtempSync(join(tmpdir(), 'homestand-pass-'));
afterAll(() => rmSync(directory, {recursive: true}));

function requestPass({fan, ticket}, platform, {createClient} = context) {
  return createClient(fan)
    .post(`/tickets/${ticket.id}/wallet-pass`)
    .send({platform});
}

function downloadUrl(url) {
  return context.createClient().get(new URL(url).pathname).responseType('blob');
}

async function getApplePassFiles(fixture) {
  const {body} = await requestPass(fixture, 'apple').expect(200);
  const response = await downloadUrl(body.url).expect(
    'Content-Type',
    'application/vnd.apple.pkpass',
  );
  return unzipSync(response.body);
}

async function getApplePass(fixture) {
  return JSON.parse(strFromU8((await getApplePassFiles(fixture))['pass.json']));
}

async function getGooglePass(fixture) {
  const {body} = await requestPass(fixture, 'google').expect(200);
  const {payload: claims} = await jwtVerify(
    body.jwt,
    createPublicKey(walletCredentials.google.privateKey),
  );
  const [passClass] = claims.payload.eventTicketClasses;
  const [passObject] = claims.payload.eventTicketObjects;
  return {jwt: body.jwt, claims, passClass, passObject};
}

function verifyWithOpenSsl(signature, manifest) {
  writeFileSync(join(directory, 'signature'), signature);
  writeFileSync(join(directory, 'manifest.json'), manifest);
  writeFileSync(
    join(directory, 'authority.pem'),
    walletCredentials.apple.certificates.wwdr,
  );
  const options =
    'cms -verify -binary -inform DER -purpose any -in signature -content manifest.json -CAfile authority.pem';
  return spawnSync('openssl', options.split(' '), {
    cwd: directory,
    encoding: 'utf8',
  }).stderr;
}

/** Game 5 of the season starts on November 13 at 21:00 UTC, after daylight saving ends. */
async function createFifthSeasonPass() {
  const school = await createSchoolFixture(context, {color: '#1F55B5'});
  const fan = await createUserFixture(context, school);
  const {ticketType} = await createSeasonFixture(context, school, {
    eventCount: 6,
  });
  const {tickets} = await createPurchaseFixture(context, ticketType, {
    email: fan.email,
    seat: 'Sec 104 · Row F · Seat 12',
  });
  return {fan, ticket: tickets[4]};
}

async function createTicketWithText(text, color) {
  const school = await createSchoolFixture(context, {name: text, color});
  const fan = await createUserFixture(context, school);
  const event = await createEventFixture(context, school, {opponent: text});
  const type = await createTicketTypeFixture(context, event, {
    name: text.slice(0, 80),
    gate: text.slice(0, 40),
  });
  const {tickets} = await createPurchaseFixture(context, type, {
    email: fan.email,
    seat: text,
  });
  return {fan, ticket: tickets[0]};
}

describe('an Apple pass', () => {
  it('has a signature that OpenSSL verifies', async () => {
    const files = await getApplePassFiles(await createTicketFixture(context));

    expect(verifyWithOpenSsl(files.signature, files['manifest.json'])).toMatch(
      /verification successful/i,
    );
  });

  it('fails verification once altered', async () => {
    const files = await getApplePassFiles(await createTicketFixture(context));
    const alteredManifest = strFromU8(files['manifest.json']).replace(
      /[0-9a-f]{40}/,
      '0'.repeat(40),
    );

    expect(verifyWithOpenSsl(files.signature, alteredManifest)).toMatch(
      /verification failure/i,
    );
  });

  it('lists the hash of pass.json and each icon in its manifest', async () => {
    const files = await getApplePassFiles(await createTicketFixture(context));

    const expectedEntries = [
      'pass.json',
      'icon.png',
      'icon@2x.png',
      'icon@3x.png',
    ].map(name => [name, createHash('sha1').update(files[name]).digest('hex')]);
    expect(JSON.parse(strFromU8(files['manifest.json']))).toEqual(
      Object.fromEntries(expectedEntries),
    );
  });

  it('has the keys that Wallet requires', async () => {
    const fixture = await createTicketFixture(context);

    expect(await getApplePass(fixture)).toMatchObject({
      formatVersion: 1,
      serialNumber: fixture.ticket.id,
      passTypeIdentifier: walletCredentials.apple.passTypeId,
      teamIdentifier: walletCredentials.apple.teamId,
      organizationName: 'Riverton State',
      description: 'Riverton State ticket: Football vs Lakeview Tech',
      groupingIdentifier: fixture.event.id,
    });
  });

  it("shows game 5's QR, school time, seat and colour for game 5 of a season", async () => {
    const fixture = await createFifthSeasonPass();

    expect(await getApplePass(fixture)).toMatchObject({
      barcodes: [
        {
          format: 'PKBarcodeFormatQR',
          messageEncoding: 'iso-8859-1',
          message: fixture.ticket.qrPayload,
        },
      ],
      relevantDate: '2027-11-13T21:00:00.000Z',
      backgroundColor: 'rgb(31, 85, 181)',
      foregroundColor: 'rgb(255, 255, 255)',
      eventTicket: {
        headerFields: [{value: 'Nov 13, 2027', label: '3:00 PM CST'}],
        auxiliaryFields: [{value: 'Any'}, {value: 'Sec 104 · Row F · Seat 12'}],
      },
    });
  });

  it('uses black text on a light school colour', async () => {
    const pass = await getApplePass(
      await createTicketWithText('Gold State', '#FFC83D'),
    );

    expect(pass.foregroundColor).toBe('rgb(0, 0, 0)');
  });

  it('keeps markup and quotes as text', async () => {
    const pass = await getApplePass(await createTicketWithText('=<b>"A"</b>'));

    expect(pass.eventTicket.primaryFields[0].value).toBe('vs =<b>"A"</b>');
  });
});

describe("an Apple pass's URL", () => {
  it('expires after 5 minutes', async () => {
    const {body} = await requestPass(
      await createTicketFixture(context),
      'apple',
    );
    context.clock.advance(5 * MINUTE_MS);

    expect((await downloadUrl(body.url)).status).toBe(404);
  });

  it('is refused once altered', async () => {
    const {body} = await requestPass(
      await createTicketFixture(context),
      'apple',
    );

    expect(
      (await downloadUrl(body.url.replace(/[^.]+$/, 'A'.repeat(43)))).status,
    ).toBe(404);
  });

  it('stops working when the ticket is voided', async () => {
    const fixture = await createTicketFixture(context);
    const {body} = await requestPass(fixture, 'apple');
    await context.runInTransaction(transaction =>
      voidTicket(transaction, fixture.ticket.id),
    );

    expect((await downloadUrl(body.url)).status).toBe(409);
  });
});

describe('a Google pass', () => {
  it('is a signed save request with the fields that Google requires', async () => {
    const {claims, passClass, passObject} = await getGooglePass(
      await createTicketFixture(context),
    );

    expect(claims).toMatchObject({
      iss: walletCredentials.google.serviceAccountEmail,
      aud: 'google',
      typ: 'savetowallet',
      origins: [],
      iat: expect.any(Number),
    });
    expect(passClass).toMatchObject({
      id: expect.stringMatching(/^\d+\.[\w-]+$/),
      issuerName: 'Riverton State',
      reviewStatus: 'UNDER_REVIEW',
      eventName: {defaultValue: {value: 'Football vs Lakeview Tech'}},
    });
    expect(passObject).toMatchObject({classId: passClass.id, state: 'ACTIVE'});
  });

  it("shows game 5's QR, school time, seat and colour for game 5 of a season", async () => {
    const fixture = await createFifthSeasonPass();

    expect(await getGooglePass(fixture)).toMatchObject({
      passClass: {
        dateTime: {start: '2027-11-13T15:00:00-06:00'},
        hexBackgroundColor: '#1F55B5',
      },
      passObject: {
        barcode: {type: 'QR_CODE', value: fixture.ticket.qrPayload},
        seatInfo: {seat: {defaultValue: {value: 'Sec 104 · Row F · Seat 12'}}},
      },
    });
  });

  it.each(['W', 'é', '校', '"'])(
    'stays under 1,800 characters with the longest names of %s',
    async character => {
      const {jwt} = await getGooglePass(
        await createTicketWithText(character.repeat(120)),
      );

      expect(jwt.length).toBeLessThan(1800);
    },
  );

  it('has a new class after the game is rescheduled', async () => {
    const fixture = await createTicketFixture(context);
    const before = await getGooglePass(fixture);
    await context.runInTransaction(transaction =>
      updateEvent(transaction, context, fixture.event.id, {
        startsAt: '2027-12-01T01:00:00Z',
      }),
    );

    expect((await getGooglePass(fixture)).passClass.id).not.toBe(
      before.passClass.id,
    );
  });
});

describe.each(['apple', 'google'])('a request for platform %s', platform => {
  it("answers 404 for another user's ticket", async () => {
    const {school, ticket} = await createTicketFixture(context);
    const fan = await createUserFixture(context, school);

    expect((await requestPass({fan, ticket}, platform)).status).toBe(404);
  });

  it('refuses a voided ticket', async () => {
    const fixture = await createTicketFixture(context);
    await context.runInTransaction(transaction =>
      voidTicket(transaction, fixture.ticket.id),
    );

    expect((await requestPass(fixture, platform)).body.code).toBe(
      'ticket_not_valid',
    );
  });

  it('answers 503 without credentials', async () => {
    const response = await requestPass(
      await createTicketFixture(context),
      platform,
      unconfiguredContext,
    );

    expect(response).toMatchObject({
      status: 503,
      body: {code: 'wallet_unavailable'},
    });
  });
});

describe('PUT /tickets/:id/wallet-added', () => {
  it('sets walletAdded', async () => {
    const {fan, ticket} = await createTicketFixture(context);
    const client = context.createClient(fan);

    await client.put(`/tickets/${ticket.id}/wallet-added`).expect(204);

    expect((await client.get('/me/tickets')).body.tickets[0].walletAdded).toBe(
      true,
    );
  });

  it("answers 404 for another user's ticket", async () => {
    const {school, ticket} = await createTicketFixture(context);
    const client = context.createClient(
      await createUserFixture(context, school),
    );

    expect(
      (await client.put(`/tickets/${ticket.id}/wallet-added`)).status,
    ).toBe(404);
  });
});
