import {afterAll} from 'vitest';
import {createTestContext} from '../../testing/testContext.js';
import {createAdminClient} from './adminClient.js';

/** A test context, and operator commands on its database and clock. */
export async function createAdminTestContext() {
  const context = await createTestContext();
  const admin = createAdminClient(context.settings.DATABASE_URL, context.clock);
  afterAll(admin.close);
  return {context, admin};
}
