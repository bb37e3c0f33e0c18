import {expect} from '@playwright/test';
import type {Device} from './Device';

const VERDICT_NAME = /^(ACCEPT|REJECT|NOT SAVED)\./;

export async function openScannerSetup({page}: Device): Promise<void> {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: /Staff mode/}).click();
  await page.getByRole('button', {name: /^Gate scanner/}).click();
}

/** Starts scanning for the preselected game, from the setup screen. */
export async function startScanning(
  {page}: Device,
  gateName = 'North gate',
): Promise<void> {
  await page.getByRole('radio', {name: gateName}).click();
  await page.getByRole('button', {name: 'Start scanning'}).click();
}

export async function openScanner(
  device: Device,
  gateName?: string,
): Promise<void> {
  await openScannerSetup(device);
  await startScanning(device, gateName);
  await expect(
    device.page.getByRole('button', {name: 'Enter ticket number'}),
  ).toBeVisible();
}

/** Taps a verdict away if one is shown. An ACCEPT may clear by itself first. */
export async function dismissVerdict({page}: Device): Promise<void> {
  const verdict = page.getByRole('button', {name: VERDICT_NAME});
  await verdict.evaluateAll(elements =>
    elements.forEach(element => (element as HTMLElement).click()),
  );
  await expect(verdict).toBeHidden();
}

/**
 * Scans text and returns the accessible name of the verdict that follows. It
 * is read inside the page, because an ACCEPT is shown too briefly to poll for.
 */
export async function scanForVerdict(
  device: Device,
  text: string,
): Promise<string> {
  await dismissVerdict(device);
  const observation = await device.page.evaluateHandle(
    pattern => ({
      name: new Promise<string>(resolve => {
        new MutationObserver((_, observer) => {
          const name = [...document.querySelectorAll('[aria-label]')]
            .map(element => element.ariaLabel ?? '')
            .find(label => pattern.test(label));
          if (name) {
            observer.disconnect();
            resolve(name);
          }
        }).observe(document.body, {childList: true, subtree: true});
      }),
    }),
    VERDICT_NAME,
  );
  await device.scanCode(text);
  return observation.evaluate(({name}) => name);
}
