import type {DevApi} from '../../dev/devApi';
import type {Scenario as SeededScenario} from '../../server/dev/seed/scenarioTypes';

export interface ScenarioOptions {
  /** The default is "Riverton State" with a unique suffix. */
  schoolName?: string;
}

/** A private copy of the seed, which server/dev/README.md describes. */
export interface Scenario extends SeededScenario {
  emails: Record<keyof SeededScenario['logins'], string>;
}

export async function createScenario(
  devApi: DevApi,
  options: ScenarioOptions = {},
): Promise<Scenario> {
  const {data} = await devApi.client.post<SeededScenario>(
    '/dev/scenarios',
    options,
  );
  const emails = Object.entries(data.logins).map(([name, {user}]) => [
    name,
    user.email,
  ]);
  return {...data, emails: Object.fromEntries(emails)};
}
