import {describe, expect, it} from 'vitest';
import {
  createSchoolFixture,
  createUserFixture,
} from '../src/testing/fixtures.js';
import {createTestContext} from '../src/testing/testContext.js';
import {listMutations} from './testing/mutations.js';
import {createRequest, operations} from './testing/operations.js';
import {createValidRequests} from './testing/validRequests.js';

const context = await createTestContext();
const {school, client, createInput} = await createValidRequests(context);

const otherSchool = await createSchoolFixture(context);
const otherStaff = await createUserFixture(context, otherSchool, {
  roles: ['gate', 'boxoffice'],
});
const fan = await createUserFixture(context, school);

function sendValidRequest(sender, operation) {
  return createRequest(sender, operation, createInput(operation.id));
}

function isClientError({status, body}) {
  return status >= 400 && status < 500 && typeof body.code === 'string';
}

function listInputMutations(operation) {
  const input = createInput(operation.id);
  return Object.entries(operation.schemas)
    .filter(([, schema]) => schema !== undefined)
    .flatMap(([part, schema]) =>
      listMutations(schema, input[part], part === 'body').map(
        (mutation, index) => ({
          ...mutation,
          location: part + mutation.location,
          // Built from a new input, so that no idempotency check answers first.
          createInput() {
            const newInput = createInput(operation.id);
            const {value} = listMutations(
              schema,
              newInput[part],
              part === 'body',
            )[index];
            return {...newInput, [part]: value};
          },
        }),
      ),
    );
}

/** Sends each mutation, and describes those whose response is not acceptable. */
async function listFailures(operation, mutations, isAcceptable) {
  const failures = [];
  for (const mutation of mutations) {
    const response = await createRequest(
      client,
      operation,
      mutation.createInput(),
    );
    if (!isAcceptable(response)) {
      failures.push(
        `${mutation.location}: ${response.status} ${response.text}`,
      );
    }
  }
  return failures;
}

it('leaves only sign-in, the directory, health and pass downloads public', () => {
  const publicOperations = operations.filter(({isProtected}) => !isProtected);

  expect(publicOperations.map(({title}) => title).sort()).toEqual([
    'GET /health',
    'GET /health/ready',
    'GET /schools',
    'GET /wallet-passes/{token}',
    'POST /auth/code',
    'POST /auth/verify',
  ]);
});

describe.each(operations.filter(({isProtected}) => isProtected))(
  '$title',
  operation => {
    it('refuses a missing token', async () => {
      await sendValidRequest(context.createClient(), operation).expect(401);
    });

    it('refuses an unknown token', async () => {
      await sendValidRequest(
        context.createClient({token: 'a'.repeat(43)}),
        operation,
      ).expect(401);
    });
  },
);

describe.each(operations.filter(({staffRole}) => staffRole))(
  '$title',
  operation => {
    it("accepts the school's staff", async () => {
      const staff = await createUserFixture(context, school, {
        roles: [operation.staffRole],
      });

      await sendValidRequest(context.createClient(staff), operation).expect(
        200,
      );
    });

    it('refuses a fan', async () => {
      await sendValidRequest(context.createClient(fan), operation).expect(403);
    });

    it('refuses staff with only the other role', async () => {
      const roles = ['gate', 'boxoffice'].filter(
        role => role !== operation.staffRole,
      );
      const staff = await createUserFixture(context, school, {roles});

      await sendValidRequest(context.createClient(staff), operation).expect(
        403,
      );
    });

    it("refuses another school's staff", async () => {
      await sendValidRequest(
        context.createClient(otherStaff),
        operation,
      ).expect(403);
    });
  },
);

describe.each(
  operations.filter(operation => listInputMutations(operation).length > 0),
)('$title', operation => {
  const mutations = listInputMutations(operation);

  it('has a well-formed request in validRequests.ts', async () => {
    const response = await sendValidRequest(client, operation);

    expect(response.body.code).not.toBe('invalid_request');
  });

  it('answers 4xx to each value that its schema forbids', async () => {
    const invalidMutations = mutations.filter(({isInvalid}) => isInvalid);

    expect(
      await listFailures(operation, invalidMutations, isClientError),
    ).toEqual([]);
  });

  it('answers no 5xx to an extreme value', async () => {
    const unusualMutations = mutations.filter(({isInvalid}) => !isInvalid);

    expect(
      await listFailures(
        operation,
        unusualMutations,
        ({status}) => status < 500,
      ),
    ).toEqual([]);
  });
});

describe.each(operations.filter(({schemas}) => schemas.body))(
  '$title',
  operation => {
    it.each([
      ['a missing body', undefined, 400],
      ['truncated JSON', Buffer.from('{"id":'), 400],
      ['a body over 256 KB', {padding: 'x'.repeat(257 * 1024)}, 413],
    ])('refuses %s', async (_description, body, status) => {
      await createRequest(client, operation, {
        ...createInput(operation.id),
        body,
      }).expect(status);
    });
  },
);

it.each(operations.filter(({path}) => path.includes('{')))(
  '$title refuses a path that is not valid percent-encoding',
  async ({method, path}) => {
    await client[method](path.replace(/\{\w+\}/g, '%E0%A4%A')).expect(400);
  },
);
