import type {DevApi} from '../../dev/devApi';
import type {School, Ticket, User} from '../../src/domain/models';

type LoginName = 'fan' | 'gate' | 'boxOffice' | 'staff' | 'otherStaff';

export interface ScenarioOptions {
  /** The default is "Riverton State" with a unique suffix. */
  schoolName?: string;
}

/** A private copy of the seed. server/dev/README.md lists the keys of its records. */
export interface Scenario {
  school: School;
  otherSchool: School;
  logins: Record<LoginName, {token: string; user: User}>;
  emails: Record<LoginName, string>;
  eventIds: Record<string, string>;
  ticketTypeIds: Record<string, string>;
  planIds: Record<string, string>;
  tickets: Record<
    string,
    Pick<Ticket, 'id' | 'number' | 'eventId' | 'qrPayload'>
  >;
}

export async function createScenario(
  devApi: DevApi,
  options: ScenarioOptions = {},
): Promise<Scenario> {
  const {data} = await devApi.client.post('/dev/scenarios', options);
  const emails = Object.entries<{user: User}>(data.logins).map(
    ([name, {user}]) => [name, user.email],
  );
  return {...data, emails: Object.fromEntries(emails)};
}
