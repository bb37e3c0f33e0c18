import type {PhoneModel} from './phoneModels';

export const STATUS_BAR_FONT = '15px Poppins-SemiBold';
export const HOME_INDICATOR_AREA_HEIGHT = 13;

const PIXEL_RATIO = 3;

const WIFI_PATH =
  'M8 2.2c2.9 0 5.6 1.1 7.6 3l-1.4 1.5A8.9 8.9 0 0 0 8 4.2c-2.4 0-4.6.9-6.2 2.5L.4 5.2c2-1.9 4.7-3 7.6-3Zm0 3.7c1.9 0 3.7.7 5 2l-1.4 1.5a5.2 5.2 0 0 0-7.2 0L3 7.9c1.3-1.3 3.1-2 5-2Zm0 3.7c.9 0 1.8.4 2.4 1L8 13.2l-2.4-2.6c.6-.6 1.5-1 2.4-1Z';
const AIRPLANE_PATH =
  'M16 8c0-.7-.9-1.2-2-1.2h-3.2L6.5 1H5l2 5.8H3.3L2 5H.8l.8 3-.8 3H2l1.3-1.8H7L5 15h1.5l4.3-5.8H14c1.1 0 2-.5 2-1.2Z';

/** Returns the data URL of an image of the time, the connection and the battery. */
export function drawStatusBar(
  {width, topInset, bottomInset}: PhoneModel,
  time: string,
  isConnected: boolean,
): string {
  const context = createDrawingContext(width, topInset);
  const hasRoundedCorners = bottomInset > 0;
  const margin = hasRoundedCorners ? 36 : 10;

  context.translate(0, hasRoundedCorners ? topInset * 0.58 : topInset / 2);
  context.font = STATUS_BAR_FONT;
  context.fillText(time, margin + 4, 5);

  context.translate(width - margin - 25, 0);
  context.roundRect(0, -6, 22, 12, 4);
  context.roundRect(23, -2, 2, 4, 1);
  context.fill();

  context.translate(-24, -8);
  context.fill(new Path2D(isConnected ? WIFI_PATH : AIRPLANE_PATH));
  return context.canvas.toDataURL();
}

export function drawHomeIndicator({width}: PhoneModel): string {
  const context = createDrawingContext(width, HOME_INDICATOR_AREA_HEIGHT);
  context.roundRect(width / 2 - 67, 0, 134, 5, 2.5);
  context.fill();
  return context.canvas.toDataURL();
}

function createDrawingContext(width: number, height: number) {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXEL_RATIO;
  canvas.height = height * PIXEL_RATIO;
  const context = canvas.getContext('2d')!;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  return context;
}
