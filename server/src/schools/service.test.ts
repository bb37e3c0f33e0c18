import {describe, expect, it} from 'vitest';
import {
  createInactiveSchoolFixture,
  createSchoolFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {getSchool, upsertSchools} from './queries.js';
import {activateSchool} from './service.js';
import {getPublicKey, SigningKeyStore} from './signingKeys.js';

const context = await createTestContext();
const OTHER_SECRET = 'another-secret-with-32-characters!';

function runActivation(schoolId, profile, dependencies = context) {
  return context.runInTransaction(transaction =>
    activateSchool(transaction, dependencies, schoolId, profile),
  );
}

describe('activateSchool', () => {
  it('sets the profile', async () => {
    const school = await runActivation(
      await createInactiveSchoolFixture(context),
      {mascot: 'Hawks', color: '#1f55b5', timezone: 'America/Denver'},
    );

    expect(school).toMatchObject({
      active: true,
      mascot: 'Hawks',
      color: '#1F55B5',
      timezone: 'America/Denver',
      logoUrl: null,
    });
  });

  it('keeps the key and the omitted fields when repeated', async () => {
    const {id} = await createSchoolFixture(context, {mascot: 'Hawks'});
    const publicKey = await getPublicKey(context.pool, id);

    const school = await runActivation(id, {color: '#000000'});

    expect(school.mascot).toBe('Hawks');
    expect(await getPublicKey(context.pool, id)).toBe(publicKey);
  });

  it.each([
    {timezone: 'Central'},
    {timezone: 'CET'},
    {color: 'blue'},
    {logoUrl: 'http://example.org/logo.png'},
  ])('refuses %j', async profile => {
    const schoolId = await createInactiveSchoolFixture(context);

    await expect(runActivation(schoolId, profile)).rejects.toThrow(
      `school.${Object.keys(profile)[0]}`,
    );
  });

  it('refuses an unknown school', async () => {
    await expect(runActivation('unknown', {})).rejects.toMatchObject({
      status: 404,
    });
  });

  it("refuses a SERVER_SECRET that is not the database's", async () => {
    await createSchoolFixture(context);
    const dependencies = {
      ...context,
      signingKeys: new SigningKeyStore(OTHER_SECRET),
    };

    await expect(
      runActivation(
        await createInactiveSchoolFixture(context),
        {},
        dependencies,
      ),
    ).rejects.toThrow('SERVER_SECRET');
  });
});

describe('signing keys', () => {
  it('differ between schools', async () => {
    const first = await createSchoolFixture(context);
    const second = await createSchoolFixture(context);

    expect(await getPublicKey(context.pool, first.id)).not.toBe(
      await getPublicKey(context.pool, second.id),
    );
  });

  it('are not stored in the clear', async () => {
    const {id} = await createSchoolFixture(context);
    const privateKey = await context.signingKeys.getPrivateKey(
      context.pool,
      id,
    );

    const {rows} = await context.pool.query(
      'SELECT encrypted_private_key FROM school_keys WHERE school_id = $1',
      [id],
    );

    const seed = Buffer.from(privateKey.export({format: 'jwk'}).d, 'base64url');
    expect(rows[0].encrypted_private_key.includes(seed)).toBe(false);
  });
});

describe('upsertSchools', () => {
  const entry = {
    name: 'Old Name',
    city: 'Riverton',
    state: 'KS',
    lat: 37,
    lng: -94,
    timezone: 'America/Chicago',
  };

  it('renames an active school without deactivating it or changing its time zone', async () => {
    const {id} = await createSchoolFixture(context, {
      sourceId: 'renamed',
      timezone: 'America/Denver',
    });

    await upsertSchools(context.pool, [
      {...entry, sourceId: 'renamed', name: 'New Name'},
    ]);

    expect(await getSchool(context.pool, id)).toMatchObject({
      name: 'New Name',
      active: true,
      timezone: 'America/Denver',
    });
  });

  it('reports no change for an identical entry', async () => {
    await upsertSchools(context.pool, [{...entry, sourceId: 'identical'}]);

    expect(
      await upsertSchools(context.pool, [{...entry, sourceId: 'identical'}]),
    ).toEqual([]);
  });
});
