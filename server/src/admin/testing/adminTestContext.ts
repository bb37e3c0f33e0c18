import {afterAll} from 'vitest';
import {createTestContext} from '../../testing/testContext.js';
import {createAdminClient} from './adminClient.js';

/** A test context, and operator commands on its database and clock. */
export async function createAdminTestContext() {
  const context = await createTestContext();
  const admin = createAdminClient(context.settings.DATABASE_URL, context.clock);
  afterAll(admin.close);
  const listSchoolRows = (
    group: string,
    school: {id: string},
    ...options: string[]
  ) => admin.listRows(group, 'list', '--school', school.id, ...options);
  return {context, admin, listSchoolRows};
}
