import {existsSync} from 'node:fs';
import path from 'node:path';
import {PHONE_MODELS} from '../../dev/preview/phoneModels';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: {
    width: PHONE_MODELS.standard.width,
    height: PHONE_MODELS.standard.height,
  },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
};

export function getLaunchOptions() {
  // Software compositing costs less than an emulated GPU.
  return {executablePath: findChromium(), args: ['--disable-gpu']};
}

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap(command =>
      directories.map(directory => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
