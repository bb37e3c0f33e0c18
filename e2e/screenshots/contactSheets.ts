import {chromium} from '@playwright/test';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {getLaunchOptions} from '../support/browser';

const SHEET_STYLE = `
  main {display: inline-flex; gap: 24px; padding: 24px; background: #d9dae0}
  figure {margin: 0; font: 600 14px sans-serif; text-align: center}
  img {display: block; margin-bottom: 20px; zoom: 0.5; outline: 8px solid #0d0e11; border-radius: 24px}`;

/** Writes the screenshots modified since startTime side by side, as sheets/N.png. */
export async function writeContactSheets(
  directory: string,
  startTime: number,
  imagesPerSheet: number,
): Promise<void> {
  const imagePaths = readdirSync(directory)
    .filter(name => name.endsWith('.png'))
    .map(name => path.join(directory, name))
    .filter(imagePath => statSync(imagePath).mtimeMs >= startTime)
    .sort((first, second) =>
      getStateName(first).localeCompare(getStateName(second)),
    );

  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({viewport: {width: 2200, height: 1100}});
  for (let start = 0; start < imagePaths.length; start += imagesPerSheet) {
    const figures = imagePaths.slice(start, start + imagesPerSheet);
    await page.setContent(
      `<style>${SHEET_STYLE}</style><main>${figures.map(renderFigure).join('')}</main>`,
    );
    const sheetPath = path.join(
      directory,
      `sheets/${start / imagesPerSheet + 1}.png`,
    );
    await page.locator('main').screenshot({path: sheetPath});
    console.log(`${sheetPath}: ${figures.map(getImageName).join(', ')}`);
  }
  await browser.close();
}

function getImageName(imagePath: string): string {
  return path.basename(imagePath, '.png');
}

/** An image's name is its state's name, a hyphen and its variant's name. */
function getStateName(imagePath: string): string {
  return getImageName(imagePath).replace(/-[^-]+$/, '');
}

function renderFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure><img src="${source}">${getImageName(imagePath)}</figure>`;
}
