import {describe, expect, it} from 'vitest';
import {
  createEventFixture,
  createSchoolFixture,
  createUniqueEmail,
  createUserFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {grantRole, requireEventRole, revokeRole} from './service.js';

const context = await createTestContext();
const school = await createSchoolFixture(context);
const otherSchool = await createSchoolFixture(context);
const event = await createEventFixture(context, school);
const FORBIDDEN = {status: 403, code: 'forbidden'};

function requireGateRole(user) {
  return requireEventRole(context.pool, user.id, event.id, 'gate');
}

describe('requireEventRole', () => {
  it("admits the event's staff whichever school their profile shows", async () => {
    const staff = await createUserFixture(context, school, {roles: ['gate']});
    await createUserFixture(context, otherSchool, {email: staff.email});

    expect(await requireGateRole(staff)).toEqual(event);
  });

  it("refuses another school's staff who chose the event's school", async () => {
    const staff = await createUserFixture(context, otherSchool, {
      roles: ['gate'],
    });
    await createUserFixture(context, school, {email: staff.email});

    await expect(requireGateRole(staff)).rejects.toMatchObject(FORBIDDEN);
  });

  it('refuses the other role', async () => {
    const staff = await createUserFixture(context, school, {
      roles: ['boxoffice'],
    });

    await expect(requireGateRole(staff)).rejects.toMatchObject(FORBIDDEN);
  });

  it('refuses a revoked role at once', async () => {
    const staff = await createUserFixture(context, school, {roles: ['gate']});

    await revokeRole(context.pool, {
      email: staff.email,
      schoolId: school.id,
      role: 'gate',
    });

    await expect(requireGateRole(staff)).rejects.toMatchObject(FORBIDDEN);
  });
});

describe('grantRole', () => {
  it('reports whether the role is new', async () => {
    const assignment = {
      email: createUniqueEmail(),
      schoolId: school.id,
      role: 'gate',
    };

    expect(await grantRole(context.pool, assignment)).toBe(true);
    expect(await grantRole(context.pool, assignment)).toBe(false);
  });
});
