import {expect, type Page} from '@playwright/test';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {PHONE_MODELS, type PhoneModel} from '../../dev/preview/phoneModels';
import {findAccessibilityViolations} from './accessibility';
import type {Device} from './Device';
import {getScreenshotSettings} from './screenshotSettings';

const SETTLE_INTERVAL_MS = 80;
const MAX_SETTLE_POLL_COUNT = 15;

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  model: PhoneModel;
  fontScale: number;
}

const LIGHT: Variant = {
  name: 'light',
  colorScheme: 'light',
  model: PHONE_MODELS.standard,
  fontScale: 1,
};
const DARK: Variant = {...LIGHT, name: 'dark', colorScheme: 'dark'};
const SIZE_VARIANTS: Variant[] = [
  {...LIGHT, name: '320', model: PHONE_MODELS.small},
  {...DARK, name: '430', model: PHONE_MODELS.large},
  {...LIGHT, name: 'text200', fontScale: 2},
];

export interface CaptureOptions {
  /** Runs before each variant, to bring back a state that expires, such as a toast. */
  prepare?(): Promise<unknown>;
}

/** Writes the device's current state in each variant or, in a test run, checks it with axe. */
export async function captureState(
  device: Device,
  stateName: string,
  {prepare}: CaptureOptions = {},
): Promise<void> {
  const {page} = device;
  const settings = getScreenshotSettings();
  const sizeVariants = settings?.hasAllSizes ? SIZE_VARIANTS : [];

  for (const variant of [LIGHT, DARK, ...sizeVariants]) {
    await applyVariant(device, variant);
    await prepare?.();
    await waitForStableDom(page);
    const name = `${stateName}-${variant.name}`;

    if (settings) {
      await page.screenshot({
        path: path.join(settings.outputDirectory, `${name}.png`),
      });
    } else {
      // Only colours differ between the schemes.
      const ruleIds = variant === DARK ? ['color-contrast'] : undefined;
      const violations = await findAccessibilityViolations(page, ruleIds);
      expect.soft(violations, `axe findings in ${name}`).toEqual([]);
    }
  }
  await applyVariant(device, LIGHT);
}

async function applyVariant(device: Device, variant: Variant): Promise<void> {
  const {width, height} = variant.model;
  await device.page.emulateMedia({colorScheme: variant.colorScheme});
  await device.page.setViewportSize({width, height});
  await device.setFontScale(variant.fontScale);
}

/** Waits for fonts and onLayout updates. A screen that never stops changing is taken as it is. */
async function waitForStableDom(page: Page): Promise<void> {
  let previousHtml = '';
  for (let pollCount = 0; pollCount < MAX_SETTLE_POLL_COUNT; pollCount++) {
    const html = await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      return document.body.innerHTML;
    });
    if (html === previousHtml) {
      return;
    }
    previousHtml = html;
    await setTimeout(SETTLE_INTERVAL_MS);
  }
}
