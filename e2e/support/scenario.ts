import type {DevApi} from '../../dev/devApi';
import type {School} from '../../src/domain/models';

/** A private copy of the seed, with schools and logins that no other test uses. */
export interface Scenario {
  school: School;
  otherSchool: School;
  emails: Record<'fan' | 'gate' | 'boxOffice' | 'staff' | 'otherStaff', string>;
}

export async function createScenario(devApi: DevApi): Promise<Scenario> {
  const {data} = await devApi.client.post('/dev/scenarios', {});
  return data;
}
