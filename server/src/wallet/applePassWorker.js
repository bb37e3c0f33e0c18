// JavaScript, because a worker thread loads this file without a compiler.
import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {URL} from 'node:url';
import {PKPass} from 'passkit-generator';

const IMAGE_DIRECTORY = new URL('../../assets/apple-pass/', import.meta.url);
const IMAGES = Object.fromEntries(
  ['icon.png', 'icon@2x.png', 'icon@3x.png'].map(fileName => [
    fileName,
    readFileSync(new URL(fileName, IMAGE_DIRECTORY)),
  ]),
);

/**
 * @param {{
 *   passJson: string,
 *   certificates: import('./credentials.js').AppleCredentials['certificates'],
 * }} task
 * @returns {Uint8Array} The signed `.pkpass` archive.
 */
export default function signPass({passJson, certificates}) {
  const files = {...IMAGES, 'pass.json': Buffer.from(passJson)};
  return new PKPass(files, certificates).getAsBuffer();
}
