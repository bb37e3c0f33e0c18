import {expect, it} from 'vitest';
import {createAdminTestContext} from '../admin/testing/adminTestContext.js';
import {BATCH_SIZE} from '../database/bulk.js';
import {createBoxOfficeFixture} from '../testing/boxOffice.js';
import {waitUntilBlocked} from '../testing/locks.js';
import {findOrCreateUser} from '../users/queries.js';

const {context, admin} = await createAdminTestContext();

/** Sells one ticket while an import is blocked in its second batch. */
async function sellDuringImport(capacity) {
  const office = await createBoxOfficeFixture(context, {capacity});
  const emails = Array.from(
    {length: BATCH_SIZE + 1},
    (_, index) => `fan${index}-${capacity}@example.org`,
  );
  const file = admin.writeFile([
    'email,type',
    ...emails.map(email => `${email},Adult`),
  ]);
  const {importing, sale} = await context.runInTransaction(
    async transaction => {
      await findOrCreateUser(transaction, emails.at(-1));
      const importing = admin.runCommand(
        'tickets',
        'import',
        file,
        '--school',
        office.school.id,
      );
      await waitUntilBlocked(context.pool);
      const sale = await context
        .createClient(office.seller)
        .post('/orders')
        .send(office.createCashOrder());
      return {importing, sale};
    },
  );
  return {office, sale, importResult: await importing};
}

it('sells a type while an import of it is saving', async () => {
  const {sale} = await sellDuringImport(2 * BATCH_SIZE);

  expect(sale.status).toBe(200);
});

it('imports nothing if a concurrent sale leaves too few tickets', async () => {
  const {office, importResult} = await sellDuringImport(BATCH_SIZE + 1);

  expect(importResult.errorOutput).toContain('Sold out');
  expect(await office.countRows('tickets')).toBe(1);
});
