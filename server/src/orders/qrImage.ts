import {PNG} from 'pngjs';
import QRCode from 'qrcode';

const PIXELS_PER_MODULE = 5;
const QUIET_ZONE_MODULE_COUNT = 4;
const BLACK = 0;
const WHITE = 255;
const GRAYSCALE_COLOR_TYPE = 0;
const UP_FILTER_TYPE = 2;

/**
 * Draws `payload` as a black-on-white PNG with its quiet zone. qrcode's own
 * writer, which has no greyscale or filter option, takes several times the CPU.
 */
export function renderQrCode(payload: string): Buffer {
  const {modules} = QRCode.create(payload, {errorCorrectionLevel: 'M'});
  const toPixels = (moduleIndex: number) =>
    (moduleIndex + QUIET_ZONE_MODULE_COUNT) * PIXELS_PER_MODULE;
  const width = toPixels(modules.size + QUIET_ZONE_MODULE_COUNT);
  const pixels = Buffer.alloc(width * width, WHITE);

  for (let row = 0; row < modules.size; row++) {
    const line = Buffer.alloc(width, WHITE);
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        line.fill(BLACK, toPixels(column), toPixels(column + 1));
      }
    }
    pixels.fill(line, toPixels(row) * width, toPixels(row + 1) * width);
  }

  const image = new PNG({width, height: width});
  image.data = pixels;
  return PNG.sync.write(image, {
    colorType: GRAYSCALE_COLOR_TYPE,
    inputColorType: GRAYSCALE_COLOR_TYPE,
    inputHasAlpha: false,
    filterType: UP_FILTER_TYPE,
  });
}
