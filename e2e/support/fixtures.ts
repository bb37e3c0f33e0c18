import {test as baseTest, expect, type BrowserContext} from '@playwright/test';
import {createDevApi, type DevApi} from '../../dev/devApi';
import type {StackAddresses} from '../../dev/stack/startScratchStack';
import {captureState, type CaptureOptions} from './captureState';
import {ConsoleMonitor} from './ConsoleMonitor';
import {Device} from './Device';
import {createScenario, type Scenario, type ScenarioOptions} from './scenario';

export interface TestOptions {
  scenarioOptions: ScenarioOptions;
}

interface TestFixtures extends TestOptions {
  scenario: Scenario;
  /** The phone that `page` shows. The app starts on device.launch(). */
  device: Device;
  /** Creates another phone, with its own storage. */
  createDevice(): Promise<Device>;
  /** Records the current state of device under stateName. */
  capture(stateName: string, options?: CaptureOptions): Promise<void>;
  consoleMonitor: ConsoleMonitor;
}

interface WorkerFixtures {
  stack: StackAddresses;
  devApi: DevApi;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  stack: [
    ({}, provide) => provide(JSON.parse(process.env.STACK_ADDRESSES!)),
    {scope: 'worker'},
  ],

  devApi: [
    ({stack}, provide) => provide(createDevApi(stack.apiUrl)),
    {scope: 'worker'},
  ],

  scenarioOptions: [{}, {option: true}],

  scenario: async ({devApi, scenarioOptions}, provide) =>
    provide(await createScenario(devApi, scenarioOptions)),

  consoleMonitor: [
    async ({context}, provide) => {
      const monitor = new ConsoleMonitor();
      monitor.observeContext(context);
      await provide(monitor);
      expect(monitor.getUnexpectedErrors(), 'console errors').toEqual([]);
    },
    {auto: true},
  ],

  device: ({page, stack}, provide) => provide(new Device(page, stack)),

  createDevice: async ({browser, stack, consoleMonitor}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      consoleMonitor.observeContext(context);
      return new Device(await context.newPage(), stack);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  capture: ({device}, provide) =>
    provide((stateName, options) => captureState(device, stateName, options)),
});
