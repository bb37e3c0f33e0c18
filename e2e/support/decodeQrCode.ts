import type {Locator, Page} from '@playwright/test';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';

/** Reads a QR code from the pixels of target, as a scanner would. Null when none is legible. */
export async function decodeQrCode(
  target: Page | Locator,
): Promise<string | null> {
  const {data, width, height} = PNG.sync.read(await target.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
